import { createCalendar } from '../../../test/createCalendar';
import { calculateLeaveDays, findLeaveRange, getDaysOffRange } from './leaveDays';

const SATURDAY_POLICY = { employerPolicy: { countsSaturdayAsLeave: true } };

test.each([
  ['a festival week', '2027-05-14', '2027-05-20', {}, 2],
  ['a range across New Year', '2026-12-28', '2027-01-05', {}, 6],
  ['a full holiday that is also an eve', '2029-04-23', '2029-04-23', {}, 0],
  ['an eve on a half-day Saturday', '2027-05-15', '2027-05-15', { saturday: 'half' }, 0.5],
  ['a school break', '2027-01-25', '2027-01-29', {}, 5],
  ['two weeks', '2027-08-02', '2027-08-13', {}, 10],
  ['two weeks when Saturday counts', '2027-08-02', '2027-08-13', SATURDAY_POLICY, 11],
  [
    'a Saturday after the last leave date when Saturday counts',
    '2027-08-02',
    '2027-08-08',
    SATURDAY_POLICY,
    5,
  ],
  ['a Saturday eve when Saturday counts', '2027-05-14', '2027-05-20', SATURDAY_POLICY, 2.5],
  ['a Saturday holiday when Saturday counts', '2027-04-30', '2027-05-03', SATURDAY_POLICY, 2],
  [
    'an eve that costs a full day',
    '2027-03-08',
    '2027-03-12',
    { employerPolicy: { countsEveAsFullDay: true } },
    2,
  ],
  [
    'a worked holiday between leave dates',
    '2027-07-14',
    '2027-07-16',
    { employerPolicy: { worksOnPublicHolidays: true } },
    2,
  ],
  ['a company day off', '2027-08-02', '2027-08-06', { companyDaysOff: ['2027-08-04'] }, 4],
])('%s, %s to %s', (_name, start, end, options, expectedDays) => {
  expect(calculateLeaveDays(createCalendar(options), start, end)).toBe(expectedDays);
});

test('findLeaveRange drops the days off at both ends', () => {
  expect(findLeaveRange(createCalendar(), { start: '2027-03-06', end: '2027-03-14' })).toEqual({
    start: '2027-03-08',
    end: '2027-03-12',
  });
});

test('getDaysOffRange adds the days off at both ends', () => {
  expect(getDaysOffRange(createCalendar(), { start: '2027-03-08', end: '2027-03-12' })).toEqual({
    start: '2027-03-06',
    end: '2027-03-14',
  });
});
