import { MINIMUM_WAGES, type MinimumWage } from '../../data/minimumWages';
import { type IsoDate, type IsoMonth, shiftMonth, toIsoMonth } from '../../utils/isoDate';
import { type MonthlyValue, summarizeSeries } from '../monthlyValue';
import { findMinimumWage } from '../payroll/minimumWage';
import type { SalaryEntry } from './salaryEntry';
import { divideSalaryByPrices } from './salaryHistory';

export interface MinimumWagePeriod {
  minimumWage: MinimumWage;
  /** The multiple in the period's last month so far; `null` before the first salary entry. */
  multiple: number | null;
}

export interface MinimumWageHistory {
  /** Net salary over net minimum wage, by month, in chronological order. */
  multiples: MonthlyValue[];
  /** Latest first. */
  periods: MinimumWagePeriod[];
  /** The net salary that restores the highest multiple, that of `month`; `null` when it holds today. */
  peakSalary: { month: IsoMonth; netKurus: number } | null;
}

/** Returns net over net on `date`, or `null` when no minimum wage is bundled for it. */
export function calculateMinimumWageMultiple(netKurus: number, date: IsoDate): number | null {
  const minimumWage = findMinimumWage(date);
  return minimumWage && netKurus / minimumWage.netKurus;
}

/** Compares to the two decimals that a multiple is shown with. */
export function areMultiplesEqual(first: number, second: number): boolean {
  return Math.round(first * 100) === Math.round(second * 100);
}

function listMonthlyWages({ start, end, netKurus }: MinimumWage, today: IsoDate): MonthlyValue[] {
  const lastMonth = toIsoMonth(end < today ? end : today);
  const wages: MonthlyValue[] = [];
  for (let month = toIsoMonth(start); month <= lastMonth; month = shiftMonth(month, 1)) {
    wages.push({ month, value: netKurus });
  }
  return wages;
}

function findPeakSalary(
  multiples: readonly MonthlyValue[],
  today: IsoDate,
): MinimumWageHistory['peakSalary'] {
  const summary = summarizeSeries(multiples);
  const minimumWage = findMinimumWage(today);
  if (!summary || !minimumWage || areMultiplesEqual(summary.highest.value, summary.last.value))
    return null;
  const { month, value } = summary.highest;
  return { month, netKurus: Math.round(value * minimumWage.netKurus) };
}

export function calculateMinimumWageHistory(
  entries: readonly SalaryEntry[],
  today: IsoDate,
): MinimumWageHistory {
  const minimumWages = MINIMUM_WAGES.filter(({ start }) => start <= today);
  const monthlyWages = minimumWages.flatMap((minimumWage) => listMonthlyWages(minimumWage, today));
  const multiples = divideSalaryByPrices(entries, monthlyWages, today);
  const periods = minimumWages.reverse().map((minimumWage) => {
    const endMonth = toIsoMonth(minimumWage.end);
    return {
      minimumWage,
      multiple: multiples.filter(({ month }) => month <= endMonth).pop()?.value ?? null,
    };
  });
  return { multiples, periods, peakSalary: findPeakSalary(multiples, today) };
}
