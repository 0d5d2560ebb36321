import type { Entitlement } from '../../domain/premium/entitlement';
import type { Product } from '../../domain/premium/products';

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' | 'cancelled' | 'networkError' | 'declined' };

/** The store's own billing. `getProducts`, `restore` and `currentEntitlements` reject when it is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Like `currentEntitlements`, but the store may first ask the user to sign in. */
  restore(): Promise<Entitlement[]>;
  currentEntitlements(): Promise<Entitlement[]>;
  /**
   * Reports that `currentEntitlements` changed outside `purchase`: an approval, a renewal or a
   * refund. Returns a function that removes `listener`.
   */
  addEntitlementListener(listener: () => void): () => void;
}
