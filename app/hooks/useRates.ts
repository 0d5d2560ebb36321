import { useStore } from 'zustand';
import { useRateStore } from '../context/RateContext';
import { useAppState } from '../context/StoreContext';
import type { RateSnapshot } from '../domain/rates/rateSnapshot';
import type { RateState } from '../store/rateStore';

export function useRateState<Value>(selector: (state: RateState) => Value): Value {
  return useStore(useRateStore(), selector);
}

export function useRateSnapshot(): RateSnapshot | null {
  return useAppState((state) => state.deviceData.rateSnapshot);
}
