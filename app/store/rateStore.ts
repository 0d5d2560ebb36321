import { createStore, type StoreApi } from 'zustand/vanilla';
import { mergeSnapshots } from '../domain/rates/rateSnapshot';
import type { RateSource } from '../services/rates/RateSource';
import type { AppStore } from './appStore';

export interface RateState {
  /** The outcome of the latest refresh. The snapshot itself is in the app store's `deviceData`. */
  status: 'idle' | 'loading' | 'failed';
  /** Resolves to `false`, with the stored snapshot kept, on failure. Concurrent calls share one fetch. */
  refreshRates(): Promise<boolean>;
}

export type RateStore = StoreApi<RateState>;

export function createRateStore(appStore: AppStore, rateSource: RateSource): RateStore {
  let pendingRefresh: Promise<boolean> | null = null;

  return createStore<RateState>((set) => {
    async function fetchAndStoreRates(): Promise<boolean> {
      set({ status: 'loading' });
      const fetched = await rateSource.fetchRates().catch(() => null);
      if (fetched) {
        await appStore
          .getState()
          .updateDeviceData('rateSnapshot', (stored) => mergeSnapshots(stored, fetched));
      }
      pendingRefresh = null;
      set({ status: fetched ? 'idle' : 'failed' });
      return fetched !== null;
    }

    return { status: 'idle', refreshRates: () => (pendingRefresh ??= fetchAndStoreRates()) };
  });
}
