import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getDateInMonth,
  shiftMonth,
  toIsoMonth,
} from '../../utils/isoDate';
import {
  calculateDaysGained,
  createStatementDayScorer,
  getFirstStatementCycle,
  getReminderDueDay,
  rankStatementDays,
} from './cardDayPlanner';

const INPUT = { paydayRule: { type: 'day', day: 15 }, today: '2027-01-10', statementToDueDays: 10 };

test.each([
  [{ type: 'day', day: 15 }, 2],
  [{ type: 'day', day: 1 }, 16],
  [{ type: 'lastWorking' }, 15],
])('payday rule %j gives statement day %i', (paydayRule, statementDay) => {
  expect(rankStatementDays({ ...INPUT, paydayRule })[0].statementDay).toBe(statementDay);
});

test('the best day for payday 15 holds the salary at least 25 days', () => {
  expect(rankStatementDays(INPUT)[0].minimumDaysHeld).toBe(25);
});

test('a statement day that sometimes falls due on payday has a minimum of 0', () => {
  expect(createStatementDayScorer(INPUT)(4).minimumDaysHeld).toBe(0);
});

test('the mean decides between equal minimums', () => {
  expect(rankStatementDays(INPUT).slice(0, 2)).toMatchObject([
    { statementDay: 2, minimumDaysHeld: 25 },
    { statementDay: 1, minimumDaysHeld: 25 },
  ]);
});

test('the ranking holds 28 days', () => {
  expect(rankStatementDays(INPUT)).toHaveLength(28);
});

test('the first cycle moves a weekend due date forward', () => {
  expect(getFirstStatementCycle(INPUT, 10)).toEqual({
    payday: '2027-02-15',
    statementDate: '2027-02-10',
    dueDate: '2027-02-22',
    nextPayday: '2027-03-15',
  });
});

test.each([
  [2, 10, 12],
  [21, 10, 31],
  [22, 10, 1],
  [28, 30, 27],
])('statement day %i with a gap of %i gives due day %i', (statementDay, gap, dueDay) => {
  expect(getReminderDueDay(statementDay, gap)).toBe(dueDay);
});

test('the days gained are whole days', () => {
  const score = { minimumDaysHeld: 25, meanDaysHeld: 28.1 };
  const baseline = { minimumDaysHeld: 5, meanDaysHeld: 6.5 };
  expect(calculateDaysGained(score, baseline)).toEqual({ minimumDays: 20, meanDays: 22 });
});

test('a score equals the minimum of its 12 cycles, for any input', () => {
  const dayOfMonth = fc.integer({ min: 1, max: 31 });
  fc.assert(
    fc.property(
      dayOfMonth,
      dayOfMonth,
      fc.integer({ min: 1, max: 30 }),
      fc.nat(1500),
      (day, statementDay, gap, dayOffset) => {
        const today = addDays('2027-01-01', dayOffset);
        const input = { paydayRule: { type: 'day', day }, today, statementToDueDays: gap };
        const daysHeld = Array.from({ length: 12 }, (_, index) => {
          const laterDate = getDateInMonth(shiftMonth(toIsoMonth(today), index), 1);
          const cycle = getFirstStatementCycle({ ...input, today: laterDate }, statementDay);
          return countDaysBetween(cycle.payday, cycle.dueDate);
        });
        expect(createStatementDayScorer(input)(statementDay).minimumDaysHeld).toBe(
          Math.min(...daysHeld),
        );
      },
    ),
    { seed: 2027 },
  );
});
