import {
  findUnorderedLimitIndex,
  getTariff,
  LATEST_TARIFF_YEAR,
  listSelectableYears,
} from './tariff';

const MISSING_YEAR = LATEST_TARIFF_YEAR + 1;

test('a year before the tables is refused', () => {
  expect(() => getTariff(2021, {})).toThrow('year 2021 is outside');
});

test('a year after the tables is refused without overrides', () => {
  expect(() => getTariff(MISSING_YEAR)).toThrow(RangeError);
});

test('a bundled year ignores overrides', () => {
  const tariff = getTariff(2027, { minimumWageGrossKurus: 50_000_00 });
  expect(tariff.getMinimumWage(1).grossKurus).toBe(42_966_00);
});

test('a typed minimum wage sets its net and the social security ceiling', () => {
  expect(getTariff(MISSING_YEAR, { minimumWageGrossKurus: 50_000_00 }).getMinimumWage(1)).toEqual({
    grossKurus: 50_000_00,
    netKurus: 42_500_00,
    socialSecurityCeilingKurus: 450_000_00,
  });
});

test('a typed limit replaces only its own bracket boundary', () => {
  const [first, , ...higher] = getTariff(LATEST_TARIFF_YEAR).taxBrackets;
  expect(getTariff(MISSING_YEAR, { bracketLimitsKurus: [300_000_00, null] }).taxBrackets).toEqual([
    first,
    { lowerKurus: 300_000_00, percent: 20 },
    ...higher,
  ]);
});

test.each([
  [[null, null, null, null], -1],
  [[100_00, 100_00], 1],
  [[100_000_000_00], 1],
])('the first unordered limit of %j has index %i', (limitsKurus, expectedIndex) => {
  expect(findUnorderedLimitIndex(limitsKurus)).toBe(expectedIndex);
});

test('the selectable years reach a current year past the tables', () => {
  expect(listSelectableYears(2030)).toEqual([2030, 2029, 2028, 2027, 2026, 2025, 2024, 2023, 2022]);
});
