/** The 13 main groups of TÜİK's consumer price index, in the order of their codes. */
export const SPENDING_CATEGORIES = [
  'food',
  'alcoholAndTobacco',
  'clothing',
  'housing',
  'furnishings',
  'health',
  'transport',
  'communication',
  'recreation',
  'education',
  'restaurants',
  'insurance',
  'personalCare',
] as const;
export type SpendingCategory = (typeof SPENDING_CATEGORIES)[number];

/** The shares of a user's weights sum to 1. An empty list selects the official basket. */
export interface SpendWeight {
  category: SpendingCategory;
  share: number;
}
