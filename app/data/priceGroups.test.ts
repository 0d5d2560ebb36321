import { calculatePersonalInflation } from '../domain/inflation/personalInflation';
import { LATEST_PRICE_INDEX_MONTH } from '../domain/inflation/priceIndex';
import { SPENDING_CATEGORIES } from '../domain/inflation/spendWeight';
import { sumValues } from '../domain/sums';
import { PRICE_GROUP_MONTH, PRICE_GROUPS } from './priceGroups';

describe('PRICE_GROUPS', () => {
  it('has the spending categories, in order', () => {
    expect(Object.keys(PRICE_GROUPS)).toEqual(SPENDING_CATEGORIES);
  });

  it('has weights that sum to 100', () => {
    const weights = Object.values(PRICE_GROUPS).map(({ weightPercent }) => weightPercent);
    expect(sumValues(weights)).toBeCloseTo(100, 2);
  });

  it('ends in the same month as the headline index', () => {
    expect(PRICE_GROUP_MONTH).toBe(LATEST_PRICE_INDEX_MONTH);
  });

  it('reproduces the headline rate within one point', () => {
    const { percent, officialPercent } = calculatePersonalInflation([]);
    expect(Math.abs(percent - officialPercent)).toBeLessThan(1);
  });
});
