import {
  addDays,
  fromDayIndex,
  getDateInMonth,
  type IsoDate,
  shiftMonth,
  toDayIndex,
  toIsoMonth,
} from '../../utils/isoDate';
import { moveToBankingDay } from '../calendar/bankingDays';
import {
  getLatestPayday,
  getNextPayday,
  getPaydayOfMonth,
  LAST_DAY_OF_MONTH,
  type PaydayRule,
} from '../payday/payday';
import { sumValues } from '../sums';

export const DEFAULT_STATEMENT_TO_DUE_DAYS = 10;
export const MAXIMUM_STATEMENT_TO_DUE_DAYS = 30;
/** The last day that every month has. */
const LAST_RANKED_STATEMENT_DAY = 28;
const STATEMENT_COUNT = 12;
/** From this month to three months after the last statement: every payday that can precede a due date. */
const PAYDAY_COUNT = STATEMENT_COUNT + 4;

export interface CardPlanInput {
  paydayRule: PaydayRule;
  today: IsoDate;
  statementToDueDays: number;
}

/** The days from the latest payday to the due date, over the simulated statements. */
export interface StatementDayScore {
  statementDay: number;
  minimumDaysHeld: number;
  meanDaysHeld: number;
}

/** One statement, within the pay period that holds its due date. */
export interface StatementCycle {
  payday: IsoDate;
  statementDate: IsoDate;
  dueDate: IsoDate;
  nextPayday: IsoDate;
}

/** `monthOffset` 1 is next month. */
function getStatementDate(today: IsoDate, monthOffset: number, statementDay: number): IsoDate {
  return getDateInMonth(shiftMonth(toIsoMonth(today), monthOffset), statementDay);
}

function getDueDayIndex(statementDate: IsoDate, statementToDueDays: number): number {
  return moveToBankingDay(toDayIndex(statementDate) + statementToDueDays, 'forward');
}

/** Returns a function that simulates the 12 statements from next month for one statement day. */
export function createStatementDayScorer({ paydayRule, today, statementToDueDays }: CardPlanInput) {
  const paydayIndexes = Array.from({ length: PAYDAY_COUNT }, (_, monthOffset) =>
    toDayIndex(getPaydayOfMonth(paydayRule, shiftMonth(toIsoMonth(today), monthOffset)).date),
  );

  return (statementDay: number): StatementDayScore => {
    const daysHeld = Array.from({ length: STATEMENT_COUNT }, (_, index) => {
      const statementDate = getStatementDate(today, index + 1, statementDay);
      const dueDayIndex = getDueDayIndex(statementDate, statementToDueDays);
      return dueDayIndex - Math.max(...paydayIndexes.filter((payday) => payday <= dueDayIndex));
    });
    return {
      statementDay,
      minimumDaysHeld: Math.min(...daysHeld),
      meanDaysHeld: sumValues(daysHeld) / STATEMENT_COUNT,
    };
  };
}

/** Ranks statement days 1 to 28 by their minimum, then their mean, best first. */
export function rankStatementDays(input: CardPlanInput): StatementDayScore[] {
  const scoreStatementDay = createStatementDayScorer(input);
  return Array.from({ length: LAST_RANKED_STATEMENT_DAY }, (_, index) =>
    scoreStatementDay(index + 1),
  ).sort(
    (first, second) =>
      second.minimumDaysHeld - first.minimumDaysHeld || second.meanDaysHeld - first.meanDaysHeld,
  );
}

/** Returns the first simulated statement. */
export function getFirstStatementCycle(
  { paydayRule, today, statementToDueDays }: CardPlanInput,
  statementDay: number,
): StatementCycle {
  const statementDate = getStatementDate(today, 1, statementDay);
  const dueDate = fromDayIndex(getDueDayIndex(statementDate, statementToDueDays));
  return {
    payday: getLatestPayday(paydayRule, dueDate).date,
    statementDate,
    dueDate,
    nextPayday: getNextPayday(paydayRule, addDays(dueDate, 1)).date,
  };
}

/**
 * Returns the due day for a reminder. Past the end of a month it depends on the month's length; a
 * 31-day month gives the earliest, so the reminder is never late.
 */
export function getReminderDueDay(statementDay: number, statementToDueDays: number): number {
  return ((statementDay + statementToDueDays - 1) % LAST_DAY_OF_MONTH) + 1;
}

/** Returns what `score` gains over `baseline`, in whole days; negative for a loss. */
export function calculateDaysGained(score: StatementDayScore, baseline: StatementDayScore) {
  return {
    minimumDays: score.minimumDaysHeld - baseline.minimumDaysHeld,
    meanDays: Math.round(score.meanDaysHeld - baseline.meanDaysHeld),
  };
}
