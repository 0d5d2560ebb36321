import { PRICE_INDEXES_BY_YEAR } from '../../data/priceIndexes';
import { getMonth, getYear, shiftMonth, type IsoMonth } from '../../utils/isoDate';

const firstYear = Math.min(...Object.keys(PRICE_INDEXES_BY_YEAR).map(Number));
const monthCount = Object.values(PRICE_INDEXES_BY_YEAR).flat().length;

export const FIRST_PRICE_INDEX_MONTH: IsoMonth = `${firstYear}-01`;
export const LATEST_PRICE_INDEX_MONTH: IsoMonth = shiftMonth(
  FIRST_PRICE_INDEX_MONTH,
  monthCount - 1,
);

/** Returns the headline CPI (2025 = 100), or `null` when `month` is outside the bundled table. */
export function getPriceIndex(month: IsoMonth): number | null {
  return PRICE_INDEXES_BY_YEAR[getYear(month)]?.[getMonth(month) - 1] ?? null;
}
