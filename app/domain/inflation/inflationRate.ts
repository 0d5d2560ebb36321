import { type IsoDate, type IsoMonth, shiftMonth, toIsoMonth } from '../../utils/isoDate';
import { calculatePercentChange } from '../kurusArithmetic';
import { getPriceIndex } from './priceIndex';

/** Includes both months. Returns `null` when the period is reversed or not bundled. */
export function calculateInflationPercent(
  firstMonth: IsoMonth,
  lastMonth: IsoMonth,
): number | null {
  const baseIndex = getPriceIndex(shiftMonth(firstMonth, -1));
  const lastIndex = getPriceIndex(lastMonth);
  return baseIndex === null || lastIndex === null || lastMonth < firstMonth
    ? null
    : calculatePercentChange(baseIndex, lastIndex);
}

/** Returns the inflation of the `monthCount` months to `lastMonth`; `null` when it is not bundled. */
export function findInflationPercent(lastMonth: IsoMonth, monthCount: number): number | null {
  return calculateInflationPercent(shiftMonth(lastMonth, 1 - monthCount), lastMonth);
}

/** Returns the month after `lastBundledMonth` once it has ended, and `null` until then. */
export function findFirstMissingMonth(lastBundledMonth: IsoMonth, today: IsoDate): IsoMonth | null {
  const nextMonth = shiftMonth(lastBundledMonth, 1);
  return nextMonth < toIsoMonth(today) ? nextMonth : null;
}
