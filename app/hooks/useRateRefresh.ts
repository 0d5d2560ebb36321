import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppStore, useUserData } from '../context/StoreContext';
import { isSnapshotStale } from '../domain/rates/rateSnapshot';
import { useForegroundEffect } from './useForegroundEffect';
import { useRateState } from './useRates';

/** Refreshes stale rates on start and on foreground, once there is a salary to convert. */
export function useRateRefresh(): void {
  const { clock } = useServices();
  const appStore = useAppStore();
  const hasSalary = useUserData((userData) => userData.salaryEntries.length > 0);
  const refreshRates = useRateState((state) => state.refreshRates);

  useForegroundEffect(
    useCallback(() => {
      const { rateSnapshot } = appStore.getState().deviceData;
      if (hasSalary && isSnapshotStale(rateSnapshot, clock.getNow())) void refreshRates();
    }, [appStore, clock, hasSalary, refreshRates]),
  );
}
