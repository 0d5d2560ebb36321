import { createLeaveRecord } from '../../../dev/sampleProfiles';
import { createCalendar } from '../../../test/createCalendar';
import { calculateLeaveBalance } from '../leave/leaveBalance';
import { findUnusedLeaveDays, truncateLeaveRecords } from './unusedLeave';

const FEBRUARY_WEEK = createLeaveRecord({ start: '2027-02-01', end: '2027-02-05', days: 5 });

/** Each anniversary, on 2 September, credits 20 days. Today is 2027-01-10. */
function findDays(terminationDate, { records = [], enteredOn = '2027-01-10' } = {}) {
  const calendar = createCalendar();
  const balance = calculateLeaveBalance({
    employment: { hireDate: '2019-09-02', birthDate: null, contractualLeaveDays: null },
    tracking: { enteredOn, correctionDays: 0 },
    records: truncateLeaveRecords(records, calendar, terminationDate),
    calendar,
    today: '2027-01-10',
  });
  return findUnusedLeaveDays(balance, terminationDate);
}

test('leave planned after the termination date is unused', () => {
  expect(findDays('2027-01-31', { records: [FEBRUARY_WEEK] })).toBe(20);
});

test('leave planned before the termination date is used', () => {
  expect(findDays('2027-02-28', { records: [FEBRUARY_WEEK] })).toBe(15);
});

test('leave that spans the termination date is used up to that date', () => {
  expect(findDays('2027-02-02', { records: [FEBRUARY_WEEK] })).toBe(18);
});

test('an anniversary on the termination date adds its days', () => {
  expect(findDays('2027-09-02')).toBe(40);
});

test('an anniversary after a past termination date adds nothing', () => {
  expect(findDays('2026-09-01', { enteredOn: '2026-01-05' })).toBe(20);
});

test('an overdrawn balance leaves no days', () => {
  expect(findDays('2027-02-28', { records: [{ ...FEBRUARY_WEEK, days: 25 }] })).toBe(0);
});

test.each(['2026-09-01', '2028-09-02'])('%s is outside the known leave years', (date) => {
  expect(findDays(date)).toBeNull();
});
