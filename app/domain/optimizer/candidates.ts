import { fromDayIndex } from '../../utils/isoDate';
import type { Holiday } from '../calendar/holidays';
import { findSchoolBreak } from '../calendar/schoolBreaks';
import type { WorkCalendar } from '../calendar/workCalendar';
import {
  createLeaveSlots,
  type DayInterval,
  getRunDaysOff,
  getRunHalfDays,
  isRunOverlapping,
  type LeaveSlot,
  type SlotOptions,
} from './leaveSlots';
import type { Opportunity } from './opportunity';

/** A holiday with the span of its days, the eve included, that are scheduled working days. */
export interface ScheduledHoliday extends DayInterval {
  holiday: Holiday;
}

/** What the ranked list and the year plan choose their runs from. */
export interface Candidates {
  slots: LeaveSlot[];
  /** The holidays that a run can contain, in date order. */
  holidays: ScheduledHoliday[];
}

/** A run as its first and last leave date. */
export type Run = readonly [first: LeaveSlot, last: LeaveSlot];

function listScheduledHolidays(calendar: WorkCalendar, interval: DayInterval): ScheduledHoliday[] {
  const spans = new Map<Holiday, ScheduledHoliday>();
  for (let dayIndex = interval.startIndex; dayIndex <= interval.endIndex; dayIndex++) {
    const { holidays, isScheduled } = calendar.getDay(dayIndex);
    if (!isScheduled || holidays.length === 0) continue;
    for (const holiday of holidays) {
      const startIndex = spans.get(holiday)?.startIndex ?? dayIndex;
      spans.set(holiday, { holiday, startIndex, endIndex: dayIndex });
    }
  }
  return [...spans.values()];
}

export function createCandidates(
  calendar: WorkCalendar,
  period: DayInterval,
  options: SlotOptions = {},
): Candidates {
  const slots = createLeaveSlots(calendar, period, options);
  // A run can extend past either end of the period.
  const startIndex = slots[0]?.runStartIndex ?? period.startIndex;
  const endIndex = slots[slots.length - 1]?.runEndIndex ?? period.endIndex;
  return { slots, holidays: listScheduledHolidays(calendar, { startIndex, endIndex }) };
}

export function containsHoliday(
  { holidays }: Candidates,
  first: LeaveSlot,
  last: LeaveSlot,
): boolean {
  return holidays.some((span) => isRunOverlapping(first, last, span));
}

export function createOpportunity({ holidays }: Candidates, [first, last]: Run): Opportunity {
  const range = { start: fromDayIndex(first.runStartIndex), end: fromDayIndex(last.runEndIndex) };
  const leaveDays = getRunHalfDays(first, last) / 2;
  const daysOff = getRunDaysOff(first, last);
  return {
    id: `${range.start}/${range.end}`,
    start: range.start,
    end: range.end,
    leaveRange: { start: fromDayIndex(first.dayIndex), end: fromDayIndex(last.dayIndex) },
    leaveDays,
    daysOff,
    ratio: daysOff / leaveDays,
    holidays: holidays
      .filter((span) => isRunOverlapping(first, last, span))
      .map(({ holiday }) => holiday),
    schoolBreak: findSchoolBreak(range),
  };
}
