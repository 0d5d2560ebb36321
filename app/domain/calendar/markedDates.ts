import {
  addDays,
  countCalendarDays,
  type DateRange,
  type IsoDate,
  listDates,
} from '../../utils/isoDate';
import { LIMITS } from '../limits';

export type MarkedList = 'companyDaysOff' | 'blockedDates';
type MarkedDates = Record<MarkedList, readonly IsoDate[]>;

export type MarkedRangeError = 'endBeforeStart' | 'alreadyMarked' | 'limitExceeded';

function isInRange(date: IsoDate, { start, end }: DateRange): boolean {
  return date >= start && date <= end;
}

/** The two lists share `LIMITS.markedDateCount`. */
export function countAvailableDates({ companyDaysOff, blockedDates }: MarkedDates): number {
  return Math.max(0, LIMITS.markedDateCount - companyDaysOff.length - blockedDates.length);
}

/** Returns why `range` cannot be added to `list`, or `null`. It never enumerates `range`. */
export function findMarkedRangeError(
  markedDates: MarkedDates,
  list: MarkedList,
  range: DateRange,
): MarkedRangeError | null {
  if (range.end < range.start) return 'endBeforeStart';
  const markedCount = new Set(markedDates[list].filter((date) => isInRange(date, range))).size;
  const newDateCount = countCalendarDays(range) - markedCount;
  if (newDateCount === 0) return 'alreadyMarked';
  return newDateCount > countAvailableDates(markedDates) ? 'limitExceeded' : null;
}

export function removeMarkedRange(dates: readonly IsoDate[], range: DateRange): IsoDate[] {
  return dates.filter((date) => !isInRange(date, range));
}

/** Returns sorted dates, each date of `range` once. */
export function addMarkedRange(dates: readonly IsoDate[], range: DateRange): IsoDate[] {
  return [...removeMarkedRange(dates, range), ...listDates(range)].sort();
}

/** Merges consecutive `dates`. Upcoming ranges come first, earliest first; then past ones, latest first. */
export function listMarkedRanges(dates: readonly IsoDate[], today: IsoDate): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...dates].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && date <= addDays(lastRange.end, 1)) lastRange.end = date;
    else ranges.push({ start: date, end: date });
  }
  return [
    ...ranges.filter(({ end }) => end >= today),
    ...ranges.filter(({ end }) => end < today).reverse(),
  ];
}
