import type { WorkCalendar } from '../domain/calendar/workCalendar';
import { findReturnDate } from '../domain/leave/adjacentLeave';
import { isExcessCoveredByAccrual, type LeaveBalance } from '../domain/leave/leaveBalance';
import type { LeaveRecord } from '../domain/leave/leaveRecord';
import { type EventLeave, getEventRange, isRunOfDaysOff } from '../domain/leave/savedCalendarEvent';
import { type IsoDate } from '../utils/isoDate';
import type { Localizer } from './localizer';

/** `3 saat` for hourly leave, otherwise `1,5 gün`. */
export function formatLeaveLength(
  { t }: Localizer,
  { days, hours }: Pick<LeaveRecord, 'days' | 'hours'>,
): string {
  return hours === null
    ? t('common.dayCount', { count: days })
    : t('leave.hourCount', { count: hours });
}

export function formatOverlap({ t, formatDateRange }: Localizer, otherRecord: LeaveRecord): string {
  const key = otherRecord.type === 'unpaid' ? 'leave.unpaidOverlap' : 'leave.overlap';
  return t(key, { dates: formatDateRange(otherRecord) });
}

/** Returns `null` unless `balance` is negative. Names the next accrual when that covers the excess. */
export function formatOverdraftWarning(
  { t, formatDate }: Localizer,
  balance: LeaveBalance,
  leaveStart: IsoDate,
): string | null {
  if (balance.remainingDays >= 0) return null;
  const warning = t('leave.overdraft', { count: -balance.remainingDays });
  if (!isExcessCoveredByAccrual(balance)) return warning;
  const { date, days } = balance.nextAccrual;
  const key = date <= leaveStart ? 'leave.accrualBeforeLeave' : 'leave.accrualCoversExcess';
  return `${warning} ${t(key, { date: formatDate(date), count: days })}`;
}

/** Returns the calendar event of `leave`. It omits the user's note, because calendars are often shared. */
export function describeLeaveEvent(
  localizer: Localizer,
  calendar: WorkCalendar,
  records: readonly LeaveRecord[],
  leave: EventLeave,
) {
  const { t, formatDate, formatDateRange } = localizer;
  const range = getEventRange(calendar, leave);
  const lines = [
    t('calendarEvents.leaveLine', {
      dates: formatDateRange(leave),
      length: formatLeaveLength(localizer, leave),
    }),
  ];
  if (isRunOfDaysOff(calendar, leave)) {
    const date = formatDate(findReturnDate(calendar, records, range.end), { showsWeekday: true });
    lines.push(t('calendarEvents.returnLine', { date }));
  }
  return { ...range, title: t(`leave.types.${leave.type}`), notes: lines.join('\n') };
}
