import { z } from 'zod';
import type { UserData } from '../../domain/userData';
import { hasBoundedCorrection, hasConsistentHours, isCompleteBasket } from './consistencyRules';
import { leaveRecordSchema, leaveTrackingSchema } from './leaveSchemas';
import { optimizerSettingsSchema } from './optimizerSchemas';
import { paymentReminderSchema } from './paymentSchemas';
import { employerPolicySchema, preferencesSchema, profileSchema } from './profileSchemas';
import { salaryEntrySchema, spendWeightsSchema } from './salarySchemas';
import { instantSchema, isoDateSchema } from './valueSchemas';

/** The one schema of the user's data. `parseUserData` adds the list limits and unique identifiers. */
export const userDataSchema = z.object({
  createdAt: instantSchema.nullable(),
  profile: profileSchema,
  preferences: preferencesSchema,
  employerPolicy: employerPolicySchema,
  companyDaysOff: z.array(isoDateSchema),
  blockedDates: z.array(isoDateSchema),
  optimizerSettings: optimizerSettingsSchema,
  leaveTracking: leaveTrackingSchema.refine(hasBoundedCorrection, { path: ['correctionDays'] }),
  leaveRecords: z.array(leaveRecordSchema.refine(hasConsistentHours, { path: ['hours'] })),
  salaryEntries: z.array(salaryEntrySchema),
  paymentReminders: z.array(paymentReminderSchema),
  spendWeights: spendWeightsSchema.refine(isCompleteBasket),
}) satisfies z.ZodType<UserData>;
