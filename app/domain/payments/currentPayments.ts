import {
  getDateInMonth,
  type IsoDate,
  type IsoMonth,
  shiftMonth,
  toIsoMonth,
} from '../../utils/isoDate';
import { isAfterLastMonth, isMonthPaid } from './duePayments';
import type { PaymentReminder } from './paymentReminder';

export type PaymentStatus = 'unpaid' | 'paid' | 'paused' | 'ended';

/** A reminder's first payment on or after today. */
export interface CurrentPayment {
  reminder: PaymentReminder;
  status: PaymentStatus;
  /** For an ended loan, the date of its last instalment. */
  dueDate: IsoDate;
}

const STATUS_ORDER: PaymentStatus[] = ['unpaid', 'paid', 'paused', 'ended'];

function getPaymentStatus(reminder: PaymentReminder, month: IsoMonth): PaymentStatus {
  if (isAfterLastMonth(reminder, month)) return 'ended';
  if (!reminder.isActive) return 'paused';
  return isMonthPaid(reminder, month) ? 'paid' : 'unpaid';
}

export function getCurrentPayment(reminder: PaymentReminder, today: IsoDate): CurrentPayment {
  const thisMonth = toIsoMonth(today);
  const month =
    getDateInMonth(thisMonth, reminder.dueDay) >= today ? thisMonth : shiftMonth(thisMonth, 1);
  const status = getPaymentStatus(reminder, month);
  const dueMonth = status === 'ended' ? (reminder.lastMonth ?? month) : month;
  return { reminder, status, dueDate: getDateInMonth(dueMonth, reminder.dueDay) };
}

/** Sorts by status (unpaid, paid, paused, ended), then by due date. */
export function listCurrentPayments(
  reminders: readonly PaymentReminder[],
  today: IsoDate,
): CurrentPayment[] {
  return reminders
    .map((reminder) => getCurrentPayment(reminder, today))
    .sort(
      (first, second) =>
        STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
        Number(first.dueDate > second.dueDate) - Number(first.dueDate < second.dueDate),
    );
}

/** Returns the `paidThroughMonth` that marks `payment` as paid or as unpaid. */
export function getPaidThroughMonth(payment: CurrentPayment, isPaid: boolean): IsoMonth {
  return shiftMonth(toIsoMonth(payment.dueDate), isPaid ? 0 : -1);
}
