import {
  type DateRange,
  fromDayIndex,
  type IsoDate,
  listDates,
  toDayIndex,
} from '../../utils/isoDate';
import type { CalendarDay, WorkCalendar } from '../calendar/workCalendar';
import { sumField } from '../sums';

export interface DayDeduction {
  date: IsoDate;
  day: CalendarDay;
  leaveDays: number;
}

/** Narrows `range` to its first and last working day. Returns `null` when it has none. */
export function findLeaveRange(calendar: WorkCalendar, range: DateRange): DateRange | null {
  let firstIndex = toDayIndex(range.start);
  let lastIndex = toDayIndex(range.end);
  while (firstIndex <= lastIndex && calendar.getDay(firstIndex).kind !== 'work') firstIndex++;
  if (firstIndex > lastIndex) return null;
  while (calendar.getDay(lastIndex).kind !== 'work') lastIndex--;
  return { start: fromDayIndex(firstIndex), end: fromDayIndex(lastIndex) };
}

/** Lists every date of `range` with the leave that it costs. */
export function listDeductions(calendar: WorkCalendar, range: DateRange): DayDeduction[] {
  const leaveRange = findLeaveRange(calendar, range);
  return listDates(range).map((date) => {
    const day = calendar.getDay(toDayIndex(date));
    const isOnLeave = leaveRange !== null && date >= leaveRange.start && date <= leaveRange.end;
    return { date, day, leaveDays: isOnLeave ? day.leaveCost : 0 };
  });
}

export function calculateLeaveDays(calendar: WorkCalendar, start: IsoDate, end: IsoDate): number {
  return sumField(listDeductions(calendar, { start, end }), 'leaveDays');
}

/** Whether the user is at work on `day` without leave. */
export function isAtWork(day: CalendarDay): boolean {
  return day.kind === 'work' || day.kind === 'workedHoliday';
}

/** Returns the farthest of the consecutive days off next to `dayIndex` in the direction of `step`. */
export function findRunEdge(calendar: WorkCalendar, dayIndex: number, step: 1 | -1): number {
  let edgeIndex = dayIndex;
  while (!isAtWork(calendar.getDay(edgeIndex + step))) edgeIndex += step;
  return edgeIndex;
}

/** Extends `leaveRange` over the days off before and after it. */
export function getDaysOffRange(calendar: WorkCalendar, leaveRange: DateRange): DateRange {
  return {
    start: fromDayIndex(findRunEdge(calendar, toDayIndex(leaveRange.start), -1)),
    end: fromDayIndex(findRunEdge(calendar, toDayIndex(leaveRange.end), 1)),
  };
}
