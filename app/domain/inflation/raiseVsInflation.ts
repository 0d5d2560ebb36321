import {
  addDays,
  addYears,
  getDateInMonth,
  type IsoDate,
  type IsoMonth,
  shiftMonth,
  toIsoMonth,
} from '../../utils/isoDate';
import { calculatePercentChange } from '../kurusArithmetic';
import { findSalaryInEffect, type SalaryEntry } from '../salary/salaryEntry';
import { calculateInflationPercent } from './inflationRate';
import { FIRST_PRICE_INDEX_MONTH, LATEST_PRICE_INDEX_MONTH } from './priceIndex';

/** The earliest month whose inflation the bundled indexes give. */
const FIRST_RAISE_MONTH = shiftMonth(FIRST_PRICE_INDEX_MONTH, 1);

/** The old salary starts in `startMonth` and the new one in the later `raiseMonth`. */
export interface RaisePeriod {
  startMonth: IsoMonth;
  raiseMonth: IsoMonth;
}

export interface PeriodInflation {
  percent: number;
  /** The last month that `percent` includes. */
  lastMonth: IsoMonth;
  /** `false` when the bundled indexes end before the period does. */
  isComplete: boolean;
}

export interface Raise extends RaisePeriod {
  oldKurus: number | null;
  newKurus: number | null;
}

/**
 * Returns the inflation of the months that paid the old salary: from `startMonth` through the month
 * before `raiseMonth`. Returns `null` when none of them is bundled.
 */
export function getPeriodInflation({
  startMonth,
  raiseMonth,
}: RaisePeriod): PeriodInflation | null {
  const finalMonth = shiftMonth(raiseMonth, -1);
  const isComplete = finalMonth <= LATEST_PRICE_INDEX_MONTH;
  const lastMonth = isComplete ? finalMonth : LATEST_PRICE_INDEX_MONTH;
  const percent = calculateInflationPercent(startMonth, lastMonth);
  return percent === null ? null : { percent, lastMonth, isComplete };
}

/** Returns the months that a period can use, newest first, up to a year after `today`. */
export function listRaiseMonths(today: IsoDate): IsoMonth[] {
  const months = [];
  let month = shiftMonth(toIsoMonth(today), 12);
  for (; month >= FIRST_RAISE_MONTH; month = shiftMonth(month, -1)) months.push(month);
  return months;
}

/** Returns `(1 + raise) ÷ (1 + inflation) − 1` in percent. */
export function calculateRealChangePercent(raisePercent: number, inflationPercent: number): number {
  return calculatePercentChange(100 + inflationPercent, 100 + raisePercent);
}

/** Returns the raise that set the salary in effect on `date`, when the indexes cover its period. */
function findRaiseInEffect(entries: readonly SalaryEntry[], date: IsoDate): Raise | null {
  const salary = findSalaryInEffect(entries, date);
  if (!salary) return null;
  const raiseMonth = toIsoMonth(salary.effectiveDate);
  const previousSalary = findSalaryInEffect(entries, addDays(getDateInMonth(raiseMonth, 1), -1));
  if (!previousSalary) return null;
  const startMonth = toIsoMonth(previousSalary.effectiveDate);
  if (startMonth < FIRST_RAISE_MONTH) return null;
  return { oldKurus: previousSalary.netKurus, newKurus: salary.netKurus, startMonth, raiseMonth };
}

/**
 * Returns the latest raise in `entries`, or else one within a year after `today`. Without either,
 * the current salary is the old salary and the period ends in the month of `today`.
 */
export function findLatestRaise(entries: readonly SalaryEntry[], today: IsoDate): Raise {
  const raise = findRaiseInEffect(entries, today) ?? findRaiseInEffect(entries, addYears(today, 1));
  if (raise) return raise;

  const currentMonth = toIsoMonth(today);
  const salary = findSalaryInEffect(entries, today);
  const salaryMonth = toIsoMonth(salary?.effectiveDate ?? today);
  const isStartUsable = salaryMonth >= FIRST_RAISE_MONTH && salaryMonth < currentMonth;
  return {
    oldKurus: salary?.netKurus ?? null,
    newKurus: null,
    startMonth: isStartUsable ? salaryMonth : shiftMonth(currentMonth, -12),
    raiseMonth: currentMonth,
  };
}
