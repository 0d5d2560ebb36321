import type { IsoMonth } from '../../utils/isoDate';

export const PAYMENT_KINDS = ['card', 'loan', 'rent', 'bill'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const DEFAULT_OFFSET_DAYS = 2;
export const MAXIMUM_OFFSET_DAYS = 14;

export interface PaymentReminder {
  id: string;
  kind: PaymentKind;
  label: string;
  /** 1 to 31; a shorter month uses its last day. */
  dueDay: number;
  /** How many days before the due date the notification fires. */
  offsetDays: number;
  amountKurus: number | null;
  isActive: boolean;
  /** The month of a loan's last instalment. */
  lastMonth: IsoMonth | null;
  /** The latest month whose payment the user marked as paid. */
  paidThroughMonth: IsoMonth | null;
}

/** Returns an active card reminder with the default offset. */
export function createCardReminder(
  fields: Pick<PaymentReminder, 'id' | 'label' | 'dueDay'>,
): PaymentReminder {
  return {
    ...fields,
    kind: 'card',
    offsetDays: DEFAULT_OFFSET_DAYS,
    amountKurus: null,
    isActive: true,
    lastMonth: null,
    paidThroughMonth: null,
  };
}
