import type { IsoMonth } from '../utils/isoDate';

// Source: TÜİK's consumer price index, 2025 = 100.

/** The month of each `index`. `yearAgoIndex` is the same month one year earlier. */
export const PRICE_GROUP_MONTH: IsoMonth = '2026-11';

/** The year of the basket that each `weightPercent` belongs to. */
export const BASKET_YEAR = 2026;

/** The 13 main groups, in the order of their codes. */
export const PRICE_GROUPS = {
  food: { weightPercent: 24.4444, yearAgoIndex: 107.864707, index: 141.84 },
  alcoholAndTobacco: { weightPercent: 2.7549, yearAgoIndex: 111.857382, index: 140.63 },
  clothing: { weightPercent: 7.9038, yearAgoIndex: 112.029697, index: 127.21 },
  housing: { weightPercent: 11.402, yearAgoIndex: 113.428599, index: 158.6 },
  furnishings: { weightPercent: 7.9201, yearAgoIndex: 106.497063, index: 130.31 },
  health: { weightPercent: 2.7923, yearAgoIndex: 103.491911, index: 147.43 },
  transport: { weightPercent: 16.6169, yearAgoIndex: 109.650029, index: 148.06 },
  communication: { weightPercent: 3.1035, yearAgoIndex: 105.487045, index: 132.75 },
  recreation: { weightPercent: 4.3382, yearAgoIndex: 107.774282, index: 131.57 },
  education: { weightPercent: 2.0215, yearAgoIndex: 118.638616, index: 176.1 },
  restaurants: { weightPercent: 11.1349, yearAgoIndex: 108.618124, index: 138.85 },
  insurance: { weightPercent: 1.074, yearAgoIndex: 103.968565, index: 136.66 },
  personalCare: { weightPercent: 4.4935, yearAgoIndex: 108.045074, index: 130.58 },
};
