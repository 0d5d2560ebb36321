import { calculatePersonalInflation } from './personalInflation';
import { getShare, normalizeWeights } from './spendWeight';

describe('normalizeWeights', () => {
  it('scales amounts to shares', () => {
    const amounts = { food: 10_000, housing: 30_000 };
    const weights = normalizeWeights((category) => amounts[category] ?? 0);
    expect([getShare(weights, 'food'), getShare(weights, 'housing')]).toEqual([0.25, 0.75]);
  });

  it('returns null when all weights are zero', () => {
    expect(normalizeWeights(() => 0)).toBeNull();
  });
});

describe('calculatePersonalInflation', () => {
  const weights = [
    { category: 'food', share: 0.5 },
    { category: 'housing', share: 0.5 },
  ];

  it('sums each share times the group’s 12-month change', () => {
    // (31.50 + 39.82) ÷ 2
    expect(calculatePersonalInflation(weights).percent).toBe(35.66);
  });

  it('ranks the categories with spending by contribution', () => {
    const { contributions } = calculatePersonalInflation(weights);
    expect(contributions.map(({ category, points }) => [category, points])).toEqual([
      ['housing', 19.91],
      ['food', 15.75],
    ]);
  });

  it('uses the official basket without weights', () => {
    expect(calculatePersonalInflation([])).toMatchObject({
      percent: 29.91,
      officialPercent: 30.08,
      isOfficialBasket: true,
    });
  });

  it('normalizes imported shares that do not sum to 1', () => {
    expect(calculatePersonalInflation([{ category: 'food', share: 0.2 }]).percent).toBe(31.5);
  });
});
