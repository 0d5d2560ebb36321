import {
  addDays,
  addYears,
  type DateRange,
  fromDayIndex,
  getIstanbulHour,
  type IsoDate,
  toDayIndex,
  toIstanbulDate,
} from '../../utils/isoDate';
import { getNextPayday, type PaydayRule } from '../payday/payday';
import { listDuePayments } from './duePayments';
import { MAXIMUM_OFFSET_DAYS, type PaymentReminder } from './paymentReminder';

/** iOS keeps 64 pending notifications per app and drops the rest. */
export const MAXIMUM_PENDING_COUNT = 60;
const REMINDER_HOUR = 9;
const PAYDAY_SUMMARY_HOUR = 19;
const HOURS_PER_DAY = 24;

export interface PlannedNotification {
  /** `date` and `hour` are Istanbul time. */
  date: IsoDate;
  hour: number;
  /** `null` for a payday summary. */
  payment: { reminder: PaymentReminder; dueDate: IsoDate } | null;
}

interface NotificationPlanInput {
  reminders: readonly PaymentReminder[];
  /** `null` plans no payday summaries. */
  summaryPaydayRule: PaydayRule | null;
  now: Date;
}

/** Hours since 1970-01-01T00:00 in Istanbul: an integer that sorts without a time zone call. */
const toHourIndex = (dayIndex: number, hour: number) => dayIndex * HOURS_PER_DAY + hour;

function listReminderCandidates(reminders: readonly PaymentReminder[], range: DateRange) {
  const dueRange = { start: range.start, end: addDays(range.end, MAXIMUM_OFFSET_DAYS) };
  return listDuePayments(reminders, dueRange).map((payment) => ({
    hourIndex: toHourIndex(payment.dueDayIndex - payment.reminder.offsetDays, REMINDER_HOUR),
    payment,
  }));
}

function listSummaryCandidates(rule: PaydayRule, range: DateRange) {
  const candidates = [];
  let { date } = getNextPayday(rule, range.start);
  while (date <= range.end) {
    candidates.push({
      hourIndex: toHourIndex(toDayIndex(date), PAYDAY_SUMMARY_HOUR),
      payment: null,
    });
    date = getNextPayday(rule, addDays(date, 1)).date;
  }
  return candidates;
}

/** Returns the notifications that should be pending: the earliest 60 of the 12 months after `now`. */
export function planNotifications({
  reminders,
  summaryPaydayRule,
  now,
}: NotificationPlanInput): PlannedNotification[] {
  const today = toIstanbulDate(now);
  const currentHour = getIstanbulHour(now);
  const range = { start: today, end: addYears(today, 1) };
  const currentHourIndex = toHourIndex(toDayIndex(range.start), currentHour);
  const lastHourIndex = toHourIndex(toDayIndex(range.end), currentHour);

  return [
    ...listReminderCandidates(reminders, range),
    ...(summaryPaydayRule ? listSummaryCandidates(summaryPaydayRule, range) : []),
  ]
    .filter(({ hourIndex }) => hourIndex > currentHourIndex && hourIndex <= lastHourIndex)
    .sort((first, second) => first.hourIndex - second.hourIndex)
    .slice(0, MAXIMUM_PENDING_COUNT)
    .map(({ hourIndex, payment }) => ({
      date: fromDayIndex(Math.floor(hourIndex / HOURS_PER_DAY)),
      hour: hourIndex % HOURS_PER_DAY,
      payment: payment && {
        reminder: payment.reminder,
        dueDate: fromDayIndex(payment.dueDayIndex),
      },
    }));
}

/** Returns `null` when `reminder` is paused or has no notification left. */
export function getNextNotification(
  reminder: PaymentReminder,
  now: Date,
): PlannedNotification | null {
  return planNotifications({ reminders: [reminder], summaryPaydayRule: null, now })[0] ?? null;
}
