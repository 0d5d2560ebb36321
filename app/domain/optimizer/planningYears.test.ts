import { findSchoolCalendarEnd, listPlanningYears, resolvePlanningYear } from './planningYears';

it.each([
  [null, 2027],
  [2026, 2027],
  [2029, 2029],
])('resolves the stored year %s to %s', (storedYear, expectedYear) => {
  expect(resolvePlanningYear(storedYear, '2027-01-10')).toBe(expectedYear);
});

it('lists the years up to the end of the holiday table', () => {
  expect(listPlanningYears('2033-06-01')).toEqual([2033, 2034, 2035]);
});

it('lists no year past the holiday table', () => {
  expect(listPlanningYears('2040-01-01')).toEqual([]);
});

it.each([
  [2026, null],
  [2027, '2027-08-31'],
  [2028, '2027-08-31'],
])('gives the end of the school calendar for %s as %s', (year, expectedDate) => {
  expect(findSchoolCalendarEnd(year)).toBe(expectedDate);
});
