import { RATE_HISTORY } from '../../data/rateHistory';
import { toIsoMonth } from '../../utils/isoDate';
import type { MonthlyValue } from '../monthlyValue';
import type { Asset } from './rateSnapshot';

/** Returns the bundled lira price of one unit of `asset`, by month, in chronological order. */
export function listMonthlyRates(asset: Asset): MonthlyValue[] {
  return RATE_HISTORY.flatMap(([date, usd, eur, gold]) => {
    const value = { usd, eur, gold }[asset];
    return value === null ? [] : [{ month: toIsoMonth(date), value }];
  });
}
