import { summarizeSeries } from './monthlyValue';

describe('summarizeSeries', () => {
  it('returns the first, highest, lowest and last point', () => {
    const series = [2, 5, 1, 3].map((value, index) => ({ month: `2026-0${index + 1}`, value }));
    expect(summarizeSeries(series)).toEqual({
      first: { month: '2026-01', value: 2 },
      highest: { month: '2026-02', value: 5 },
      lowest: { month: '2026-03', value: 1 },
      last: { month: '2026-04', value: 3 },
    });
  });

  it('returns null for a single point', () => {
    expect(summarizeSeries([{ month: '2026-01', value: 2 }])).toBeNull();
  });
});
