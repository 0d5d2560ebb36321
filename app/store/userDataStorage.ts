import { INITIAL_USER_DATA, type UserData } from '../domain/userData';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { userDataSchema } from './schemas/userDataSchema';

export const USER_DATA_KEY = 'arife.userData';
const FORMAT_VERSION = 1;

export type LoadFailure = 'readRejected' | 'corrupt' | 'newerVersion';
export type SaveFailure = 'writeRejected' | 'tooLarge' | 'invalid';

export function serializeUserData(userData: UserData): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: userData });
}

export async function loadUserData(
  storage: KeyValueStorage,
): Promise<{ userData: UserData } | { failure: LoadFailure }> {
  let text: string | null;
  try {
    text = await storage.getItem(USER_DATA_KEY);
  } catch {
    return { failure: 'readRejected' };
  }
  if (text === null) return { userData: INITIAL_USER_DATA };
  try {
    const { version, data } = JSON.parse(text);
    if (version > FORMAT_VERSION) return { failure: 'newerVersion' };
    return { userData: userDataSchema.parse(data) };
  } catch {
    return { failure: 'corrupt' };
  }
}

/** Writes `userData` only if `loadUserData` could read it back. Returns `null` on success. */
export async function saveUserData(
  storage: KeyValueStorage,
  userData: UserData,
): Promise<SaveFailure | null> {
  if (!userDataSchema.safeParse(userData).success) return 'invalid';
  try {
    await storage.setItem(USER_DATA_KEY, serializeUserData(userData));
    return null;
  } catch {
    return 'writeRejected';
  }
}
