import { PRICE_GROUP_MONTH, PRICE_GROUPS } from '../../data/priceGroups';
import { calculatePercentChange } from '../kurusArithmetic';
import { sumValues } from '../sums';
import { findInflationPercent } from './inflationRate';
import {
  getShare,
  normalizeWeights,
  SPENDING_CATEGORIES,
  type SpendingCategory,
  type SpendWeight,
} from './spendWeight';

export interface Contribution extends SpendWeight {
  /** The group's price change over 12 months. */
  changePercent: number;
  /** `share × changePercent`, in percentage points. */
  points: number;
}

export interface PersonalInflation {
  percent: number;
  /** The headline rate of the same 12 months. */
  officialPercent: number;
  /** The user has no weights, so `percent` is that of the official basket. */
  isOfficialBasket: boolean;
  /** The categories with spending, largest first. */
  contributions: Contribution[];
}

const OFFICIAL_WEIGHTS: SpendWeight[] = SPENDING_CATEGORIES.map((category) => ({
  category,
  share: PRICE_GROUPS[category].weightPercent / 100,
}));

/** Returns the user's weights, normalized, or `null` when they hold no spending. */
function findOwnWeights(storedWeights: readonly SpendWeight[]): SpendWeight[] | null {
  return normalizeWeights((category) => getShare(storedWeights, category));
}

export function resolveWeights(storedWeights: readonly SpendWeight[]): SpendWeight[] {
  return findOwnWeights(storedWeights) ?? OFFICIAL_WEIGHTS;
}

export function getGroupChangePercent(category: SpendingCategory): number {
  const { yearAgoIndex, index } = PRICE_GROUPS[category];
  return calculatePercentChange(yearAgoIndex, index);
}

/** Covers the 12 months to `PRICE_GROUP_MONTH`. An empty `weights` selects the official basket. */
export function calculatePersonalInflation(weights: readonly SpendWeight[]): PersonalInflation {
  const officialPercent = findInflationPercent(PRICE_GROUP_MONTH, 12);
  if (officialPercent === null) {
    throw new Error(
      `The headline price index of PRICE_GROUP_MONTH ${PRICE_GROUP_MONTH} is not bundled.`,
    );
  }
  const contributions = resolveWeights(weights)
    .filter(({ share }) => share > 0)
    .map((weight) => {
      const changePercent = getGroupChangePercent(weight.category);
      return { ...weight, changePercent, points: weight.share * changePercent };
    })
    .sort((first, second) => second.points - first.points);
  return {
    percent: Math.round(sumValues(contributions.map(({ points }) => points)) * 100) / 100,
    officialPercent,
    isOfficialBasket: findOwnWeights(weights) === null,
    contributions,
  };
}
