import {
  addDays,
  type DateRange,
  fromDayIndex,
  type IsoDate,
  listDates,
  toDayIndex,
} from '../../utils/isoDate';
import type { WorkCalendar } from '../calendar/workCalendar';
import { findLeaveRange, findRunEdge, getDaysOffRange } from './leaveDays';
import { isHalfDayLeave } from './leaveDraft';
import { isActiveAnnualLeave, isBookingDates, type LeaveRecord } from './leaveRecord';

/** Returns the last leave date of a record that books all of `date`, or `null` when none does. */
function findBookingEnd(
  calendar: WorkCalendar,
  records: readonly LeaveRecord[],
  date: IsoDate,
): IsoDate | null {
  for (const record of records) {
    if (date < record.start || date > record.end) continue;
    if (!isBookingDates(record) || isHalfDayLeave(calendar, record)) continue;
    // A worked holiday after the last working day of a record is not off, except on sick leave.
    const end = record.type === 'sick' ? record.end : findLeaveRange(calendar, record)?.end;
    if (end !== undefined && end >= date) return end;
  }
  return null;
}

/** Returns the first day at work after `lastLeaveDate` that no record books in full. */
export function findReturnDate(
  calendar: WorkCalendar,
  records: readonly LeaveRecord[],
  lastLeaveDate: IsoDate,
): IsoDate {
  for (let leaveEnd = lastLeaveDate; ;) {
    const workDate = fromDayIndex(findRunEdge(calendar, toDayIndex(leaveEnd), 1) + 1);
    const bookingEnd = findBookingEnd(calendar, records, workDate);
    if (bookingEnd === null) return workDate;
    leaveEnd = bookingEnd;
  }
}

/**
 * Whether only days off, including a Saturday that counts as leave, separate `leave` from other annual
 * leave. Neither record pays for that Saturday, but an employer can treat the two as one.
 */
export function isJoinedAcrossSaturday(
  calendar: WorkCalendar,
  records: readonly LeaveRecord[],
  leave: DateRange & { id?: string },
): boolean {
  const leaveRange = findLeaveRange(calendar, leave);
  if (leaveRange === null) return false;
  const run = getDaysOffRange(calendar, leaveRange);
  const otherRecords = records.filter(
    (record) => record.id !== leave.id && isActiveAnnualLeave(record),
  );
  const isJoinedAt = (workDate: IsoDate, daysOff: DateRange) =>
    listDates(daysOff).some((date) => calendar.getDay(toDayIndex(date)).leaveCost > 0) &&
    findBookingEnd(calendar, otherRecords, workDate) !== null;
  return (
    isJoinedAt(addDays(run.start, -1), { start: run.start, end: addDays(leaveRange.start, -1) }) ||
    isJoinedAt(addDays(run.end, 1), { start: addDays(leaveRange.end, 1), end: run.end })
  );
}
