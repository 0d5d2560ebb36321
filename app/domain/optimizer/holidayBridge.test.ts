import { createCalendar } from '../../../test/createCalendar';
import { getNextHoliday } from '../calendar/holidays';
import { findHolidayBridge } from './holidayBridge';

const findNextBridge = (today) =>
  findHolidayBridge(createCalendar(), getNextHoliday(today), { today });

test('suggests the longest option of at most two leave days', () => {
  expect(findNextBridge('2027-01-10')).toMatchObject({ leaveDays: 1.5, daysOff: 9 });
});

test('suggests nothing for a holiday on a weekend', () => {
  expect(findNextBridge('2027-04-27')).toBeNull();
});

test('places leave in the year before a New Year holiday', () => {
  expect(findNextBridge('2026-12-01').id).toBe('2026-12-31/2027-01-03');
});
