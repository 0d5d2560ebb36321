import { type IsoDate, toIsoMonth } from '../../utils/isoDate';
import { calculatePercentChange } from '../kurusArithmetic';
import type { MonthlyValue } from '../monthlyValue';
import { removeRecord } from '../records';
import type { SalaryEntry } from './salaryEntry';

export interface SalaryChange {
  entry: SalaryEntry;
  /** `null` for the first entry. */
  previousEntry: SalaryEntry | null;
  changePercent: number | null;
}

function sortByEffectiveDate(entries: readonly SalaryEntry[]): SalaryEntry[] {
  return [...entries].sort(
    (first, second) =>
      Number(first.effectiveDate > second.effectiveDate) -
      Number(first.effectiveDate < second.effectiveDate),
  );
}

/** Adds `entry`, replacing any entry with its id or its date: a date has one salary. */
export function upsertSalaryEntry(
  entries: readonly SalaryEntry[],
  entry: SalaryEntry,
): SalaryEntry[] {
  const otherEntries = removeRecord(entries, entry.id);
  return [
    ...otherEntries.filter(({ effectiveDate }) => effectiveDate !== entry.effectiveDate),
    entry,
  ];
}

/** Returns each entry with its change from the one before it, latest first. */
export function listSalaryChanges(entries: readonly SalaryEntry[]): SalaryChange[] {
  return sortByEffectiveDate(entries)
    .map((entry, index, sortedEntries) => {
      const previousEntry = sortedEntries[index - 1] ?? null;
      const changePercent =
        previousEntry && calculatePercentChange(previousEntry.netKurus, entry.netKurus);
      return { entry, previousEntry, changePercent };
    })
    .reverse();
}

/**
 * Returns, for each month of the chronological `prices`, the net salary divided by that month's
 * price. The salary is the one in effect at the month's end, or `today` in the current month.
 * Months before the first entry are left out.
 */
export function divideSalaryByPrices(
  entries: readonly SalaryEntry[],
  prices: readonly MonthlyValue[],
  today: IsoDate,
): MonthlyValue[] {
  const sortedEntries = sortByEffectiveDate(
    entries.filter(({ effectiveDate }) => effectiveDate <= today),
  );
  const startMonths = sortedEntries.map(({ effectiveDate }) => toIsoMonth(effectiveDate));
  let startedCount = 0;
  return prices.flatMap(({ month, value: price }) => {
    while (startedCount < startMonths.length && (startMonths[startedCount] ?? '') <= month)
      startedCount++;
    const entry = sortedEntries[startedCount - 1];
    return entry ? [{ month, value: entry.netKurus / price }] : [];
  });
}
