import type { Entitlement, PlanKind } from '../../domain/premium/entitlement';

export interface Product {
  productId: string;
  kind: PlanKind;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  /** The free trial that this user is eligible for; `null` when there is none. */
  trialDays: number | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' | 'cancelled' | 'networkError' | 'declined' };

/** The store's own billing. `getProducts`, `restore` and `currentEntitlements` reject when it is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement[]>;
  currentEntitlements(): Promise<Entitlement[]>;
  /** Reports a change outside `purchase`. Returns a function that removes `listener`. */
  addEntitlementListener(listener: (entitlement: Entitlement) => void): () => void;
}
