import { createLeaveRecord } from '../../../dev/sampleProfiles';
import { createWorkCalendar } from '../calendar/workCalendar';
import { createWeeklySchedule } from '../calendar/workSchedule';
import { createAnnualLeaveRequest, createLeaveRequest } from './leaveRequest';

const calendar = createWorkCalendar({ schedule: createWeeklySchedule('off') });
const createRequest = (fields) => createLeaveRequest(calendar, [], createLeaveRecord(fields));

test('a run of 6 to 14 March requests 1.5 days from 8 to 12 March, back on 15 March', () => {
  expect(
    createAnnualLeaveRequest(calendar, [], { start: '2027-03-06', end: '2027-03-14' }),
  ).toMatchObject({ start: '2027-03-08', end: '2027-03-12', days: 1.5, returnDate: '2027-03-15' });
});

test('a range without a working day gives no request', () => {
  expect(
    createAnnualLeaveRequest(calendar, [], { start: '2027-03-06', end: '2027-03-07' }),
  ).toBeNull();
});

test('a record keeps its stored day count', () => {
  expect(createRequest({ start: '2027-08-02', end: '2027-08-13', days: 11 }).days).toBe(11);
});

test('sick leave keeps a last date that is a rest day', () => {
  const request = createRequest({ type: 'sick', start: '2027-01-15', end: '2027-01-17', days: 3 });
  expect(request.end).toBe('2027-01-17');
});

test.each([
  ['hourly leave', { type: 'hourly', hours: 3, days: 0.4 }],
  ['half of a full working day', { days: 0.5 }],
])('%s has no return date', (_, fields) => {
  expect(createRequest({ start: '2027-06-07', ...fields }).returnDate).toBeNull();
});

test('half a day on an eve returns after the holiday', () => {
  expect(createRequest({ start: '2027-03-08', days: 0.5 }).returnDate).toBe('2027-03-12');
});

test.each([
  ['2027-06-11', 5, false],
  ['2027-06-14', 6, true],
])('annual leave from 7 June to %s of %d days has uncounted days: %s', (end, days, expected) => {
  expect(createRequest({ start: '2027-06-07', end, days }).hasUncountedDays).toBe(expected);
});

test('a half-day Saturday is not an uncounted day', () => {
  const saturdayCalendar = createWorkCalendar({ schedule: createWeeklySchedule('half') });
  expect(
    createAnnualLeaveRequest(saturdayCalendar, [], { start: '2027-06-07', end: '2027-06-12' }),
  ).toMatchObject({ days: 5.5, hasUncountedDays: false });
});

test('a record keeps its dates when the calendar no longer gives its day count', () => {
  const changedCalendar = createWorkCalendar({
    schedule: createWeeklySchedule('half'),
    companyDaysOff: ['2027-08-02', '2027-08-03'],
  });
  const record = createLeaveRecord({ start: '2027-08-02', end: '2027-08-07', days: 5.5 });
  expect(createLeaveRequest(changedCalendar, [], record)).toMatchObject({
    start: '2027-08-02',
    end: '2027-08-07',
    days: 5.5,
  });
});
