import fc from 'fast-check';
import { createCalendarArbitrary } from '../../../test/calendarArbitraries';
import { createCalendar } from '../../../test/createCalendar';
import { calculateLeaveDays, getDaysOffRange } from '../leave/leaveDays';
import { findOpportunities } from './opportunities';
import { getRequestDeadline } from './opportunity';

function findGroups(query = {}, calendar = createCalendar()) {
  return findOpportunities(calendar, { year: 2027, today: '2027-01-10', budgetDays: 4, ...query });
}

function describeRuns(group) {
  return group.opportunities.map(({ leaveDays, daysOff, id }) => `${leaveDays} → ${daysOff} ${id}`);
}

function findHolidayGroup(groups, holidayId) {
  return groups.find(({ holidays }) => holidays.some(({ id }) => id === holidayId));
}

const listOpportunities = (groups) => groups.flatMap(({ opportunities }) => opportunities);

test('ranks the holidays of 2027 by their best option and ends with the ordinary card', () => {
  expect(findGroups().map(({ kind, holidays }) => [kind, ...holidays.map(({ id }) => id)])).toEqual(
    [
      ['holiday', 'ramadanFeast'],
      ['holiday', 'republic'],
      ['holiday', 'sacrificeFeast', 'youthAndSports'],
      ['holiday', 'nationalSovereignty'],
      ['holiday', 'democracy'],
      ['holiday', 'victory'],
      ['ordinary'],
    ],
  );
});

test.each([
  ['ramadanFeast', ['0.5 → 6 2027-03-06/2027-03-11', '1.5 → 9 2027-03-06/2027-03-14']],
  ['republic', ['0.5 → 4 2027-10-28/2027-10-31', '3.5 → 9 2027-10-23/2027-10-31']],
  [
    'sacrificeFeast',
    ['1 → 6 2027-05-14/2027-05-19', '1 → 6 2027-05-15/2027-05-20', '2 → 9 2027-05-15/2027-05-23'],
  ],
  [
    'nationalSovereignty',
    ['1 → 4 2027-04-22/2027-04-25', '1 → 4 2027-04-23/2027-04-26', '4 → 9 2027-04-17/2027-04-25'],
  ],
  ['democracy', ['1 → 4 2027-07-15/2027-07-18', '4 → 9 2027-07-10/2027-07-18']],
  [
    'victory',
    ['1 → 4 2027-08-27/2027-08-30', '1 → 4 2027-08-28/2027-08-31', '4 → 9 2027-08-28/2027-09-05'],
  ],
])('lists the options of %s at a budget of 4', (holidayId, expectedRuns) => {
  expect(describeRuns(findHolidayGroup(findGroups(), holidayId))).toEqual(expectedRuns);
});

test('offers the earliest ordinary runs when no holiday remains', () => {
  expect(findGroups({ today: '2027-11-09', budgetDays: 5 }).map(describeRuns)).toEqual([
    ['1 → 3 2027-11-12/2027-11-14', '5 → 9 2027-11-13/2027-11-21'],
  ]);
});

test('separates the leave dates from the whole run', () => {
  expect(findGroups()[0].opportunities[1].leaveRange).toEqual({
    start: '2027-03-08',
    end: '2027-03-12',
  });
});

test('the request is due one month before the leave starts', () => {
  expect(getRequestDeadline('2027-03-08')).toBe('2027-02-08');
});

test('places no leave on today', () => {
  const group = findHolidayGroup(findGroups({ today: '2027-03-08' }), 'ramadanFeast');
  expect(describeRuns(group)).toEqual(['1 → 6 2027-03-09/2027-03-14']);
});

test('lets a run cross New Year', () => {
  const group = findHolidayGroup(
    findGroups({ year: 2026, today: '2026-12-01', budgetDays: 1 }),
    'newYear',
  );
  expect(describeRuns(group)).toEqual(['1 → 4 2026-12-31/2027-01-03']);
});

test('places no leave on an eve when bridging eves is off', () => {
  const group = findHolidayGroup(findGroups({ bridgesEves: false }), 'ramadanFeast');
  expect(describeRuns(group)).toEqual(['1 → 6 2027-03-09/2027-03-14']);
});

test.each([
  ['blocked', { blockedDates: ['2027-03-12'] }],
  ['booked', { bookedRanges: [{ start: '2027-03-12', end: '2027-03-12' }] }],
])('a %s working day ends a run', (_name, options) => {
  const group = findHolidayGroup(findGroups({}, createCalendar(options)), 'ramadanFeast');
  expect(describeRuns(group)).toEqual(['0.5 → 6 2027-03-06/2027-03-11']);
});

test('a worked holiday belongs to a run only between two leave dates', () => {
  const calendar = createCalendar({ employerPolicy: { worksOnPublicHolidays: true } });
  const group = findHolidayGroup(findGroups({ budgetDays: 2 }, calendar), 'democracy');
  expect(describeRuns(group)).toEqual(['2 → 5 2027-07-14/2027-07-18']);
});

test('tags a run that overlaps a school break while the preference is off', () => {
  expect(findGroups()[0].bestOpportunity.schoolBreak.kind).toBe('midterm');
});

test('ranks the cards in a school break first', () => {
  expect(
    findGroups({ prefersSchoolBreaks: true })
      .slice(0, 5)
      .map(({ id }) => id),
  ).toEqual([
    'ramadanFeast/2027-03-09',
    'democracy/2027-07-15',
    'victory/2027-08-30',
    'schoolBreak/2027-01-25',
    'republic/2027-10-29',
  ]);
});

test('gives a school break without a holiday its own card', () => {
  const groups = findGroups({ prefersSchoolBreaks: true }).filter(
    ({ kind }) => kind === 'schoolBreak',
  );
  expect(groups.map(({ schoolBreak }) => schoolBreak.kind)).toEqual(['semester']);
});

test('the ordinary card selects its best ratio while school breaks are preferred', () => {
  const group = findGroups({ budgetDays: 26, prefersSchoolBreaks: true }).at(-1);
  expect(group.bestOpportunity).toMatchObject({ leaveDays: 1, daysOff: 3 });
});

test('lists an identical run once', () => {
  const ids = listOpportunities(findGroups({ budgetDays: 60, prefersSchoolBreaks: true })).map(
    ({ id }) => id,
  );
  expect(new Set(ids).size).toBe(ids.length);
});

test('returns nothing for a year without a holiday table', () => {
  expect(findGroups({ year: 2036 })).toEqual([]);
});

describe('under every schedule and employer policy', () => {
  function assertForEveryOpportunity(assertOpportunity) {
    fc.assert(
      fc.property(
        createCalendarArbitrary('2027-03-01', 90),
        fc.integer({ min: 1, max: 24 }),
        (calendar, halfDays) => {
          for (const opportunity of listOpportunities(
            findGroups({ budgetDays: halfDays / 2 }, calendar),
          )) {
            assertOpportunity(opportunity, calendar, halfDays / 2);
          }
        },
      ),
      { seed: 2027, numRuns: 100 },
    );
  }

  test('leaveDays equals calculateLeaveDays for the leave dates', () => {
    assertForEveryOpportunity(({ leaveDays, leaveRange }, calendar) => {
      expect(leaveDays).toBe(calculateLeaveDays(calendar, leaveRange.start, leaveRange.end));
    });
  });

  test('a run spans all the days off around its leave dates', () => {
    assertForEveryOpportunity(({ start, end, leaveRange }, calendar) => {
      expect({ start, end }).toEqual(getDaysOffRange(calendar, leaveRange));
    });
  });

  test('a run stays within the budget', () => {
    assertForEveryOpportunity(({ leaveDays }, _calendar, budgetDays) => {
      expect(leaveDays).toBeLessThanOrEqual(budgetDays);
    });
  });
});
