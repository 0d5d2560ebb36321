import { LAST_HOLIDAY_YEAR } from '../data/holidays';
import { MINIMUM_WAGES } from '../data/minimumWages';
import { PAYROLL_PARAMETERS } from '../data/payrollParameters';
import { PRICE_GROUP_MONTH } from '../data/priceGroups';
import { SCHOOL_BREAKS } from '../data/schoolBreaks';
import { SEVERANCE_CAPS } from '../data/severanceCaps';
import { type DateRange, type IsoMonth, toIsoMonth } from '../utils/isoDate';
import { LATEST_PRICE_INDEX_MONTH } from './inflation/priceIndex';
import { listMonthlyRates } from './rates/monthlyRates';
import type { Asset } from './rates/rateSnapshot';

const getLatestMonth = (months: IsoMonth[]) =>
  months.reduce((latest, month) => (month > latest ? month : latest));

const getLastRangeMonth = (ranges: readonly DateRange[]) =>
  getLatestMonth(ranges.map(({ end }) => toIsoMonth(end)));

const getLastRateMonth = (asset: Asset) =>
  getLatestMonth(listMonthlyRates(asset).map(({ month }) => month));

/** Returns each bundled table with the last month that it covers. */
export function listBundledTables() {
  return [
    { name: 'holidays', lastMonth: `${LAST_HOLIDAY_YEAR}-12` },
    { name: 'schoolBreaks', lastMonth: getLastRangeMonth(SCHOOL_BREAKS) },
    { name: 'minimumWage', lastMonth: getLastRangeMonth(MINIMUM_WAGES) },
    {
      name: 'payroll',
      lastMonth: getLatestMonth(PAYROLL_PARAMETERS.map(({ year }) => `${year}-12`)),
    },
    { name: 'severanceCap', lastMonth: getLastRangeMonth(SEVERANCE_CAPS) },
    { name: 'priceIndex', lastMonth: LATEST_PRICE_INDEX_MONTH },
    { name: 'priceGroups', lastMonth: PRICE_GROUP_MONTH },
    { name: 'rateHistory', lastMonth: getLastRateMonth('usd') },
    { name: 'goldHistory', lastMonth: getLastRateMonth('gold') },
  ] as const;
}

export type BundledTableName = ReturnType<typeof listBundledTables>[number]['name'];
