export const PLAN_KINDS = ['monthly', 'yearly', 'lifetime'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

export const ENTITLEMENT_STATES = ['trial', 'active', 'expired'] as const;

/** A Premium purchase. */
export interface Entitlement {
  productId: string;
  kind: PlanKind;
  state: (typeof ENTITLEMENT_STATES)[number];
  /** An ISO 8601 instant; `null` for a lifetime purchase. */
  expiresAt: string | null;
}
