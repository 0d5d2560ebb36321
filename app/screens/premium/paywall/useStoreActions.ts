import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useAppState } from '../../../context/StoreContext';
import { type Entitlement, selectEntitlement } from '../../../domain/premium/entitlement';
import type { PurchaseResult } from '../../../services/billing/Billing';

/** Why the latest purchase or restore did not unlock Premium. */
export type StoreOutcome = Exclude<PurchaseResult['status'], 'purchased'> | 'nothingToRestore';

type StoreAction = 'purchase' | 'restore';

export function useStoreActions() {
  const { billing, clock } = useServices();
  const updateDeviceData = useAppState((state) => state.updateDeviceData);
  const [runningAction, setRunningAction] = useState<StoreAction | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  async function runAction(
    action: StoreAction,
    request: () => Promise<Entitlement | StoreOutcome>,
  ) {
    setOutcome(null);
    setRunningAction(action);
    const result = await request().catch(() => 'networkError' as const);
    if (typeof result === 'string') setOutcome(result);
    else await updateDeviceData('entitlement', () => result);
    setRunningAction(null);
  }

  function purchaseProduct(productId: string) {
    return runAction('purchase', async () => {
      const result = await billing.purchase(productId);
      return result.status === 'purchased' ? result.entitlement : result.status;
    });
  }

  function restorePurchases() {
    return runAction(
      'restore',
      async () => selectEntitlement(await billing.restore(), clock.getNow()) ?? 'nothingToRestore',
    );
  }

  return { runningAction, outcome, purchaseProduct, restorePurchases };
}
