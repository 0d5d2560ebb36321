import { z } from 'zod';
import { SPENDING_CATEGORIES, type SpendWeight } from '../../domain/inflation/spendWeight';
import type { RateSnapshot } from '../../domain/rates/rateSnapshot';
import type { SalaryEntry } from '../../domain/salary/salaryEntry';
import { idSchema, instantSchema, isoDateSchema, kurusSchema } from './valueSchemas';

export const salaryEntrySchema = z.object({
  id: idSchema,
  effectiveDate: isoDateSchema,
  netKurus: kurusSchema,
  grossKurus: kurusSchema.nullable(),
}) satisfies z.ZodType<SalaryEntry>;

export const spendWeightsSchema = z
  .array(z.object({ category: z.enum(SPENDING_CATEGORIES), share: z.number().min(0).max(1) }))
  .max(SPENDING_CATEGORIES.length) satisfies z.ZodType<SpendWeight[]>;

export const rateSnapshotSchema = z.object({
  date: isoDateSchema,
  usdTry: z.number().positive(),
  eurTry: z.number().positive(),
  goldGramTry: z.number().positive().nullable(),
  goldDate: isoDateSchema.nullable(),
  fetchedAt: instantSchema,
}) satisfies z.ZodType<RateSnapshot>;
