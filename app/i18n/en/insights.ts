import type { Translation } from '../translationTypes';
import type { insights as source } from '../tr/insights';

export const insights: Translation<typeof source> = {
  titles: {
    PayPeriodSummary: 'Payday summary',
    PurchasingPower: 'Purchasing power',
    PersonalInflation: 'Personal inflation',
    MinimumWageHistory: 'Against the minimum wage',
  },
  descriptions: {
    PayPeriodSummary: 'Your pay against the dollar, euro, gold and inflation since the last payday',
    PurchasingPower: 'What your salary is really worth, from 2018 to today',
    PersonalInflation: 'Yearly inflation for your own spending',
    MinimumWageHistory: 'Your salary as a multiple of the minimum wage over the years',
  },
};
