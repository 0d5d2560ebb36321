import { shiftMonth } from '../../utils/isoDate';
import { FIRST_PRICE_INDEX_MONTH, getPriceIndex, LATEST_PRICE_INDEX_MONTH } from './priceIndex';

test('returns the index of a bundled month', () => {
  expect(getPriceIndex('2026-11')).toBe(142.33);
});

test.each([FIRST_PRICE_INDEX_MONTH, LATEST_PRICE_INDEX_MONTH])('%s has an index', (month) => {
  expect(getPriceIndex(month)).toBeGreaterThan(0);
});

test.each([shiftMonth(FIRST_PRICE_INDEX_MONTH, -1), shiftMonth(LATEST_PRICE_INDEX_MONTH, 1)])(
  '%s has no index',
  (month) => {
    expect(getPriceIndex(month)).toBeNull();
  },
);
