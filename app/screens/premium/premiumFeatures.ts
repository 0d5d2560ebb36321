export const PREMIUM_FEATURES = [
  { route: 'PurchasingPower', icon: 'analytics-outline', accent: 'violet' },
  { route: 'PayPeriodSummary', icon: 'calendar-outline', accent: 'green' },
  { route: 'PersonalInflation', icon: 'cart-outline', accent: 'amber' },
  { route: 'MinimumWageHistory', icon: 'stats-chart-outline', accent: 'blue' },
] as const;
