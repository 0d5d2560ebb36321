import { z } from 'zod';
import { hasHolidayTable } from '../../domain/calendar/holidays';
import { LIMITS } from '../../domain/limits';
import {
  BUDGET_STEP_DAYS,
  MAXIMUM_BUDGET_DAYS,
  MINIMUM_BUDGET_DAYS,
  type OptimizerSettings,
  PLAN_STRATEGIES,
} from '../../domain/optimizer/optimizerSettings';
import { dateRangeShape, isOrderedRange } from './valueSchemas';

export const optimizerSettingsSchema = z.object({
  budgetDays: z
    .number()
    .min(MINIMUM_BUDGET_DAYS)
    .max(MAXIMUM_BUDGET_DAYS)
    .multipleOf(BUDGET_STEP_DAYS)
    .nullable(),
  year: z.int().refine(hasHolidayTable).nullable(),
  bridgesEves: z.boolean(),
  prefersSchoolBreaks: z.boolean(),
  strategy: z.enum(PLAN_STRATEGIES),
  requiresTenDayLeave: z.boolean(),
  excludedRanges: z
    .array(z.object(dateRangeShape).refine(isOrderedRange))
    .max(LIMITS.excludedRangeCount),
}) satisfies z.ZodType<OptimizerSettings>;
