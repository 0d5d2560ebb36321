import { addDays } from 'date-fns/addDays';
import { type Entitlement, PLAN_KINDS, type PlanKind } from '../../domain/premium/entitlement';
import { type Product, PRODUCT_IDS } from '../../domain/premium/products';
import type { PurchaseResult } from './Billing';
import type { NativeOffer, NativeProduct, NativePurchase } from './NativeBilling';

/**
 * Google Play lists a subscription only while it is active, and gives no expiry date. Each listing
 * keeps it valid for this long, which bounds access while the store is unreachable.
 */
const CONFIRMATION_VALIDITY_DAYS = 7;

const DAYS_PER_PERIOD_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

const STATUS_BY_RESULT_CODE: Record<string | number, PurchaseResult['status']> = {
  success: 'purchased',
  pending: 'pending',
  userCancelled: 'cancelled',
  networkError: 'networkError',
  [-1]: 'networkError', // SERVICE_DISCONNECTED
  0: 'purchased', // OK
  1: 'cancelled', // USER_CANCELED
  2: 'networkError', // SERVICE_UNAVAILABLE
  7: 'purchased', // ITEM_ALREADY_OWNED
  12: 'networkError', // NETWORK_ERROR
};

/** Every other refusal, such as Google Play's `BILLING_UNAVAILABLE`, counts as declined. */
export function toPurchaseStatus(resultCode: string | number): PurchaseResult['status'] {
  return STATUS_BY_RESULT_CODE[resultCode] ?? 'declined';
}

function findPlanKind(productId: string): PlanKind | undefined {
  return PLAN_KINDS.find((kind) => PRODUCT_IDS[kind] === productId);
}

function getTrialDays({ phases: [firstPhase] }: NativeOffer): number | null {
  if (firstPhase?.price !== 0) return null;
  const parts = firstPhase.period?.match(/\d+[DWMY]/g) ?? [];
  const dayCount = parts.reduce(
    (sum, part) => sum + parseInt(part, 10) * (DAYS_PER_PERIOD_UNIT[part.slice(-1)] ?? 0),
    0,
  );
  return dayCount > 0 ? dayCount : null;
}

/** Prefers a free trial, then the regular price: the two offers whose terms the paywall states. */
export function selectOffer({ offers }: NativeProduct): NativeOffer | undefined {
  return (
    offers.find((offer) => getTrialDays(offer) !== null) ??
    offers.find(({ phases }) => phases.length === 1) ??
    offers[0]
  );
}

/** Returns `null` for a product that is not a Premium plan or has no price. */
export function toProduct(nativeProduct: NativeProduct): Product | null {
  const kind = findPlanKind(nativeProduct.productId);
  const offer = selectOffer(nativeProduct);
  const regularPhase = offer?.phases.at(-1);
  if (!kind || !offer || !regularPhase) return null;
  return {
    productId: nativeProduct.productId,
    kind,
    price: regularPhase.price,
    displayPrice: regularPhase.displayPrice,
    trialDays: getTrialDays(offer),
  };
}

/** Returns `null` for a purchase that is unpaid or not a Premium plan. */
export function toEntitlement(purchase: NativePurchase, now: Date): Entitlement | null {
  const { productId } = purchase;
  const kind = findPlanKind(productId);
  if (!kind || purchase.isPending) return null;
  if (kind === 'lifetime') return { productId, kind, state: 'active', expiresAt: null };

  const expiresAtMs = purchase.gracePeriodExpiresAtMs ?? purchase.expiresAtMs;
  if (expiresAtMs === undefined) {
    const expiresAt = addDays(now, CONFIRMATION_VALIDITY_DAYS).toISOString();
    return { productId, kind, state: 'active', expiresAt, isExpiryEstimated: true };
  }
  const validState = purchase.isIntroductory ? 'trial' : 'active';
  return {
    productId,
    kind,
    state: expiresAtMs > now.getTime() ? validState : 'expired',
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}
