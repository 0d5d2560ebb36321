import { z } from 'zod';
import type { EmployerPolicy } from '../../domain/calendar/employerPolicy';
import {
  hasWorkingDay,
  MAXIMUM_CYCLE_LENGTH,
  MINIMUM_CYCLE_LENGTH,
  WEEKDAYS,
  WORKLOADS,
} from '../../domain/calendar/workSchedule';
import type { Profile } from '../../domain/profile/profile';
import { LANGUAGE_PREFERENCES, type Preferences, THEME_PREFERENCES } from '../../domain/userData';
import { contractualDaysSchema, dayOfMonthSchema, isoDateSchema, nameSchema } from './valueSchemas';

const workloadSchema = z.enum(WORKLOADS);

const scheduleSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('weekly'),
      weekPattern: z.record(z.enum(WEEKDAYS), workloadSchema),
    }),
    z.object({
      type: z.literal('rotating'),
      anchorDate: isoDateSchema,
      cycle: z.array(workloadSchema).min(MINIMUM_CYCLE_LENGTH).max(MAXIMUM_CYCLE_LENGTH),
    }),
  ])
  .refine(hasWorkingDay);

const paydayRuleSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('day'), day: dayOfMonthSchema }),
  z.object({ type: z.literal('lastWorking') }),
]);

export const profileSchema = z.object({
  fullName: nameSchema.nullable(),
  jobTitle: nameSchema.nullable(),
  employer: nameSchema.nullable(),
  hasAnsweredLetterForm: z.boolean(),
  hireDate: isoDateSchema.nullable(),
  birthDate: isoDateSchema.nullable(),
  schedule: scheduleSchema,
  paydayRule: paydayRuleSchema.nullable(),
}) satisfies z.ZodType<Profile>;

export const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES),
  theme: z.enum(THEME_PREFERENCES),
}) satisfies z.ZodType<Preferences>;

export const employerPolicySchema = z.object({
  countsSaturdayAsLeave: z.boolean(),
  countsEveAsFullDay: z.boolean(),
  worksOnPublicHolidays: z.boolean(),
  contractualLeaveDays: contractualDaysSchema.nullable(),
}) satisfies z.ZodType<EmployerPolicy>;
