import { createIsoDate, type DateRange, type IsoDate, toDayIndex } from '../../utils/isoDate';
import type { WorkCalendar } from '../calendar/workCalendar';
import { findRunEdge, getDaysOffRange } from '../leave/leaveDays';

/**
 * A working day inside the planning period. Every candidate run is a pair of slots, its first and
 * last leave date, and its cost and length follow from the pair in constant time.
 */
export interface LeaveSlot {
  dayIndex: number;
  /** The first day off of a run whose first leave date is this one. */
  runStartIndex: number;
  /** The last day off of a run whose last leave date is this one. */
  runEndIndex: number;
  /** Running totals of the leave cost in half days, without and with this day. */
  halfDaysBefore: number;
  halfDaysThrough: number;
  /** An unavailable slot takes no leave, so no run contains it. */
  isAvailable: boolean;
  /** Whether extending a run backwards to this slot adds more days off than leave days. */
  isGainingStart: boolean;
  /** Whether extending a run forwards to this slot adds more days off than leave days. */
  isGainingEnd: boolean;
}

/** Day indexes; both are inclusive. */
export interface DayInterval {
  startIndex: number;
  endIndex: number;
}

export interface SlotOptions {
  /** When `false`, no leave is placed on an eve. Defaults to `true`. */
  bridgesEves?: boolean;
  /** Leave ranges whose days off no run may touch. */
  excludedRanges?: readonly DateRange[];
}

export function toDayInterval({ start, end }: DateRange): DayInterval {
  return { startIndex: toDayIndex(start), endIndex: toDayIndex(end) };
}

/** Leave dates lie after `today` and inside `year`. */
export function getPlanningPeriod(year: number, today: IsoDate): DayInterval {
  return {
    startIndex: Math.max(toDayIndex(createIsoDate(year, 1, 1)), toDayIndex(today) + 1),
    endIndex: toDayIndex(createIsoDate(year, 12, 31)),
  };
}

export function toHalfDays(days: number): number {
  return Math.floor(days * 2);
}

export function getRunHalfDays(first: LeaveSlot, last: LeaveSlot): number {
  return last.halfDaysThrough - first.halfDaysBefore;
}

export function getRunDaysOff(first: LeaveSlot, last: LeaveSlot): number {
  return last.runEndIndex - first.runStartIndex + 1;
}

export function isRunOverlapping(
  first: LeaveSlot,
  last: LeaveSlot,
  interval: DayInterval,
): boolean {
  return first.runStartIndex <= interval.endIndex && last.runEndIndex >= interval.startIndex;
}

export function createLeaveSlots(
  calendar: WorkCalendar,
  period: DayInterval,
  { bridgesEves = true, excludedRanges = [] }: SlotOptions,
): LeaveSlot[] {
  const excludedRuns = excludedRanges.map((range) =>
    toDayInterval(getDaysOffRange(calendar, range)),
  );
  const slots: LeaveSlot[] = [];
  let halfDayTotal = 0;

  for (let dayIndex = period.startIndex; dayIndex <= period.endIndex; dayIndex++) {
    const day = calendar.getDay(dayIndex);
    const halfDaysBefore = halfDayTotal;
    halfDayTotal += toHalfDays(day.leaveCost);
    if (day.kind !== 'work') continue;

    const slot = {
      dayIndex,
      runStartIndex: findRunEdge(calendar, dayIndex, -1),
      runEndIndex: findRunEdge(calendar, dayIndex, 1),
      halfDaysBefore,
      halfDaysThrough: halfDayTotal,
      isAvailable: !day.isBlocked && !day.isBooked && (bridgesEves || !day.isEve),
      isGainingStart: true,
      isGainingEnd: true,
    };
    slot.isAvailable &&= !excludedRuns.some((run) => isRunOverlapping(slot, slot, run));

    const previous = slots[slots.length - 1];
    if (previous) {
      previous.isGainingStart =
        toHalfDays(slot.runStartIndex - previous.runStartIndex) >
        slot.halfDaysBefore - previous.halfDaysBefore;
      slot.isGainingEnd =
        toHalfDays(slot.runEndIndex - previous.runEndIndex) >
        slot.halfDaysThrough - previous.halfDaysThrough;
    }
    slots.push(slot);
  }
  return slots;
}
