export type Trend = 'up' | 'down' | 'flat';

/** A smaller change rounds to 0 at the one decimal that the screens show. */
const MINIMUM_TREND_PERCENT = 0.05;

export function calculateChangePercent(startValue: number, endValue: number): number {
  return (endValue / startValue - 1) * 100;
}

export function getTrend(changePercent: number): Trend {
  if (Math.abs(changePercent) < MINIMUM_TREND_PERCENT) return 'flat';
  return changePercent > 0 ? 'up' : 'down';
}
