import { shiftMonth } from '../../utils/isoDate';
import { LATEST_PRICE_INDEX_MONTH } from './priceIndex';
import {
  calculateRentIncrease,
  getMaximumRentIncreasePercent,
  listLatestRentRates,
} from './rentIncrease';

const getHomePercent = (renewalDate) =>
  getMaximumRentIncreasePercent({ renewalDate, isResidential: true });

function calculateIncrease(fields = {}) {
  return calculateRentIncrease({
    renewalDate: '2026-12-01',
    isResidential: true,
    contractPercent: null,
    typedPercent: null,
    ...fields,
  });
}

test('the December 2026 maximum is 31.13%', () => {
  expect(getHomePercent('2026-12-15')).toBe(31.13);
});

test('January 2027 has no maximum, because its last index is not bundled', () => {
  expect(getHomePercent('2027-01-01')).toBeNull();
});

test('a renewal with fewer than 24 earlier indexes has no maximum', () => {
  expect(getHomePercent('2017-12-31')).toBeNull();
});

test.each(['2022-06-11', '2024-07-01'])('a home renewed on %s is capped at 25%%', (renewalDate) => {
  expect(calculateIncrease({ renewalDate })).toEqual({
    maximumPercent: 25,
    percent: 25,
    source: 'legalCap',
  });
});

test.each([
  ['2022-06-10', 39.33],
  ['2024-07-02', 65.07],
])('a home renewed on %s follows the index', (renewalDate, expectedPercent) => {
  expect(getHomePercent(renewalDate)).toBe(expectedPercent);
});

test('a workplace is never capped', () => {
  expect(getMaximumRentIncreasePercent({ renewalDate: '2024-07-01', isResidential: false })).toBe(
    65.07,
  );
});

test.each([20, 0])(
  'a contract rate of %i%% is below the maximum and applies',
  (contractPercent) => {
    expect(calculateIncrease({ contractPercent })).toEqual({
      maximumPercent: 31.13,
      percent: contractPercent,
      source: 'contract',
    });
  },
);

test('a contract rate above the maximum does not apply', () => {
  expect(calculateIncrease({ contractPercent: 50 })).toMatchObject({
    percent: 31.13,
    source: 'priceIndex',
  });
});

test('a typed rate stands in for a missing one', () => {
  expect(calculateIncrease({ renewalDate: '2099-01-01', typedPercent: 30 })).toMatchObject({
    percent: 30,
    source: 'typed',
  });
});

test('a typed rate does not replace a bundled one', () => {
  expect(calculateIncrease({ typedPercent: 30 }).percent).toBe(31.13);
});

test('a contract rate alone gives no result while the maximum is missing', () => {
  expect(calculateIncrease({ renewalDate: '2099-01-01', contractPercent: 20 })).toBeNull();
});

test('the latest rates start with the month after the latest index', () => {
  expect(listLatestRentRates(2).map(({ renewalMonth }) => renewalMonth)).toEqual([
    shiftMonth(LATEST_PRICE_INDEX_MONTH, 1),
    LATEST_PRICE_INDEX_MONTH,
  ]);
});
