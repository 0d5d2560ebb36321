// The contract of the local Expo module in `modules/store-billing`.

export interface NativePricingPhase {
  price: number;
  displayPrice: string;
  /** An ISO 8601 duration, such as `P2W`. */
  period?: string | null;
}

export interface NativeOffer {
  /** Selects a subscription offer on Google Play. */
  token?: string;
  /** In order of payment; the last phase is the regular price. */
  phases: NativePricingPhase[];
}

export interface NativeProduct {
  productId: string;
  /** The offers that the user is eligible for. */
  offers: NativeOffer[];
}

export interface NativePurchase {
  productId: string;
  /** App Store only. */
  isIntroductory?: boolean;
  /** App Store only. */
  expiresAtMs?: number;
  /** App Store only: a renewal failed, and access continues while the store retries it. */
  gracePeriodExpiresAtMs?: number;
  /** Google Play only: the payment has not completed. */
  isPending?: boolean;
  /** Google Play only: the store refunds the purchase unless this token is acknowledged. */
  unacknowledgedToken?: string | null;
}

export interface NativePurchaseResult {
  /** A name from `StoreBillingModule.swift`, or a Google Play `BillingResponseCode`. */
  resultCode: string | number;
  purchases: NativePurchase[];
}

export interface NativeBilling {
  getProducts(productIds: string[], isSubscription: boolean): Promise<NativeProduct[]>;
  purchase(
    productId: string,
    isSubscription: boolean,
    offerToken: string | null,
  ): Promise<NativePurchaseResult>;
  /** The purchases that the store account holds now. */
  getPurchases(): Promise<NativePurchase[]>;
  /** App Store only: asks the user to sign in, then downloads the account's transactions. */
  syncPurchases?(): Promise<void>;
  /** Google Play only. The Swift module finishes its transactions itself. */
  acknowledgePurchase?(purchaseToken: string): Promise<void>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}
