import { MINIMUM_WAGES, type MinimumWage } from '../../data/minimumWages';
import type { IsoDate } from '../../utils/isoDate';
import { findPeriod, getLatestPeriod } from '../periods';

export const LATEST_MINIMUM_WAGE = getLatestPeriod(MINIMUM_WAGES);

/** Returns `null` when `date` is outside the bundled table. */
export function findMinimumWage(date: IsoDate): MinimumWage | null {
  return findPeriod(MINIMUM_WAGES, date);
}
