import type { WorkCalendar } from '../../../../domain/calendar/workCalendar';
import { type DayCategory, getDayCategory } from '../../../../domain/optimizer/dayCategory';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';
import {
  createIsoDate,
  getDaysInMonth,
  getWeekdayIndex,
  type IsoDate,
  toDayIndex,
} from '../../../../utils/isoDate';

export const DAY_MARKS = ['leave', 'holiday', 'restInBreak', 'booked', 'rest', 'work'] as const;
export type DayMark = (typeof DAY_MARKS)[number];

/** SVG path data for each mark that a month contains. */
export type MonthPaths = Partial<Record<DayMark, string>>;

/** The side of one day's cell, in SVG units. */
export const CELL_SIZE = 10;

const SQUARE = 'm2.7 .7h4.6a2 2 0 0 1 2 2v4.6a2 2 0 0 1-2 2h-4.6a2 2 0 0 1-2-2v-4.6a2 2 0 0 1 2-2z';
const CIRCLE = 'm.7 5a4.3 4.3 0 0 1 8.6 0a4.3 4.3 0 0 1-8.6 0z';
const DOT = 'm3.9 5a1.1 1.1 0 0 1 2.2 0a1.1 1.1 0 0 1-2.2 0z';
/** Drawn anticlockwise, so it cuts a hole in the square before it. */
const HOLE = 'm0 2v4.6h4.6v-4.6z';

export function createMarkPath(mark: DayMark, columnIndex = 0, rowIndex = 0): string {
  const origin = `M${columnIndex * CELL_SIZE} ${rowIndex * CELL_SIZE}`;
  if (mark === 'holiday') return origin + CIRCLE;
  if (mark === 'work') return origin + DOT;
  return origin + SQUARE + (mark === 'booked' ? HOLE : '');
}

function toMark(category: DayCategory, isInBreak: boolean): DayMark {
  if (category === 'halfLeave') return 'leave';
  if (category === 'rest' || category === 'companyDayOff')
    return isInBreak ? 'restInBreak' : 'rest';
  return category;
}

function getMark(
  calendar: WorkCalendar,
  date: IsoDate,
  dayIndex: number,
  opportunities: readonly Opportunity[],
): DayMark {
  const leaveRange = opportunities.find(
    ({ start, end }) => start <= date && date <= end,
  )?.leaveRange;
  const isOnLeave = leaveRange !== undefined && leaveRange.start <= date && date <= leaveRange.end;
  return toMark(getDayCategory(calendar.getDay(dayIndex), isOnLeave), leaveRange !== undefined);
}

/** Draws `month` (1 to 12) as weeks from Monday, with one path for all days of the same mark. */
export function createMonthPaths(
  calendar: WorkCalendar,
  year: number,
  month: number,
  opportunities: readonly Opportunity[],
): MonthPaths {
  const firstDayIndex = toDayIndex(createIsoDate(year, month, 1));
  const firstCellIndex = getWeekdayIndex(firstDayIndex);
  const dayCount = getDaysInMonth(year, month);
  const paths: MonthPaths = {};
  for (let offset = 0; offset < dayCount; offset++) {
    const mark = getMark(
      calendar,
      createIsoDate(year, month, offset + 1),
      firstDayIndex + offset,
      opportunities,
    );
    const cellIndex = firstCellIndex + offset;
    paths[mark] =
      (paths[mark] ?? '') + createMarkPath(mark, cellIndex % 7, Math.floor(cellIndex / 7));
  }
  return paths;
}
