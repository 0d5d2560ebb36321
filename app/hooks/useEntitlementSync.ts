import { useEffect, useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppState, useAppStore } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import {
  type Entitlement,
  getExpiryTime,
  reconcileEntitlement,
} from '../domain/premium/entitlement';
import type { Billing } from '../services/billing/Billing';
import type { Clock } from '../services/clock/Clock';
import type { AppStore } from '../store/appStore';
import { createTaskQueue } from '../utils/taskQueue';
import { useForegroundEffect } from './useForegroundEffect';

/** A longer delay can overflow `setTimeout`. The timer is reconsidered on every new day. */
const MAXIMUM_TIMER_DELAY_MS = 24 * 60 * 60 * 1000;

function createEntitlementRefresh(store: AppStore, billing: Billing, clock: Clock) {
  const enqueue = createTaskQueue();
  const getStored = () => store.getState().deviceData.entitlement;

  /** Writes nothing when a purchase replaced `stored` while `current` was being fetched. */
  async function saveReconciled(stored: Entitlement | null, current: readonly Entitlement[]) {
    const reconciled = reconcileEntitlement(stored, current, clock.getNow());
    if (JSON.stringify(reconciled) === JSON.stringify(stored)) return;
    await store
      .getState()
      .updateDeviceData('entitlement', (latest) => (latest === stored ? reconciled : latest));
  }

  async function queryBilling() {
    const stored = getStored();
    const current = await billing.currentEntitlements().catch(() => null);
    if (current) await saveReconciled(stored, current);
  }

  return async function refreshEntitlement() {
    const stored = getStored();
    // Expiry by date does not wait for the store, which may be slow or unreachable.
    if (stored) await saveReconciled(stored, [stored]);
    await enqueue(queryBilling);
  };
}

/** Updates the stored entitlement on start, on foreground, on a store event and at its expiry. */
export function useEntitlementSync(): void {
  const { billing, clock } = useServices();
  const store = useAppStore();
  const today = useToday();
  const entitlement = useAppState(({ deviceData }) => deviceData.entitlement);
  const refreshEntitlement = useMemo(
    () => createEntitlementRefresh(store, billing, clock),
    [store, billing, clock],
  );

  useForegroundEffect(refreshEntitlement);
  useEffect(
    () => billing.addEntitlementListener(refreshEntitlement),
    [billing, refreshEntitlement],
  );

  useEffect(() => {
    if (entitlement === null || entitlement.state === 'expired') return;
    const delayMs = getExpiryTime(entitlement) - clock.getNow().getTime();
    if (delayMs > MAXIMUM_TIMER_DELAY_MS) return;
    const timer = setTimeout(refreshEntitlement, Math.max(delayMs, 0));
    return () => clearTimeout(timer);
  }, [entitlement, today, clock, refreshEntitlement]);
}
