import type { IsoMonth } from '../utils/isoDate';

/** One point of a series. A series is in chronological order. */
export interface MonthlyValue {
  month: IsoMonth;
  value: number;
}

export interface SeriesSummary {
  first: MonthlyValue;
  highest: MonthlyValue;
  lowest: MonthlyValue;
  last: MonthlyValue;
}

/** Returns `null` for fewer than two points. Among equal extremes the earliest is returned. */
export function summarizeSeries(series: readonly MonthlyValue[]): SeriesSummary | null {
  const [first] = series;
  const last = series[series.length - 1];
  if (!first || !last || first === last) return null;
  return {
    first,
    highest: series.reduce((highest, point) => (point.value > highest.value ? point : highest)),
    lowest: series.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)),
    last,
  };
}
