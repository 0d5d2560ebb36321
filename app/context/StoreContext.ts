import { useStore } from 'zustand';
import type { UserData } from '../domain/userData';
import type { AppState, AppStore } from '../store/appStore';
import { createRequiredContext } from './createRequiredContext';

export const [StoreContext, useAppStore] = createRequiredContext<AppStore>('StoreContext');

/** `selector` returns a stored value or a primitive; derive anything else with `useMemo`. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}

export function useUserData<Value>(selector: (userData: UserData) => Value): Value {
  return useAppState((state) => selector(state.userData));
}

export function useUpdateUserData(): AppState['updateUserData'] {
  return useAppState((state) => state.updateUserData);
}
