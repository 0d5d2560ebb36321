import { z } from 'zod';
import { LAST_DAY_OF_MONTH } from '../../domain/payday/payday';
import {
  MAXIMUM_OFFSET_DAYS,
  PAYMENT_KINDS,
  type PaymentReminder,
} from '../../domain/payments/paymentReminder';
import {
  allowBlank,
  createAmountSchema,
  createNumberSchema,
  createTextSchema,
} from '../../i18n/fieldSchemas';
import type { Localizer } from '../../i18n/localizer';

export function createDayOfMonthSchema(localizer: Localizer) {
  return createNumberSchema(localizer, { minimum: 1, maximum: LAST_DAY_OF_MONTH, isInteger: true });
}

/** The fields that decide when a notification fires. */
export function createTimingSchema(localizer: Localizer) {
  return z.object({
    kind: z.enum(PAYMENT_KINDS),
    dueDay: createDayOfMonthSchema(localizer),
    offsetDays: createNumberSchema(localizer, {
      minimum: 0,
      maximum: MAXIMUM_OFFSET_DAYS,
      isInteger: true,
    }),
    lastMonth: z.string().nullable(),
  });
}

export function createReminderFormSchema(localizer: Localizer) {
  return createTimingSchema(localizer).extend({
    label: createTextSchema(localizer),
    amountKurus: allowBlank(createAmountSchema(localizer)),
  });
}

export type ReminderFormInput = z.input<ReturnType<typeof createReminderFormSchema>>;
export type ReminderFormOutput = z.output<ReturnType<typeof createReminderFormSchema>>;

/** Only a loan keeps its `lastMonth`. */
export function applyFormValues(
  reminder: PaymentReminder,
  values: Partial<ReminderFormOutput>,
): PaymentReminder {
  const updated = { ...reminder, ...values };
  return updated.kind === 'loan' ? updated : { ...updated, lastMonth: null };
}
