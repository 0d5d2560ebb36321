import { z } from 'zod';
import {
  MAXIMUM_OFFSET_DAYS,
  PAYMENT_KINDS,
  type PaymentReminder,
} from '../../domain/payments/paymentReminder';
import {
  dayOfMonthSchema,
  idSchema,
  isoMonthSchema,
  kurusSchema,
  nameSchema,
} from './valueSchemas';

export const paymentReminderSchema = z.object({
  id: idSchema,
  kind: z.enum(PAYMENT_KINDS),
  label: nameSchema,
  dueDay: dayOfMonthSchema,
  offsetDays: z.int().min(0).max(MAXIMUM_OFFSET_DAYS),
  amountKurus: kurusSchema.nullable(),
  isActive: z.boolean(),
  lastMonth: isoMonthSchema.nullable(),
  paidThroughMonth: isoMonthSchema.nullable(),
}) satisfies z.ZodType<PaymentReminder>;
