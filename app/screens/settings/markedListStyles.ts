export const MARKED_LIST_STYLES = {
  companyDaysOff: { icon: 'business-outline', accent: 'green' },
  blockedDates: { icon: 'ban-outline', accent: 'amber' },
} as const;
