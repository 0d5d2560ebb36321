import { createWorkCalendar } from '../calendar/workCalendar';
import { createWeeklySchedule } from '../calendar/workSchedule';
import { findOpportunities } from './opportunities';
import { findRankingShortfall } from './rankingShortfall';

function findShortfall(overrides, calendarOptions = {}) {
  const calendar = createWorkCalendar({
    schedule: createWeeklySchedule('off'),
    ...calendarOptions,
  });
  const query = { year: 2027, today: '2027-01-10', budgetDays: 4, ...overrides };
  return findRankingShortfall(calendar, query, findOpportunities(calendar, query));
}

it('finds none when the list has a holiday card', () => {
  expect(findShortfall({})).toBeNull();
});

it('gives the cost of the cheapest break when the list is empty', () => {
  expect(findShortfall({ budgetDays: 0.5, bridgesEves: false })).toEqual({
    missing: 'anyBreak',
    minimumBudgetDays: 1,
  });
});

it('gives no budget when the last holiday of the year has passed', () => {
  expect(findShortfall({ today: '2027-11-08' })).toEqual({
    missing: 'holiday',
    minimumBudgetDays: null,
  });
});

it('gives no budget on the last day of the year', () => {
  expect(findShortfall({ today: '2027-12-31' })).toEqual({
    missing: 'anyBreak',
    minimumBudgetDays: null,
  });
});

it('gives the cost of the cheapest holiday when only a half-day Saturday fits', () => {
  const query = { today: '2027-09-10', budgetDays: 0.5 };
  const calendarOptions = {
    schedule: createWeeklySchedule('half'),
    blockedDates: ['2027-10-30'],
    companyDaysOff: ['2027-10-28'],
  };

  expect(findShortfall(query, calendarOptions)).toEqual({
    missing: 'holiday',
    minimumBudgetDays: 1,
  });
});
