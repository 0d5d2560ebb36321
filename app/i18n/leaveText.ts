import type { WorkCalendar } from '../domain/calendar/workCalendar';
import type { LeaveBalance } from '../domain/leave/leaveBalance';
import type { LeaveRecord } from '../domain/leave/leaveRecord';
import { type EventLeave, getEventRange, isRunOfDaysOff } from '../domain/leave/savedCalendarEvent';
import { addDays, type IsoDate } from '../utils/isoDate';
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

/** Returns `null` unless `balance` is negative. Names an accrual that arrives by `leaveStart`. */
export function formatOverdraftWarning(
  { t, formatDate }: Localizer,
  { remainingDays, nextAccrual }: LeaveBalance,
  leaveStart: IsoDate,
): string | null {
  if (remainingDays >= 0) return null;
  const warning = t('leave.overdraft', { count: -remainingDays });
  if (nextAccrual.date > leaveStart) return warning;
  const accrualValues = { date: formatDate(nextAccrual.date), count: nextAccrual.days };
  return `${warning} ${t('leave.accrualBeforeLeave', accrualValues)}`;
}

/** Returns the calendar event of `leave`. It omits the user's note, because calendars are often shared. */
export function describeLeaveEvent(
  localizer: Localizer,
  calendar: WorkCalendar,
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
    const date = formatDate(addDays(range.end, 1), { showsWeekday: true });
    lines.push(t('calendarEvents.returnLine', { date }));
  }
  return { ...range, title: t(`leave.types.${leave.type}`), notes: lines.join('\n') };
}
