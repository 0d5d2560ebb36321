import type { PlanKind } from './entitlement';

/** The same identifiers are registered in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<PlanKind, string> = {
  monthly: 'app.arife.premium.monthly',
  yearly: 'app.arife.premium.yearly',
  lifetime: 'app.arife.premium.lifetime',
};

export interface Product {
  productId: string;
  kind: PlanKind;
  /** In the main unit of the store's currency. It serves only to compare plans. */
  price: number;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  /** The free trial that this user is eligible for; `null` when there is none. */
  trialDays: number | null;
}

/** Returns the yearly plan's saving over 12 monthly payments, rounded down; `null` without one. */
export function calculateYearlySavingPercent(products: readonly Product[]): number | null {
  const monthly = products.find(({ kind }) => kind === 'monthly');
  const yearly = products.find(({ kind }) => kind === 'yearly');
  if (!monthly || !yearly) return null;
  const percent = Math.floor(100 - (100 * yearly.price) / (12 * monthly.price));
  return percent > 0 ? percent : null;
}
