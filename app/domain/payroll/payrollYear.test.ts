import { calculatePayrollYear, listMonthlyPay, sumPayslipLine } from './payrollYear';

function calculateYear(fields = {}) {
  return calculatePayrollYear({
    year: 2027,
    basis: 'gross',
    monthlyKurus: 100_000_00,
    startMonth: 1,
    changes: [],
    isPensioner: false,
    disabilityDegree: 0,
    ...fields,
  });
}

const listPay = (changes, startMonth = 1) =>
  listMonthlyPay({ monthlyKurus: 10, startMonth, changes });

describe('listMonthlyPay', () => {
  test('has no pay before the start month', () => {
    expect(listPay([], 10)).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 10, 10, 10]);
  });

  test('applies raises from their months on, in any entry order', () => {
    const changes = [
      { kind: 'raise', month: 10, kurus: 30 },
      { kind: 'raise', month: 7, kurus: 20 },
    ];
    expect(listPay(changes)).toEqual([10, 10, 10, 10, 10, 10, 20, 20, 20, 30, 30, 30]);
  });

  test('adds the bonuses of a month to that month only', () => {
    const changes = [
      { kind: 'bonus', month: 2, kurus: 5 },
      { kind: 'bonus', month: 2, kurus: 1 },
    ];
    expect(listPay(changes)).toEqual([10, 16, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10]);
  });
});

test('the bracket changes are the months that enter a higher rate', () => {
  expect(calculateYear().bracketChanges).toMatchObject([
    { month: 3, bracketPercent: 20 },
    { month: 6, bracketPercent: 27 },
  ]);
});

test('a first month above the lowest bracket is a bracket change', () => {
  const [firstChange] = calculateYear({ monthlyKurus: 1_000_000_00 }).bracketChanges;
  expect(firstChange).toMatchObject({ month: 1, bracketPercent: 27 });
});

test('the yearly net is the sum of the months', () => {
  expect(sumPayslipLine(calculateYear().payslips, 'netKurus')).toBe(862_055_99);
});

test('the payslips begin in the start month', () => {
  expect(calculateYear({ startMonth: 11 }).payslips.map(({ month }) => month)).toEqual([11, 12]);
});

test('a mid-year minimum wage above the pay is reported from its month', () => {
  expect(calculateYear({ year: 2023, monthlyKurus: 12_000_00 }).minimumWageShortfall).toEqual({
    month: 7,
    minimumWageKurus: 13_414_50,
  });
});

test('the net minimum wage is no shortfall, although its smallest gross is a kuruş lower', () => {
  const payrollYear = calculateYear({
    year: 2023,
    basis: 'net',
    monthlyKurus: 11_402_32,
    startMonth: 7,
  });
  expect(payrollYear.minimumWageShortfall).toBeNull();
});

test('the net minimum wage without its kuruş is no shortfall', () => {
  const payrollYear = calculateYear({ year: 2027, basis: 'net', monthlyKurus: 36_521_00 });
  expect(payrollYear.minimumWageShortfall).toBeNull();
});

test('lists no bracket change for the minimum wage, which pays no income tax', () => {
  expect(calculateYear({ monthlyKurus: 42_966_00 }).bracketChanges).toEqual([]);
});
