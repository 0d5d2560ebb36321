import fc from 'fast-check';
import { LIMITS } from '../limits';
import { calculateGrossToNet } from './grossToNet';
import { calculateNetToGross, estimateGrossKurus } from './netToGross';
import { calculatePayslip, calculatePayslips } from './payslip';

const DEFAULT_OPTIONS = { year: 2027, isPensioner: false, disabilityDegree: 0 };

const optionsArbitrary = fc.record({
  year: fc.integer({ min: 2022, max: 2027 }),
  isPensioner: fc.boolean(),
  disabilityDegree: fc.constantFrom(0, 1, 2, 3),
});

const createYearArbitrary = (maximumKurus) =>
  fc.array(fc.oneof(fc.nat(maximumKurus), fc.integer({ min: 4_000_00, max: 300_000_00 })), {
    minLength: 12,
    maxLength: 12,
  });

const listGross = (payslips) => payslips.map(({ grossKurus }) => grossKurus);

/** Tries every gross in turn, from `getFirstGross(netKurus, month)`. */
function scanLinearly(options, monthlyNetKurus, getFirstGross) {
  return calculatePayslips(options, monthlyNetKurus, (netKurus, payrollMonth) => {
    let grossKurus = getFirstGross(netKurus, payrollMonth.month);
    while (calculatePayslip(grossKurus, payrollMonth).netKurus < netKurus) grossKurus += 1;
    return grossKurus;
  });
}

test('net to gross to net returns the input', () => {
  fc.assert(
    fc.property(
      optionsArbitrary,
      createYearArbitrary(LIMITS.amountKurus),
      (options, monthlyNetKurus) => {
        const monthlyGrossKurus = listGross(calculateNetToGross({ ...options, monthlyNetKurus }));
        const payslips = calculateGrossToNet({ ...options, monthlyGrossKurus });
        expect(payslips.map(({ netKurus }) => netKurus)).toEqual(monthlyNetKurus);
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});

test('one more kuruş of gross can lower the net', () => {
  const calculateNet = (grossKurus) =>
    calculateGrossToNet({ ...DEFAULT_OPTIONS, monthlyGrossKurus: [grossKurus] })[0].netKurus;
  const nets = Array.from({ length: 1000 }, (_, offset) => calculateNet(100_000_00 + offset));
  expect(nets.some((netKurus, index) => netKurus < nets[index - 1])).toBe(true);
});

test('the gross equals that of a linear scan from the net upwards', () => {
  const options = { ...DEFAULT_OPTIONS, year: 2022 };
  const monthlyNetKurus = [1, 4_253_40, 5_000_01, 7_777_77];
  expect(calculateNetToGross({ ...options, monthlyNetKurus })).toEqual(
    scanLinearly(options, monthlyNetKurus, (netKurus) => netKurus),
  );
});

test('a linear scan of the 200 kuruş below the gross finds no smaller one', () => {
  fc.assert(
    fc.property(optionsArbitrary, createYearArbitrary(1_000_000_00), (options, monthlyNetKurus) => {
      const monthlyGrossKurus = listGross(calculateNetToGross({ ...options, monthlyNetKurus }));
      const scannedPayslips = scanLinearly(options, monthlyNetKurus, (_, month) =>
        Math.max(0, monthlyGrossKurus[month - 1] - 200),
      );
      expect(monthlyGrossKurus).toEqual(listGross(scannedPayslips));
    }),
    { seed: 5, numRuns: 150 },
  );
});

test('the net minimum wage gives the gross minimum wage', () => {
  const [payslip] = calculateNetToGross({ ...DEFAULT_OPTIONS, monthlyNetKurus: [36_521_10] });
  expect(payslip.grossKurus).toBe(42_966_00);
});

describe('estimateGrossKurus', () => {
  const salary = {
    id: 'salary',
    effectiveDate: '2027-01-01',
    netKurus: 72_500_00,
    grossKurus: null,
  };

  test('returns a stored gross', () => {
    expect(estimateGrossKurus({ ...salary, grossKurus: 95_000_00 }, '2027-01-10')).toBe(95_000_00);
  });

  test('derives the January gross from the net', () => {
    expect(estimateGrossKurus(salary, '2027-01-10')).toBe(93_292_46);
  });

  test('accounts for the tax bracket of a later month', () => {
    expect(estimateGrossKurus({ ...salary, netKurus: 68_921_33 }, '2027-12-10')).toBeCloseTo(
      100_000_00,
      -1,
    );
  });

  test('uses the first tariff for an earlier year', () => {
    expect(estimateGrossKurus({ ...salary, netKurus: 4_253_40 }, '2020-01-10')).toBe(5_004_00);
  });
});
