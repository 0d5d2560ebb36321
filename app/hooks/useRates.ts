import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useAppState, useAppStore } from '../context/StoreContext';
import type { RateSnapshot } from '../domain/rates/rateSnapshot';
import type { RateSource } from '../services/rates/RateSource';
import type { AppStore } from '../store/appStore';
import { createRateStore, type RateState, type RateStore } from '../store/rateStore';

/** One rate store for each running app, so that every screen sees the same refresh. */
const rateStores = new WeakMap<AppStore, RateStore>();

function getRateStore(appStore: AppStore, rateSource: RateSource): RateStore {
  const rateStore = rateStores.get(appStore) ?? createRateStore(appStore, rateSource);
  rateStores.set(appStore, rateStore);
  return rateStore;
}

export function useRateState<Value>(selector: (state: RateState) => Value): Value {
  return useStore(getRateStore(useAppStore(), useServices().rateSource), selector);
}

export function useRateSnapshot(): RateSnapshot | null {
  return useAppState((state) => state.deviceData.rateSnapshot);
}
