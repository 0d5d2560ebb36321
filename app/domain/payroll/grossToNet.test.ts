import { PAYROLL_PARAMETERS } from '../../data/payrollParameters';
import { createIsoDate } from '../../utils/isoDate';
import { calculateGrossToNet } from './grossToNet';
import { findMinimumWage } from './minimumWage';
import { MONTHS } from './payrollYear';

const repeatPay = (kurus, monthCount = 12) => Array(monthCount).fill(kurus);

function calculateYear(monthlyGrossKurus, options = {}) {
  return calculateGrossToNet({
    year: 2027,
    monthlyGrossKurus,
    isPensioner: false,
    disabilityDegree: 0,
    ...options,
  });
}

test('a payslip lists every deduction', () => {
  expect(calculateYear(repeatPay(100_000_00))[0]).toEqual({
    month: 1,
    grossKurus: 100_000_00,
    socialSecurityKurus: 14_000_00,
    unemploymentKurus: 1_000_00,
    incomeTaxKurus: 7_271_83,
    taxExemptionKurus: 5_478_17,
    stampDutyKurus: 432_89,
    netKurus: 77_295_28,
    cumulativeTaxBaseKurus: 85_000_00,
    bracketPercent: 15,
  });
});

test('the 2027 gross minimum wage nets 36,521.10 in every month', () => {
  const payslips = calculateYear(repeatPay(42_966_00));
  expect(payslips.map(({ netKurus }) => netKurus)).toEqual(repeatPay(36_521_10));
});

test.each(PAYROLL_PARAMETERS)(
  'the minimum wage gives the official net throughout $year',
  ({ year }) => {
    const wages = MONTHS.map((month) => findMinimumWage(createIsoDate(year, month, 1)));
    const payslips = calculateYear(
      wages.map(({ grossKurus }) => grossKurus),
      { year },
    );
    expect(payslips.map(({ netKurus }) => netKurus)).toEqual(wages.map(({ netKurus }) => netKurus));
  },
);

test('a gross below the minimum wage pays premiums only', () => {
  expect(calculateYear([20_000_00])[0].netKurus).toBe(17_000_00);
});

test('a disability allowance above the pay leaves a tax base of zero', () => {
  expect(calculateYear([10_000_00], { disabilityDegree: 1 })[0].cumulativeTaxBaseKurus).toBe(0);
});

test('the amount limit is exact to the kuruş', () => {
  expect(calculateYear(repeatPay(100_000_000_00))[11].netKurus).toBe(59_213_827_87);
});

// Results of the Verginet and muhasebenews calculators, as recorded by the
// Blind-Striker/turkish-salary-calculator repository.
describe('agrees within 3 kuruş with public calculators', () => {
  test.each([
    ['before the July 2023 minimum wage', repeatPay(40_243_50), { year: 2023 }, 1, 30_122_46],
    ['after the July 2023 minimum wage', repeatPay(40_243_50), { year: 2023 }, 7, 26_477_82],
    ['above the July 2023 ceiling', repeatPay(160_974_00), { year: 2023 }, 12, 95_984_23],
    ['in the third bracket', repeatPay(100_000_00), {}, 12, 67_156_80],
    ['above the 2026 ceiling', repeatPay(400_000_00), {}, 7, 232_768_62],
    ['across all brackets in one month', repeatPay(10_000_000_00), {}, 1, 6_324_307_73],
    ['after a July start', [...repeatPay(0, 6), ...repeatPay(50_000_00, 6)], {}, 12, 38_082_53],
    [
      'after a July raise',
      [...repeatPay(40_000_00, 6), ...repeatPay(75_000_50, 6)],
      {},
      7,
      55_219_54,
    ],
    ['after a cut to the minimum wage', [...repeatPay(300_000_00, 6), 33_030_00], {}, 7, 22_786_83],
    ['with disability degree 1', repeatPay(100_000_00), { disabilityDegree: 1 }, 7, 69_319_45],
    ['with disability degree 2', repeatPay(100_000_00), { disabilityDegree: 2 }, 7, 67_969_45],
    ['with disability degree 3', repeatPay(100_000_00), { disabilityDegree: 3 }, 7, 66_889_45],
    [
      'for a pensioner on the minimum wage',
      repeatPay(33_030_00),
      { isPensioner: true },
      7,
      29_314_12,
    ],
    [
      'for a pensioner above the ceiling',
      repeatPay(400_000_00),
      { isPensioner: true },
      12,
      248_337_89,
    ],
  ])('%s', (_, monthlyGrossKurus, options, month, expectedKurus) => {
    const { netKurus } = calculateYear(monthlyGrossKurus, { year: 2026, ...options })[month - 1];
    expect(Math.abs(netKurus - expectedKurus)).toBeLessThanOrEqual(3);
  });
});
