import { type PropsWithChildren, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { UserData } from '../domain/userData';
import type { AppState, AppStore } from '../store/appStore';
import { waitForPaint } from '../utils/waitForPaint';
import { createRequiredContext } from './createRequiredContext';

const [StoreContext, useAppStore] = createRequiredContext<AppStore>('StoreContext');
export { useAppStore };

/** The store that components render from: the app's store, or a tab's mirror of it. */
const [RenderedStoreContext, useRenderedStore] =
  createRequiredContext<AppStore>('RenderedStoreContext');

export function StoreProvider({ store, children }: PropsWithChildren<{ store: AppStore }>) {
  return (
    <StoreContext value={store}>
      <RenderedStoreContext value={store}>{children}</RenderedStoreContext>
    </StoreContext>
  );
}

/** Longer than the transition that follows a save. */
const HIDDEN_UPDATE_DELAY_MS = 700;

/**
 * React renders a store update synchronously in every subscriber. The subscribers below this provider
 * follow after a delay while `isHidden`, so a save does not wait for screens that nobody sees.
 */
export function StoreMirrorProvider({
  isHidden,
  children,
}: PropsWithChildren<{ isHidden: boolean }>) {
  const store = useAppStore();
  const [mirror] = useState(() => createStore(store.getState));

  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const copyState = () => mirror.setState(store.getState(), true);

    function scheduleCopy() {
      clearTimeout(timer);
      if (isHidden) timer = setTimeout(copyState, HIDDEN_UPDATE_DELAY_MS);
      else copyState();
    }

    scheduleCopy();
    const unsubscribe = store.subscribe(scheduleCopy);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, mirror, isHidden]);

  return <RenderedStoreContext value={mirror}>{children}</RenderedStoreContext>;
}

/** `selector` returns a stored value or a primitive; derive anything else with `useMemo`. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRenderedStore(), selector);
}

export function useUserData<Value>(selector: (userData: UserData) => Value): Value {
  return useAppState((state) => selector(state.userData));
}

/** For a tap. The write serializes all of the user's data, so it starts after the tap's feedback. */
export function useUpdateUserData(): AppState['updateUserData'] {
  const { updateUserData } = useAppStore().getState();
  return async (update) => {
    await waitForPaint();
    return updateUserData(update);
  };
}
