import { addYears, type IsoDate } from '../../utils/isoDate';
import type { WorkCalendar } from '../calendar/workCalendar';
import { type LeaveBalance, roundDays } from '../leave/leaveBalance';
import { calculateLeaveDays } from '../leave/leaveDays';
import { isActiveAnnualLeave, type LeaveRecord } from '../leave/leaveRecord';
import { sumField } from '../sums';

/** Drops the records that start after `lastDate`, and shortens the annual leave that spans it. */
export function truncateLeaveRecords(
  records: readonly LeaveRecord[],
  calendar: WorkCalendar,
  lastDate: IsoDate,
): LeaveRecord[] {
  return records
    .filter(({ start }) => start <= lastDate)
    .map((record) => {
      if (record.end <= lastDate || !isActiveAnnualLeave(record)) return record;
      const days = Math.min(record.days, calculateLeaveDays(calendar, record.start, lastDate));
      return { ...record, end: lastDate, days };
    });
}

/**
 * Returns the leave that is credited and not taken by `terminationDate`. `balance` is today's, from
 * records truncated at that date. Returns `null` outside the leave years that `balance` covers.
 */
export function findUnusedLeaveDays(
  { remainingDays, nextAccrual, leaveYears, trackingStart }: LeaveBalance,
  terminationDate: IsoDate,
): number | null {
  if (terminationDate < trackingStart || terminationDate >= addYears(nextAccrual.date, 1))
    return null;
  const gainedDays = nextAccrual.date <= terminationDate ? nextAccrual.days : 0;
  const laterAccruals = leaveYears
    .map(({ accrual }) => accrual)
    .filter(({ date }) => date > terminationDate);
  return Math.max(0, roundDays(remainingDays + gainedDays - sumField(laterAccruals, 'days')));
}
