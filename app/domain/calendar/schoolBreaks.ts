import { SCHOOL_BREAKS, type SchoolBreak } from '../../data/schoolBreaks';
import type { DateRange } from '../../utils/isoDate';

/** Returns the first school break that overlaps `range`. A school break is never a day off. */
export function findSchoolBreak(range: DateRange): SchoolBreak | null {
  const nextBreak = SCHOOL_BREAKS.find(({ end }) => end >= range.start);
  return nextBreak && nextBreak.start <= range.end ? nextBreak : null;
}
