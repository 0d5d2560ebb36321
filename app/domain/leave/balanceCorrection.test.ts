import { createCorrectedTracking, createLeaveRecord } from '../../../dev/sampleProfiles';
import { createCalendar } from '../../../test/createCalendar';
import { applyReportedBalance } from './balanceCorrection';
import { calculateLeaveBalance } from './leaveBalance';

/** The hire date credits 20 days on 2026-09-02, and the correction is made on 2027-01-10. */
function calculateCorrectedBalance(correctionDays, { today = '2027-01-10', records = [] } = {}) {
  return calculateLeaveBalance({
    employment: { hireDate: '2019-09-02' },
    tracking: createCorrectedTracking('2027-01-10', correctionDays),
    records,
    calendar: createCalendar(),
    today,
  });
}

test('a positive correction adds to the days carried over', () => {
  expect(calculateCorrectedBalance(4)).toMatchObject({ carriedOverDays: 4, remainingDays: 24 });
});

test('a negative correction has its own line', () => {
  expect(calculateCorrectedBalance(-6)).toMatchObject({
    carriedOverDays: 0,
    unrecordedDays: 6,
    remainingDays: 14,
  });
});

test('a negative correction joins the days carried over at the next anniversary', () => {
  expect(calculateCorrectedBalance(-6, { today: '2027-09-02' })).toMatchObject({
    carriedOverDays: 14,
    unrecordedDays: 0,
    remainingDays: 34,
  });
});

test.each([
  [{ days: 12.33 }, { remainingDays: 12.33, correctionDays: -4.67 }],
  [
    { days: 25, excludesPlanned: true },
    { remainingDays: 22, correctionDays: 5 },
  ],
  [
    { days: 2, isNegative: true },
    { remainingDays: -2, correctionDays: -19 },
  ],
])('a reported balance of %j replaces the earlier correction', (reportedBalance, expected) => {
  const records = [createLeaveRecord({ start: '2027-02-01', end: '2027-02-03', days: 3 })];
  const balance = calculateCorrectedBalance(4, { records });
  expect(applyReportedBalance(balance, reportedBalance)).toEqual(expected);
});
