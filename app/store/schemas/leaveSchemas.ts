import { z } from 'zod';
import {
  EXCUSE_REASONS,
  LEAVE_STATUSES,
  LEAVE_TYPES,
  type LeaveRecord,
  MAXIMUM_SPAN_DAYS,
} from '../../domain/leave/leaveRecord';
import type { LeaveTracking } from '../../domain/leave/leaveTracking';
import type { SavedCalendarEvent } from '../../domain/leave/savedCalendarEvent';
import { LIMITS } from '../../domain/limits';
import { countCalendarDays } from '../../utils/isoDate';
import {
  contractualDaysSchema,
  dateRangeShape,
  idSchema,
  instantSchema,
  isoDateSchema,
  isOrderedRange,
} from './valueSchemas';

/** One for each year that `isoDateSchema` accepts. */
const MAXIMUM_EARLIER_CONTRACT_COUNT = 201;

export const leaveRecordSchema = z
  .object({
    id: idSchema,
    type: z.enum(LEAVE_TYPES),
    ...dateRangeShape,
    hours: z.number().positive().nullable(),
    excuseReason: z.enum(EXCUSE_REASONS).nullable(),
    days: z.number().positive().max(MAXIMUM_SPAN_DAYS),
    status: z.enum(LEAVE_STATUSES),
    note: z.string().max(LIMITS.noteLength).nullable(),
    createdAt: instantSchema,
  })
  .refine(isOrderedRange, { path: ['end'] })
  .refine((record) => countCalendarDays(record) <= MAXIMUM_SPAN_DAYS, {
    path: ['end'],
  }) satisfies z.ZodType<LeaveRecord>;

export const leaveTrackingSchema = z.object({
  enteredOn: isoDateSchema.nullable(),
  correctionDays: z.number(),
  correctedOn: isoDateSchema.nullable(),
  earlierContracts: z
    .array(z.object({ endDate: isoDateSchema, days: contractualDaysSchema.nullable() }))
    .max(MAXIMUM_EARLIER_CONTRACT_COUNT),
}) satisfies z.ZodType<LeaveTracking>;

export const savedCalendarEventSchema = z.object({
  ...dateRangeShape,
  eventId: z.string(),
  recordId: idSchema.optional(),
}) satisfies z.ZodType<SavedCalendarEvent>;
