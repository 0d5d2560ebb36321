import { createCalendar } from '../../../test/createCalendar';
import { getMonth } from '../../utils/isoDate';
import { optimizeYearPlan } from './yearPlan';

function optimizePlan(query, calendar = createCalendar()) {
  return optimizeYearPlan(calendar, {
    year: 2027,
    today: '2027-01-10',
    strategy: 'holidayBridges',
    requiresTenDayLeave: false,
    ...query,
  });
}

const listHolidayIds = (plan) =>
  plan.opportunities.flatMap(({ holidays }) => holidays.map(({ id }) => id));

test.each([
  ['holidayBridges', false, [28, 45, 55, 63]],
  ['holidayBridges', true, [null, 41, 53, 63]],
  ['mostDaysOff', false, [28, 55, 73, 91]],
  ['mostDaysOff', true, [null, 41, 59, 77]],
  ['longBreaks', false, [19, 39, 55, 65]],
  ['longBreaks', true, [null, 36, 47, 63]],
])(
  '%s with requiresTenDayLeave %s gives %j days off at budgets 5, 14, 20 and 26',
  (strategy, requiresTenDayLeave, expectedTotals) => {
    const totals = [5, 14, 20, 26].map(
      (budgetDays) => optimizePlan({ budgetDays, strategy, requiresTenDayLeave })?.daysOff ?? null,
    );
    expect(totals).toEqual(expectedTotals);
  },
);

test('leaves budget unused when it would add no day off', () => {
  expect(optimizePlan({ budgetDays: 5.5 })).toMatchObject({ daysOff: 28, leaveDays: 5 });
});

test('spreads ordinary weekends over every month', () => {
  const { opportunities } = optimizePlan({ budgetDays: 26, strategy: 'mostDaysOff' });
  expect(new Set(opportunities.map(({ leaveRange }) => getMonth(leaveRange.start))).size).toBe(12);
});

test('spare leave extends weekends and adds no single midweek day', () => {
  const plan = optimizePlan({ today: '2027-11-05', budgetDays: 14, strategy: 'mostDaysOff' });
  expect(plan.opportunities.filter(({ ratio }) => ratio === 1)).toEqual([]);
});

test('an excluded break is not replaced by its shifted alternative', () => {
  const plan = optimizePlan({
    budgetDays: 5,
    excludedRanges: [{ start: '2027-04-22', end: '2027-04-22' }],
  });
  expect(listHolidayIds(plan)).not.toContain('nationalSovereignty');
});

test('plans around booked leave', () => {
  const calendar = createCalendar({ bookedRanges: [{ start: '2027-03-08', end: '2027-03-12' }] });
  expect(listHolidayIds(optimizePlan({ budgetDays: 14 }, calendar))).not.toContain('ramadanFeast');
});

test.each([
  ['no holiday remains', { today: '2027-11-09' }],
  ['the year has ended', { today: '2027-12-31', strategy: 'mostDaysOff' }],
  ['the year has no holiday table', { year: 2036, strategy: 'mostDaysOff' }],
])('returns null when %s', (_name, query) => {
  expect(optimizePlan({ budgetDays: 14, ...query })).toBeNull();
});
