import {
  addDays,
  type DateRange,
  getDaysInMonth,
  getMonth,
  getYear,
  type IsoDate,
  type IsoMonth,
  shiftMonth,
  toDayIndex,
  toIsoMonth,
} from '../../utils/isoDate';
import { getNextPayday, type PaydayRule } from '../payday/payday';
import { sumValues } from '../sums';
import type { PaymentReminder } from './paymentReminder';

/** One month's payment of `reminder`. */
export interface DuePayment {
  reminder: PaymentReminder;
  dueDayIndex: number;
}

export interface DueTotal {
  /** The first date after the period: the next payday, or 30 days from today without a rule. */
  cutoffDate: IsoDate;
  totalKurus: number;
  paymentCount: number;
  /** How many of the payments have no amount, and so are missing from `totalKurus`. */
  unknownAmountCount: number;
}

export const DEFAULT_PERIOD_DAYS = 30;

export function isMonthPaid({ paidThroughMonth }: PaymentReminder, month: IsoMonth): boolean {
  return paidThroughMonth !== null && month <= paidThroughMonth;
}

export function isAfterLastMonth({ lastMonth }: PaymentReminder, month: IsoMonth): boolean {
  return lastMonth !== null && month > lastMonth;
}

/** Lists the unpaid payments of the active `reminders` that fall due in `range`, month by month. */
export function listDuePayments(
  reminders: readonly PaymentReminder[],
  range: DateRange,
): DuePayment[] {
  const startIndex = toDayIndex(range.start);
  const endIndex = toDayIndex(range.end);
  const endMonth = toIsoMonth(range.end);
  const payments: DuePayment[] = [];

  for (let month = toIsoMonth(range.start); month <= endMonth; month = shiftMonth(month, 1)) {
    const firstDayIndex = toDayIndex(`${month}-01`);
    const dayCount = getDaysInMonth(getYear(month), getMonth(month));
    for (const reminder of reminders) {
      if (!reminder.isActive || isMonthPaid(reminder, month) || isAfterLastMonth(reminder, month))
        continue;
      const dueDayIndex = firstDayIndex + Math.min(reminder.dueDay, dayCount) - 1;
      if (dueDayIndex >= startIndex && dueDayIndex <= endIndex)
        payments.push({ reminder, dueDayIndex });
    }
  }
  return payments;
}

/** Sums what is due from `today` until the day before the next payday. On a payday a new period starts. */
export function calculateDueTotal(
  reminders: readonly PaymentReminder[],
  paydayRule: PaydayRule | null,
  today: IsoDate,
): DueTotal {
  const cutoffDate = paydayRule
    ? getNextPayday(paydayRule, addDays(today, 1)).date
    : addDays(today, DEFAULT_PERIOD_DAYS);
  const amounts = listDuePayments(reminders, { start: today, end: addDays(cutoffDate, -1) }).map(
    ({ reminder }) => reminder.amountKurus,
  );
  return {
    cutoffDate,
    totalKurus: sumValues(amounts.map((amountKurus) => amountKurus ?? 0)),
    paymentCount: amounts.length,
    unknownAmountCount: amounts.filter((amountKurus) => amountKurus === null).length,
  };
}
