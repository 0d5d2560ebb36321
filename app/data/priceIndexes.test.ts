import { PRICE_INDEXES_BY_YEAR } from './priceIndexes';

const years = Object.keys(PRICE_INDEXES_BY_YEAR).map(Number);

test('the years are consecutive', () => {
  expect(years).toEqual(years.map((_, index) => 2016 + index));
});

test.each(years.slice(0, -1))('%i has 12 months', (year) => {
  expect(PRICE_INDEXES_BY_YEAR[year]).toHaveLength(12);
});

test('the last year has at most 12 months', () => {
  expect(PRICE_INDEXES_BY_YEAR[years.at(-1)].length).toBeLessThanOrEqual(12);
});

test('the base year averages 100', () => {
  const sum = PRICE_INDEXES_BY_YEAR[2025].reduce((total, index) => total + index);
  expect(sum / 12).toBeCloseTo(100, 3);
});

test('every monthly change is between -2% and 14%', () => {
  const indexes = Object.values(PRICE_INDEXES_BY_YEAR).flat();
  const outliers = indexes.slice(1).filter((index, position) => {
    const ratio = index / indexes[position];
    return ratio < 0.98 || ratio > 1.14;
  });
  expect(outliers).toEqual([]);
});
