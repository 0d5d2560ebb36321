import { useCallback, useEffect, useState } from 'react';
import { useAppStore, useUpdateUserData, useUserData } from '../../../context/StoreContext';
import type { OptimizerSettings } from '../../../domain/optimizer/optimizerSettings';

const SAVE_DELAY_MS = 500;

type SettingsChange = Partial<OptimizerSettings>;

export type UpdateSettings = (
  change: SettingsChange | ((settings: OptimizerSettings) => SettingsChange),
) => void;

/**
 * An edit applies at once and is stored after a pause, because storing validates and writes all of the
 * user's data. After a failed write the edit stays in effect and is stored with the next one.
 */
export function useOptimizerSettings(): [OptimizerSettings, UpdateSettings] {
  const store = useAppStore();
  const updateUserData = useUpdateUserData();
  const storedSettings = useUserData((userData) => userData.optimizerSettings);
  const [unsavedSettings, setUnsavedSettings] = useState<OptimizerSettings | null>(null);

  useEffect(() => {
    if (unsavedSettings === null) return;
    const timer = setTimeout(async () => {
      const isSaved = await updateUserData(() => ({ optimizerSettings: unsavedSettings }));
      if (isSaved) setUnsavedSettings((latest) => (latest === unsavedSettings ? null : latest));
    }, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [unsavedSettings, updateUserData]);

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
