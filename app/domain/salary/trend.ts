export type Trend = 'up' | 'down' | 'flat';

export function getTrend(changePercent: number): Trend {
  if (changePercent === 0) return 'flat';
  return changePercent > 0 ? 'up' : 'down';
}
