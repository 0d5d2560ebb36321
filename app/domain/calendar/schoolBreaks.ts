import { SCHOOL_BREAKS, type SchoolBreak } from '../../data/schoolBreaks';
import { areRangesOverlapping, type DateRange } from '../../utils/isoDate';

/** Returns the first school break that overlaps `range`. A school break is never a day off. */
export function findSchoolBreak(range: DateRange): SchoolBreak | null {
  return SCHOOL_BREAKS.find((schoolBreak) => areRangesOverlapping(schoolBreak, range)) ?? null;
}
