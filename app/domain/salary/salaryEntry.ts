import type { IsoDate } from '../../utils/isoDate';

export interface SalaryEntry {
  id: string;
  effectiveDate: IsoDate;
  netKurus: number;
  grossKurus: number | null;
}

/** Returns the latest of `entries` that is in effect on `date`. `entries` can be in any order. */
export function findSalaryInEffect(
  entries: readonly SalaryEntry[],
  date: IsoDate,
): SalaryEntry | null {
  return entries.reduce<SalaryEntry | null>(
    (latest, entry) =>
      entry.effectiveDate <= date && (!latest || entry.effectiveDate >= latest.effectiveDate)
        ? entry
        : latest,
    null,
  );
}
