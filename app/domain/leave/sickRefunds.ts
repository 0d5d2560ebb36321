import { type DateRange, toDayIndex } from '../../utils/isoDate';
import type { WorkCalendar } from '../calendar/workCalendar';
import { findLeaveRange } from './leaveDays';
import type { LeaveRecord } from './leaveRecord';

/** The part of each day that is spent on sick leave, 0.5 or 1, by day index. */
type SickDays = ReadonlyMap<number, number>;

export function indexSickDays(records: readonly LeaveRecord[]): SickDays {
  const sickDays = new Map<number, number>();
  for (const { type, status, start, end, days } of records) {
    if (type !== 'sick' || status === 'cancelled') continue;
    const endIndex = toDayIndex(end);
    for (let dayIndex = toDayIndex(start); dayIndex <= endIndex; dayIndex++)
      sickDays.set(dayIndex, Math.max(sickDays.get(dayIndex) ?? 0, Math.min(days, 1)));
  }
  return sickDays;
}

function sumSickLeaveCost(calendar: WorkCalendar, sickDays: SickDays, range: DateRange): number {
  const endIndex = toDayIndex(range.end);
  let cost = 0;
  for (let dayIndex = toDayIndex(range.start); dayIndex <= endIndex; dayIndex++) {
    const sickPart = sickDays.get(dayIndex);
    if (sickPart) cost += Math.min(sickPart, calendar.getDay(dayIndex).leaveCost);
  }
  return cost;
}

/** Returns the days of `annualRecord` that sick leave gives back (Law 4857 art. 56). */
export function calculateSickRefund(
  calendar: WorkCalendar,
  sickDays: SickDays,
  annualRecord: LeaveRecord,
): number {
  // Most records meet no sick day, and this test is cheaper than `findLeaveRange`.
  if (sumSickLeaveCost(calendar, sickDays, annualRecord) === 0) return 0;
  const leaveRange = findLeaveRange(calendar, annualRecord);
  if (leaveRange === null) return 0;
  return Math.min(annualRecord.days, sumSickLeaveCost(calendar, sickDays, leaveRange));
}
