import { type PropsWithChildren, useDeferredValue, useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import type { UserData } from '../domain/userData';
import type { AppState, AppStore } from '../store/appStore';
import { createRequiredContext } from './createRequiredContext';

const [StoreContext, useAppStore] = createRequiredContext<AppStore>('StoreContext');
export { useAppStore };

/** The store that components render from: the app's store, or a screen's snapshot of it. */
const [RenderedStoreContext, useRenderedStore] =
  createRequiredContext<AppStore>('RenderedStoreContext');

export function StoreProvider({ store, children }: PropsWithChildren<{ store: AppStore }>) {
  return (
    <StoreContext value={store}>
      <RenderedStoreContext value={store}>{children}</RenderedStoreContext>
    </StoreContext>
  );
}

/**
 * React renders a store update synchronously in every subscriber. While `isDeferred`, the subscribers
 * below this provider follow at a low priority instead, so a save does not wait for hidden screens.
 */
export function StoreSnapshotProvider({
  isDeferred,
  children,
}: PropsWithChildren<{ isDeferred: boolean }>) {
  const latestState = useStore(useAppStore());
  const deferredState = useDeferredValue(latestState);
  const state = isDeferred ? deferredState : latestState;
  const snapshot = useMemo(() => createStore(() => state), [state]);
  return <RenderedStoreContext value={snapshot}>{children}</RenderedStoreContext>;
}

/** `selector` returns a stored value or a primitive; derive anything else with `useMemo`. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRenderedStore(), selector);
}

export function useUserData<Value>(selector: (userData: UserData) => Value): Value {
  return useAppState((state) => selector(state.userData));
}

export function useUpdateUserData(): AppState['updateUserData'] {
  return useAppStore().getState().updateUserData;
}
