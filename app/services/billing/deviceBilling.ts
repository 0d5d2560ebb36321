import { requireOptionalNativeModule } from 'expo';
import { type Entitlement, selectEntitlement } from '../../domain/premium/entitlement';
import { PRODUCT_IDS } from '../../domain/premium/products';
import { deviceClock } from '../clock/deviceClock';
import type { Billing, PurchaseResult } from './Billing';
import { selectOffer, toEntitlement, toProduct, toPurchaseStatus } from './billingMapping';
import type { NativeBilling, NativePurchase } from './NativeBilling';

const MODULE_NAME = 'StoreBilling';

function findNativeBilling(): NativeBilling | null {
  return requireOptionalNativeModule<NativeBilling>(MODULE_NAME);
}

/** Throws in a build without the module, which callers treat as an unreachable store. */
function requireNativeBilling(): NativeBilling {
  const nativeBilling = findNativeBilling();
  if (!nativeBilling) throw new Error(`Native module "${MODULE_NAME}" is not in this build.`);
  return nativeBilling;
}

/** Acknowledges the paid `purchases` and returns their entitlements. */
function acceptPurchases(purchases: NativePurchase[]): Entitlement[] {
  return purchases.flatMap((purchase) => {
    const entitlement = toEntitlement(purchase, deviceClock.getNow());
    if (!entitlement) return [];
    // After a failure the purchase is listed as unacknowledged again, so the next query retries.
    if (purchase.unacknowledgedToken)
      requireNativeBilling()
        .acknowledgePurchase?.(purchase.unacknowledgedToken)
        .catch(() => undefined);
    return [entitlement];
  });
}

async function getCurrentEntitlements(): Promise<Entitlement[]> {
  return acceptPurchases(await requireNativeBilling().getPurchases());
}

async function purchaseProduct(productId: string): Promise<PurchaseResult> {
  const nativeBilling = requireNativeBilling();
  const isSubscription = productId !== PRODUCT_IDS.lifetime;
  const [product] = await nativeBilling.getProducts([productId], isSubscription);
  if (!product) return { status: 'declined' };

  const offerToken = selectOffer(product)?.token ?? null;
  const result = await nativeBilling.purchase(productId, isSubscription, offerToken);
  const status = toPurchaseStatus(result.resultCode);
  if (status !== 'purchased') return { status };

  // Google Play's `ITEM_ALREADY_OWNED` comes without the purchase.
  const purchases =
    result.purchases.length > 0 ? result.purchases : await nativeBilling.getPurchases();
  const entitlement = selectEntitlement(acceptPurchases(purchases), deviceClock.getNow());
  if (entitlement) return { status, entitlement };
  return { status: purchases.some(({ isPending }) => isPending) ? 'pending' : 'declined' };
}

export const deviceBilling: Billing = {
  async getProducts() {
    const nativeBilling = requireNativeBilling();
    // Google Play takes one product type per query.
    const productLists = await Promise.all([
      nativeBilling.getProducts([PRODUCT_IDS.monthly, PRODUCT_IDS.yearly], true),
      nativeBilling.getProducts([PRODUCT_IDS.lifetime], false),
    ]);
    return productLists.flat().flatMap((product) => toProduct(product) ?? []);
  },

  purchase: (productId) => purchaseProduct(productId).catch(() => ({ status: 'networkError' })),

  async restore() {
    await requireNativeBilling().syncPurchases?.();
    return getCurrentEntitlements();
  },

  currentEntitlements: getCurrentEntitlements,

  addEntitlementListener(listener) {
    const subscription = findNativeBilling()?.addListener('onPurchasesChanged', listener);
    return () => subscription?.remove();
  },
};
