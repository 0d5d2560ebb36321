import AsyncStorage from '@react-native-async-storage/async-storage';
import { INITIAL_USER_DATA, THEME_PREFERENCES, type UserData } from '../../app/domain/userData';
import type { KeyValueStorage } from '../../app/services/storage/KeyValueStorage';
import { serializeUserData, USER_DATA_KEY } from '../../app/store/userDataStorage';
import type { DevControl } from '../devControl';
import { MemoryStorage } from '../MemoryStorage';
import { createEmptyProfile, createLargeProfile, createSampleProfile } from '../sampleProfiles';

const PROFILES: Record<string, () => UserData> = {
  empty: createEmptyProfile,
  sample: createSampleProfile,
  large: createLargeProfile,
};

function createStorageControl(storage: MemoryStorage): DevControl {
  return {
    name: 'storage',
    options: ['working', 'rejectsWrites', 'rejectsReads', 'corrupt', 'newerVersion'],
    apply(option) {
      storage.rejectsWrites = option === 'rejectsWrites';
      storage.rejectsReads = option === 'rejectsReads';
      if (option === 'corrupt') storage.values.set(USER_DATA_KEY, '{"version":1,"data":{"pro');
      if (option === 'newerVersion') storage.values.set(USER_DATA_KEY, '{"version":999,"data":{}}');
    },
  };
}

/**
 * With a `profile` or `theme` parameter the data lives in memory and leaves the browser's stored data
 * untouched. `data` is JSON that replaces top-level fields of the profile.
 */
export function createPreviewStorage(parameters: URLSearchParams): {
  storage: KeyValueStorage;
  controls: DevControl[];
} {
  if (!parameters.has('profile') && !parameters.has('theme'))
    return { storage: AsyncStorage, controls: [] };

  const profile = PROFILES[parameters.get('profile') ?? '']?.() ?? INITIAL_USER_DATA;
  const theme = THEME_PREFERENCES.find((name) => name === parameters.get('theme')) ?? 'system';
  const storage = new MemoryStorage();
  storage.values.set(
    USER_DATA_KEY,
    serializeUserData({
      ...profile,
      preferences: { language: 'system', theme },
      ...JSON.parse(parameters.get('data') ?? '{}'),
    }),
  );
  return { storage, controls: [createStorageControl(storage)] };
}
