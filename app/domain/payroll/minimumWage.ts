import { MINIMUM_WAGES, type MinimumWage } from '../../data/minimumWages';
import type { IsoDate } from '../../utils/isoDate';

export const LATEST_MINIMUM_WAGE: MinimumWage = MINIMUM_WAGES[MINIMUM_WAGES.length - 1]!;

/** Returns `null` when `date` is outside the bundled table. */
export function findMinimumWage(date: IsoDate): MinimumWage | null {
  return MINIMUM_WAGES.find(({ start, end }) => start <= date && date <= end) ?? null;
}
