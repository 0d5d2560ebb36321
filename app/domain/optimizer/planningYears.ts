import { LAST_HOLIDAY_YEAR } from '../../data/holidays';
import { SCHOOL_BREAKS } from '../../data/schoolBreaks';
import { createIsoDate, getYear, type IsoDate } from '../../utils/isoDate';

/** A `storedYear` that is `null` or has passed selects the current year. */
export function resolvePlanningYear(storedYear: number | null, today: IsoDate): number {
  return Math.max(storedYear ?? 0, getYear(today));
}

/** Lists the years from the current one to the end of the holiday table. */
export function listPlanningYears(today: IsoDate): number[] {
  const currentYear = getYear(today);
  const length = Math.max(LAST_HOLIDAY_YEAR - currentYear + 1, 0);
  return Array.from({ length }, (_, offset) => currentYear + offset);
}

/** Returns the last bundled school break date, or `null` when the table covers all of `year`. */
export function findSchoolCalendarEnd(year: number): IsoDate | null {
  const lastDate = SCHOOL_BREAKS.at(-1)?.end;
  return lastDate !== undefined && lastDate < createIsoDate(year, 12, 31) ? lastDate : null;
}
