import type { DateRange, IsoDate } from '../utils/isoDate';

export function findPeriod<Period extends DateRange>(
  periods: readonly Period[],
  date: IsoDate,
): Period | null {
  return periods.find(({ start, end }) => start <= date && date <= end) ?? null;
}

/** `periods` must not be empty. */
export function getLatestPeriod<Period extends DateRange>(periods: readonly Period[]): Period {
  return periods.reduce((latest, period) => (period.start > latest.start ? period : latest));
}
