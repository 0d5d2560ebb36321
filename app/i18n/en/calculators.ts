import type { Translation } from '../translationTypes';
import type { calculators as source } from '../tr/calculators';

export const calculators: Translation<typeof source> = {
  titles: {
    grossNet: 'Gross – Net',
    raiseVsInflation: 'Raise vs inflation',
    severance: 'Severance pay',
    rentIncrease: 'Rent increase',
  },
};
