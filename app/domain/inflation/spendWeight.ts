import { sumValues } from '../sums';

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

/** Scales percentages or amounts to shares that sum to 1. Returns `null` when all are zero. */
export function normalizeWeights(
  getWeight: (category: SpendingCategory) => number,
): SpendWeight[] | null {
  const total = sumValues(SPENDING_CATEGORIES.map(getWeight));
  if (total === 0) return null;
  return SPENDING_CATEGORIES.map((category) => ({ category, share: getWeight(category) / total }));
}

export function getShare(weights: readonly SpendWeight[], category: SpendingCategory): number {
  return weights.find((weight) => weight.category === category)?.share ?? 0;
}
