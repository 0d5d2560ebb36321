import { countCalendarDays, type DateRange, type IsoDate } from '../../utils/isoDate';
import type { WorkCalendar } from '../calendar/workCalendar';
import { findReturnDate } from '../leave/adjacentLeave';
import { calculateLeaveDays, findLeaveRange, listDeductions } from '../leave/leaveDays';
import { isHalfDayLeave } from '../leave/leaveDraft';
import type { LeaveRecord } from '../leave/leaveRecord';

type RequestedLeave = Pick<LeaveRecord, 'type' | 'excuseReason' | 'days' | 'hours'> & DateRange;

/** The facts that a letter states. */
export interface LeaveRequest extends RequestedLeave {
  /** `null` for part of a day: the record does not say which hours, so the user writes them in. */
  returnDate: IsoDate | null;
  /** Whether annual leave spans rest days or holidays that `days` leaves out. */
  hasUncountedDays: boolean;
}

/**
 * Annual leave runs from its first to its last working day. Other leave keeps its recorded dates, as
 * does a record whose stored `days` no longer match the calendar: the narrowed range would not hold them.
 */
function getRequestedRange(calendar: WorkCalendar, leave: RequestedLeave): DateRange {
  const canNarrow =
    leave.type === 'annual' && calculateLeaveDays(calendar, leave.start, leave.end) === leave.days;
  return (canNarrow && findLeaveRange(calendar, leave)) || leave;
}

/** A scheduled half day also costs less than 1, but is neither a rest day nor a holiday. */
function hasRestDayOrHoliday(calendar: WorkCalendar, range: DateRange): boolean {
  return listDeductions(calendar, range).some(({ day }) => day.kind !== 'work' || day.isEve);
}

/** `records` decide the return date. */
export function createLeaveRequest(
  calendar: WorkCalendar,
  records: readonly LeaveRecord[],
  leave: RequestedLeave,
): LeaveRequest {
  const { type, excuseReason, days, hours } = leave;
  const { start, end } = getRequestedRange(calendar, leave);
  const isPartOfDay = type === 'hourly' || isHalfDayLeave(calendar, leave);
  return {
    type,
    excuseReason,
    days,
    hours,
    start,
    end,
    returnDate: isPartOfDay ? null : findReturnDate(calendar, records, end),
    hasUncountedDays:
      type === 'annual' &&
      start !== end &&
      days < countCalendarDays({ start, end }) &&
      hasRestDayOrHoliday(calendar, { start, end }),
  };
}

/** For annual leave that has no record. Returns `null` when `range` holds no working day. */
export function createAnnualLeaveRequest(
  calendar: WorkCalendar,
  records: readonly LeaveRecord[],
  range: DateRange,
): LeaveRequest | null {
  const days = calculateLeaveDays(calendar, range.start, range.end);
  if (days === 0) return null;
  return createLeaveRequest(calendar, records, {
    ...range,
    type: 'annual',
    excuseReason: null,
    hours: null,
    days,
  });
}
