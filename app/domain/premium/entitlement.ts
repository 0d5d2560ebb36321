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
  /** The store gave no expiry date, so `expiresAt` is only the deadline for its next confirmation. */
  isExpiryEstimated?: boolean;
}

/** Returns the expiry in epoch milliseconds; `Infinity` for a lifetime purchase. */
export function getExpiryTime({ expiresAt }: Entitlement): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

export function isEntitlementValid(entitlement: Entitlement | null, now: Date): boolean {
  return (
    entitlement !== null &&
    entitlement.state !== 'expired' &&
    now.getTime() < getExpiryTime(entitlement)
  );
}

/** Returns the valid entitlement that lasts longest, or `null` when none is valid. */
export function selectEntitlement(
  entitlements: readonly Entitlement[],
  now: Date,
): Entitlement | null {
  return entitlements
    .filter((entitlement) => isEntitlementValid(entitlement, now))
    .reduce<Entitlement | null>(
      (longest, entitlement) =>
        longest && getExpiryTime(longest) >= getExpiryTime(entitlement) ? longest : entitlement,
      null,
    );
}

/** Returns what to store, given the `current` entitlements: `stored` expires when none is valid. */
export function reconcileEntitlement(
  stored: Entitlement | null,
  current: readonly Entitlement[],
  now: Date,
): Entitlement | null {
  return selectEntitlement(current, now) ?? (stored && { ...stored, state: 'expired' });
}
