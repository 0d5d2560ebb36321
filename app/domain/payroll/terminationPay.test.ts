import { addDays } from '../../utils/isoDate';
import { LATEST_SEVERANCE_CAP } from './severance';
import { calculateTerminationPay } from './terminationPay';

function calculatePay(fields = {}) {
  return calculateTerminationPay({
    hireDate: '2018-03-15',
    terminationDate: '2026-09-30',
    reason: 'dismissal',
    isNoticeGiven: false,
    grossKurus: 90_000_00,
    benefitsKurus: 0,
    unusedLeaveDays: 10,
    typedCapKurus: null,
    ...fields,
  });
}

describe('severance pay', () => {
  test('counts years, months and days at the cap, less stamp duty', () => {
    expect(calculatePay().severance).toMatchObject({
      grossKurus: 629_733_89,
      netKurus: 624_954_21,
    });
  });

  test('includes regular benefits', () => {
    const pay = calculatePay({
      hireDate: '2024-09-30',
      grossKurus: 50_000_00,
      benefitsKurus: 6_000_00,
    });
    expect(pay.severance.grossKurus).toBe(112_000_00);
  });

  test('uses the cap of the termination date', () => {
    expect(calculatePay({ terminationDate: '2026-06-30' }).yearlySeveranceKurus).toBe(64_948_77);
  });

  test('is not owed a day short of one year', () => {
    expect(calculatePay({ hireDate: '2025-10-01' })).toMatchObject({
      severance: null,
      severanceStatus: 'underOneYear',
    });
  });

  test.each(['resignation', 'misconduct'])('is not owed on %s', (reason) => {
    expect(calculatePay({ reason })).toMatchObject({
      severance: null,
      severanceStatus: 'reasonExcluded',
    });
  });

  test.each(['justCause', 'retirement', 'militaryService', 'marriage'])(
    'is owed on %s',
    (reason) => {
      expect(calculatePay({ reason }).severance.netKurus).toBe(624_954_21);
    },
  );

  test('ignores a typed cap when the cap is bundled', () => {
    expect(calculatePay({ typedCapKurus: 80_000_00 }).yearlySeveranceKurus).toBe(73_729_87);
  });
});

describe('without a bundled cap', () => {
  const { end, capKurus } = LATEST_SEVERANCE_CAP;
  const missingCap = { terminationDate: addDays(end, 1), tariffOverrides: {} };

  test('a gross at the latest cap gives an exact result', () => {
    expect(calculatePay({ ...missingCap, grossKurus: capKurus }).isLowerBound).toBe(false);
  });

  test('a gross above the latest cap gives a lower bound', () => {
    expect(calculatePay({ ...missingCap, grossKurus: capKurus + 1 })).toMatchObject({
      isLowerBound: true,
      yearlySeveranceKurus: capKurus,
    });
  });

  test('a typed cap gives an exact result', () => {
    expect(
      calculatePay({ ...missingCap, grossKurus: 900_000_00, typedCapKurus: 800_000_00 }),
    ).toMatchObject({
      isLowerBound: false,
      yearlySeveranceKurus: 800_000_00,
    });
  });
});

describe('notice pay', () => {
  test('is uncapped gross with benefits, less income tax and stamp duty', () => {
    expect(calculatePay({ benefitsKurus: 6_000_00 }).notice).toEqual({
      grossKurus: 179_200_00,
      premiumsKurus: 0,
      incomeTaxKurus: 48_384_00,
      stampDutyKurus: 1_360_13,
      netKurus: 129_455_87,
    });
  });

  test('is not owed when notice was given', () => {
    expect(calculatePay({ isNoticeGiven: true }).notice).toBeNull();
  });

  test('is not owed when the employee leaves', () => {
    expect(calculatePay({ reason: 'justCause' }).notice).toBeNull();
  });
});

describe('unused leave pay', () => {
  test('is base gross without benefits, less premiums, income tax and stamp duty', () => {
    expect(calculatePay({ benefitsKurus: 6_000_00 }).unusedLeave).toEqual({
      grossKurus: 30_000_00,
      premiumsKurus: 4_500_00,
      incomeTaxKurus: 6_885_00,
      stampDutyKurus: 227_70,
      netKurus: 18_387_30,
    });
  });

  test("pays premiums only within the month's ceiling", () => {
    expect(calculatePay({ grossKurus: 290_000_00 }).unusedLeave.premiumsKurus).toBe(1_090_50);
  });

  test('counts a half day', () => {
    expect(calculatePay({ unusedLeaveDays: 0.5 }).unusedLeave.grossKurus).toBe(1_500_00);
  });

  test('is owed on resignation', () => {
    expect(calculatePay({ reason: 'resignation' }).totalNetKurus).toBe(18_387_30);
  });
});

test('the total is the sum of the three nets', () => {
  expect(calculatePay().totalNetKurus).toBe(764_706_39);
});
