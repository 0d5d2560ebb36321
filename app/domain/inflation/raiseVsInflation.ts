import {
  addDays,
  getDateInMonth,
  type IsoDate,
  type IsoMonth,
  shiftMonth,
  toIsoMonth,
} from '../../utils/isoDate';
import { calculatePercentChange } from '../kurusArithmetic';
import { findSalaryInEffect, type SalaryEntry } from '../salary/salaryEntry';
import { FIRST_PRICE_INDEX_MONTH, getPriceIndex, LATEST_PRICE_INDEX_MONTH } from './priceIndex';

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
  const baseIndex = getPriceIndex(shiftMonth(startMonth, -1));
  const lastIndex = getPriceIndex(lastMonth);
  if (baseIndex === null || lastIndex === null || lastMonth < startMonth) return null;
  return { percent: calculatePercentChange(baseIndex, lastIndex), lastMonth, isComplete };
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

/**
 * Returns the latest raise in `entries`. Without one, the current salary is the old salary and the
 * period ends in the month of `today`.
 */
export function findLatestRaise(entries: readonly SalaryEntry[], today: IsoDate): Raise {
  const currentMonth = toIsoMonth(today);
  const salary = findSalaryInEffect(entries, today);
  const salaryMonth = toIsoMonth(salary?.effectiveDate ?? today);
  const previousSalary = findSalaryInEffect(entries, addDays(getDateInMonth(salaryMonth, 1), -1));

  if (salary && previousSalary && toIsoMonth(previousSalary.effectiveDate) >= FIRST_RAISE_MONTH) {
    return {
      oldKurus: previousSalary.netKurus,
      newKurus: salary.netKurus,
      startMonth: toIsoMonth(previousSalary.effectiveDate),
      raiseMonth: salaryMonth,
    };
  }
  const isStartUsable = salaryMonth >= FIRST_RAISE_MONTH && salaryMonth < currentMonth;
  return {
    oldKurus: salary?.netKurus ?? null,
    newKurus: null,
    startMonth: isStartUsable ? salaryMonth : shiftMonth(currentMonth, -12),
    raiseMonth: currentMonth,
  };
}
