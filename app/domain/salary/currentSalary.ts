import { getDateInMonth, type IsoDate, toIsoMonth } from '../../utils/isoDate';
import { findSalaryInEffect, type SalaryEntry } from './salaryEntry';
import { upsertSalaryEntry } from './salaryHistory';

/**
 * Returns the date from which a salary typed on `today` applies: the first of the month, or the date
 * of a later entry in effect, which would otherwise override it.
 */
export function getCurrentSalaryDate(entries: readonly SalaryEntry[], today: IsoDate): IsoDate {
  const monthStart = getDateInMonth(toIsoMonth(today), 1);
  const currentDate = findSalaryInEffect(entries, today)?.effectiveDate ?? monthStart;
  return currentDate > monthStart ? currentDate : monthStart;
}

/** Makes `netKurus` the salary in effect on `today`. An unchanged amount adds no entry. */
export function setCurrentSalary(
  entries: readonly SalaryEntry[],
  { id, netKurus, today }: { id: string; netKurus: number; today: IsoDate },
): SalaryEntry[] {
  if (findSalaryInEffect(entries, today)?.netKurus === netKurus) return [...entries];
  const effectiveDate = getCurrentSalaryDate(entries, today);
  return upsertSalaryEntry(entries, { id, effectiveDate, netKurus, grossKurus: null });
}
