import { createStore, type StoreApi } from 'zustand/vanilla';
import { INITIAL_USER_DATA, type UserData } from '../domain/userData';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { createTaskQueue } from '../utils/taskQueue';
import {
  DEVICE_DATA_FIELDS,
  type DeviceData,
  getDeviceDataKey,
  INITIAL_DEVICE_DATA,
  loadDeviceData,
} from './deviceDataStorage';
import { type LoadFailure, loadUserData, type SaveFailure, saveUserData } from './userDataStorage';

/** Returns the top-level fields to replace, given the latest data. */
export type UserDataUpdate = (userData: UserData) => Partial<UserData>;

export interface AppState {
  loadStatus: 'loading' | 'ready' | LoadFailure;
  userData: UserData;
  deviceData: DeviceData;
  /** The latest failed write. Each failure is a new object, so a repeat is shown again. */
  saveFailure: { reason: SaveFailure } | null;

  load(): Promise<void>;
  /** Writes to storage, then updates the state. Resolves to `false`, with nothing changed, on failure. */
  updateUserData(update: UserDataUpdate): Promise<boolean>;
  /** Like `updateUserData`, but also replaces stored data that failed to load. */
  replaceUserData(userData: UserData): Promise<boolean>;
  /** Updates the state even when the write fails, because the value describes the device. */
  updateDeviceData<Field extends keyof DeviceData>(
    field: Field,
    update: (value: DeviceData[Field]) => DeviceData[Field],
  ): Promise<boolean>;
  /** Resets the user's data and the device data. The purchase stays. */
  deleteAllData(): Promise<boolean>;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(storage: KeyValueStorage): AppStore {
  const enqueue = createTaskQueue();

  return createStore<AppState>((set, get) => {
    async function commitUserData(userData: UserData): Promise<boolean> {
      const reason = await saveUserData(storage, userData, get().userData);
      if (reason) {
        set({ saveFailure: { reason } });
        return false;
      }
      // A failed load can have missed the device data too, which includes the purchase.
      if (get().loadStatus !== 'ready') set({ deviceData: await loadDeviceData(storage) });
      set({ userData, loadStatus: 'ready' });
      return true;
    }

    async function commitDeviceData<Field extends keyof DeviceData>(
      field: Field,
      value: DeviceData[Field],
    ): Promise<boolean> {
      set({ deviceData: { ...get().deviceData, [field]: value } });
      try {
        await storage.setItem(getDeviceDataKey(field), JSON.stringify(value));
        return true;
      } catch {
        set({ saveFailure: { reason: 'writeRejected' } });
        return false;
      }
    }

    return {
      loadStatus: 'loading',
      userData: INITIAL_USER_DATA,
      deviceData: INITIAL_DEVICE_DATA,
      saveFailure: null,

      load: () =>
        enqueue(async () => {
          const [result, deviceData] = await Promise.all([
            loadUserData(storage),
            loadDeviceData(storage),
          ]);
          if ('failure' in result) set({ deviceData, loadStatus: result.failure });
          else set({ deviceData, userData: result.userData, loadStatus: 'ready' });
        }),

      updateUserData: (update) =>
        enqueue(async () => {
          const { loadStatus, userData } = get();
          // Until loading succeeds, `userData` holds defaults that must not replace the stored value.
          if (loadStatus !== 'ready') return false;
          return commitUserData({ ...userData, ...update(userData) });
        }),

      replaceUserData: (userData) => enqueue(() => commitUserData(userData)),

      updateDeviceData: (field, update) =>
        enqueue(() => commitDeviceData(field, update(get().deviceData[field]))),

      deleteAllData: () =>
        enqueue(async () => {
          if (!(await commitUserData(INITIAL_USER_DATA))) return false;
          const results = await Promise.all(
            DEVICE_DATA_FIELDS.filter((field) => field !== 'entitlement').map((field) =>
              commitDeviceData(field, INITIAL_DEVICE_DATA[field]),
            ),
          );
          return results.every(Boolean);
        }),
    };
  });
}
