import { getDateInMonth, type IsoDate, toIsoMonth } from '../../utils/isoDate';
import { upsertRecord } from '../records';
import { findSalaryInEffect, type SalaryEntry } from './salaryEntry';

/**
 * Returns the date from which a salary typed on `today` applies: the first of the month, or the date
 * of a later entry in effect, which would otherwise override it.
 */
export function getCurrentSalaryDate(entries: readonly SalaryEntry[], today: IsoDate): IsoDate {
  const monthStart = getDateInMonth(toIsoMonth(today), 1);
  const currentDate = findSalaryInEffect(entries, today)?.effectiveDate ?? monthStart;
  return currentDate > monthStart ? currentDate : monthStart;
}

/** Makes `netKurus` the salary in effect on `today`. `id` is used only when an entry is added. */
export function setCurrentSalary(
  entries: readonly SalaryEntry[],
  { id, netKurus, today }: { id: string; netKurus: number; today: IsoDate },
): SalaryEntry[] {
  const currentEntry = findSalaryInEffect(entries, today);
  if (currentEntry?.netKurus === netKurus) return [...entries];
  const effectiveDate = getCurrentSalaryDate(entries, today);
  return upsertRecord(entries, {
    id: currentEntry?.effectiveDate === effectiveDate ? currentEntry.id : id,
    effectiveDate,
    netKurus,
    // A stored gross belongs to the replaced net amount.
    grossKurus: null,
  });
}
