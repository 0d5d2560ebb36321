import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppStore, useUserData } from '../../../context/StoreContext';
import type { OptimizerSettings } from '../../../domain/optimizer/optimizerSettings';

const SAVE_DELAY_MS = 500;

type SettingsChange = Partial<OptimizerSettings>;

export type UpdateSettings = (
  change: SettingsChange | ((settings: OptimizerSettings) => SettingsChange),
) => void;

/**
 * An edit applies at once and is stored after a pause or on leaving the app, because storing
 * writes all of the user's data. After a failed write the edit stays in effect and is stored with the next one.
 */
export function useOptimizerSettings(): [OptimizerSettings, UpdateSettings] {
  const store = useAppStore();
  const storedSettings = useUserData((userData) => userData.optimizerSettings);
  const [unsavedSettings, setUnsavedSettings] = useState<OptimizerSettings | null>(null);

  useEffect(() => {
    if (unsavedSettings === null) return;

    async function saveSettings(optimizerSettings: OptimizerSettings) {
      const isSaved = await store.getState().updateUserData(() => ({ optimizerSettings }));
      if (isSaved) setUnsavedSettings((latest) => (latest === optimizerSettings ? null : latest));
    }

    const timer = setTimeout(() => saveSettings(unsavedSettings), SAVE_DELAY_MS);
    // Timers stop in the background, where the system may end the app.
    const subscription = AppState.addEventListener('change', () => saveSettings(unsavedSettings));
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [unsavedSettings, store]);

  const updateSettings = useCallback<UpdateSettings>(
    (change) =>
      setUnsavedSettings((latest) => {
        const settings = latest ?? store.getState().userData.optimizerSettings;
        return { ...settings, ...(typeof change === 'function' ? change(settings) : change) };
      }),
    [store],
  );

  return [unsavedSettings ?? storedSettings, updateSettings];
}
