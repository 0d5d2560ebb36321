import { type DateRange, type IsoDate, listDates, toDayIndex } from '../../utils/isoDate';
import type { CalendarDay, WorkCalendar } from '../calendar/workCalendar';

/** What a date is to someone who takes the leave of an opportunity. */
export type DayCategory =
  'leave' | 'halfLeave' | 'holiday' | 'companyDayOff' | 'rest' | 'booked' | 'work';

export interface CategorizedDay {
  date: IsoDate;
  category: DayCategory;
}

/** Consecutive dates of one category. */
export interface DaySegment extends DateRange {
  category: DayCategory;
  dayCount: number;
}

/** `isOnLeave` is whether `day` lies between the first and last leave date, inclusive. */
export function getDayCategory(day: CalendarDay, isOnLeave: boolean): DayCategory {
  if (isOnLeave && day.leaveCost > 0) return day.leaveCost < 1 ? 'halfLeave' : 'leave';
  if (day.kind === 'workedHoliday') return isOnLeave ? 'holiday' : 'work';
  if (day.kind === 'work' && day.isBooked) return 'booked';
  return day.kind;
}

export function isLeaveCategory(category: DayCategory): boolean {
  return category === 'leave' || category === 'halfLeave';
}

export function categorizeDays(
  calendar: WorkCalendar,
  range: DateRange,
  leaveRange: DateRange,
): CategorizedDay[] {
  return listDates(range).map((date) => {
    const isOnLeave = date >= leaveRange.start && date <= leaveRange.end;
    return { date, category: getDayCategory(calendar.getDay(toDayIndex(date)), isOnLeave) };
  });
}

/** `days` are consecutive dates in ascending order. */
export function groupIntoSegments(days: readonly CategorizedDay[]): DaySegment[] {
  const segments: DaySegment[] = [];
  for (const { date, category } of days) {
    const segment = segments.at(-1);
    if (segment?.category === category) {
      segment.end = date;
      segment.dayCount++;
    } else {
      segments.push({ start: date, end: date, category, dayCount: 1 });
    }
  }
  return segments;
}
