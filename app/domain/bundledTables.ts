import { LAST_HOLIDAY_YEAR } from '../data/holidays';
import { PRICE_GROUP_MONTH } from '../data/priceGroups';
import { SCHOOL_BREAKS } from '../data/schoolBreaks';
import { toIsoMonth } from '../utils/isoDate';
import { LATEST_PRICE_INDEX_MONTH } from './inflation/priceIndex';
import { LATEST_MINIMUM_WAGE } from './payroll/minimumWage';
import { LATEST_SEVERANCE_CAP } from './payroll/severance';
import { LATEST_TARIFF_YEAR } from './payroll/tariff';
import { getLatestPeriod } from './periods';
import { listMonthlyRates } from './rates/monthlyRates';
import type { Asset } from './rates/rateSnapshot';

const getLastRateMonth = (asset: Asset) =>
  listMonthlyRates(asset).reduce((latest, rate) => (rate.month > latest.month ? rate : latest))
    .month;

/** Returns each bundled table with the last month that it covers. */
export function listBundledTables() {
  return [
    { name: 'holidays', lastMonth: `${LAST_HOLIDAY_YEAR}-12` },
    { name: 'schoolBreaks', lastMonth: toIsoMonth(getLatestPeriod(SCHOOL_BREAKS).end) },
    { name: 'minimumWage', lastMonth: toIsoMonth(LATEST_MINIMUM_WAGE.end) },
    { name: 'payroll', lastMonth: `${LATEST_TARIFF_YEAR}-12` },
    { name: 'severanceCap', lastMonth: toIsoMonth(LATEST_SEVERANCE_CAP.end) },
    { name: 'priceIndex', lastMonth: LATEST_PRICE_INDEX_MONTH },
    { name: 'priceGroups', lastMonth: PRICE_GROUP_MONTH },
    { name: 'rateHistory', lastMonth: getLastRateMonth('usd') },
    { name: 'goldHistory', lastMonth: getLastRateMonth('gold') },
  ] as const;
}

export type BundledTableName = ReturnType<typeof listBundledTables>[number]['name'];
