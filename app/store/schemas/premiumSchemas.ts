import { z } from 'zod';
import { type Entitlement, ENTITLEMENT_STATES, PLAN_KINDS } from '../../domain/premium/entitlement';
import { instantSchema } from './valueSchemas';

export const entitlementSchema = z.object({
  productId: z.string(),
  kind: z.enum(PLAN_KINDS),
  state: z.enum(ENTITLEMENT_STATES),
  expiresAt: instantSchema.nullable(),
  isExpiryEstimated: z.boolean().optional(),
}) satisfies z.ZodType<Entitlement>;
