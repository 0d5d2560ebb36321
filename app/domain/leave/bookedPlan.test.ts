import { createLeaveRecord } from '../../../dev/sampleProfiles';
import { createCalendar } from '../../../test/createCalendar';
import { createBookedPlan, findTenDayLeave } from './bookedPlan';

const createPlan = (...fieldsList) =>
  createBookedPlan(createCalendar(), fieldsList.map(createLeaveRecord), {
    year: 2027,
    today: '2027-01-10',
  });

test('a record becomes the run of days off around it', () => {
  expect(
    createPlan({ start: '2027-03-08', end: '2027-03-12', days: 1.5 }).opportunities,
  ).toMatchObject([{ start: '2027-03-06', end: '2027-03-14', leaveDays: 1.5, daysOff: 9 }]);
});

test('days off between two records count once', () => {
  expect(createPlan({ start: '2027-03-12' }, { start: '2027-03-08', days: 0.5 }).daysOff).toBe(9);
});

test.each([
  { start: '2027-01-04' },
  { start: '2028-06-07' },
  { start: '2027-06-07', days: 0.5 },
  { start: '2027-06-07', type: 'unpaid' },
  { start: '2027-06-07', status: 'cancelled' },
])('the record %j gives no plan', (fields) => {
  expect(createPlan(fields)).toBeNull();
});

test.each([
  [{}, true],
  [{ status: 'taken' }, true],
  [{ days: 9.5 }, false],
  [{ status: 'cancelled' }, false],
  [{ type: 'unpaid' }, false],
  [{ start: '2026-08-03', end: '2026-08-14' }, false],
])('10 days of leave with %j meet the rule for 2027: %s', (fields, expected) => {
  const record = createLeaveRecord({ start: '2027-08-02', end: '2027-08-13', days: 10, ...fields });
  expect(findTenDayLeave([record], 2027) !== undefined).toBe(expected);
});
