import { type IsoDate, type IsoMonth, shiftMonth, toIsoMonth } from '../../utils/isoDate';
import { calculatePercentChange } from '../kurusArithmetic';
import { getPriceIndex } from './priceIndex';

/** Returns the inflation of the `monthCount` months to `lastMonth`; `null` when it is not bundled. */
export function findInflationPercent(lastMonth: IsoMonth, monthCount: number): number | null {
  const baseIndex = getPriceIndex(shiftMonth(lastMonth, -monthCount));
  const lastIndex = getPriceIndex(lastMonth);
  return baseIndex === null || lastIndex === null
    ? null
    : calculatePercentChange(baseIndex, lastIndex);
}

/** Returns the month after `lastBundledMonth` once it has ended, and `null` until then. */
export function findFirstMissingMonth(lastBundledMonth: IsoMonth, today: IsoDate): IsoMonth | null {
  const nextMonth = shiftMonth(lastBundledMonth, 1);
  return nextMonth < toIsoMonth(today) ? nextMonth : null;
}
