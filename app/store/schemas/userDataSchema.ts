import { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import type { UserData } from '../../domain/userData';
import { leaveRecordSchema, leaveTrackingSchema } from './leaveSchemas';
import { optimizerSettingsSchema } from './optimizerSchemas';
import { paymentReminderSchema } from './paymentSchemas';
import { employerPolicySchema, preferencesSchema, profileSchema } from './profileSchemas';
import { salaryEntrySchema, spendWeightsSchema } from './salarySchemas';
import { instantSchema, isoDateSchema } from './valueSchemas';

/** The one schema of the user's data, for storage and for backup files. */
export const userDataSchema = z.object({
  createdAt: instantSchema.nullable(),
  profile: profileSchema,
  preferences: preferencesSchema,
  employerPolicy: employerPolicySchema,
  companyDaysOff: z.array(isoDateSchema).max(LIMITS.markedDateCount),
  blockedDates: z.array(isoDateSchema).max(LIMITS.markedDateCount),
  optimizerSettings: optimizerSettingsSchema,
  leaveTracking: leaveTrackingSchema,
  leaveRecords: z.array(leaveRecordSchema).max(LIMITS.leaveRecordCount),
  salaryEntries: z.array(salaryEntrySchema).max(LIMITS.salaryEntryCount),
  paymentReminders: z.array(paymentReminderSchema).max(LIMITS.paymentReminderCount),
  spendWeights: spendWeightsSchema,
}) satisfies z.ZodType<UserData>;
