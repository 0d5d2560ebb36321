import { INITIAL_USER_DATA, type UserData } from '../domain/userData';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { countUtf8Bytes } from '../utils/utf8';
import { createDocument, parseDocument } from './dataDocument';
import { parseJson } from './parseJson';
import { isValidChange } from './userDataValidation';

export const USER_DATA_KEY = 'arife.userData';

/** Android's AsyncStorage writes a larger value, but reads it through a 2 MiB cursor window. */
export const MAXIMUM_STORED_BYTES = 2_000_000;
const MAXIMUM_BYTES_PER_CODE_UNIT = 3;

export type LoadFailure = 'readRejected' | 'corrupt' | 'newerVersion';
export type SaveFailure = 'writeRejected' | 'tooLarge' | 'invalid';

export function serializeUserData(userData: UserData): string {
  return JSON.stringify(createDocument(userData));
}

export function isWithinStorageLimit(text: string): boolean {
  return (
    text.length * MAXIMUM_BYTES_PER_CODE_UNIT <= MAXIMUM_STORED_BYTES ||
    countUtf8Bytes(text) <= MAXIMUM_STORED_BYTES
  );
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

  const result = parseDocument(parseJson(text));
  if ('userData' in result) return { userData: result.userData };
  return { failure: result.issue.reason === 'newerVersion' ? 'newerVersion' : 'corrupt' };
}

/**
 * Writes `userData` only if `loadUserData` could read it back. `previousUserData` is data that is
 * known to be valid. Returns `null` on success.
 */
export async function saveUserData(
  storage: KeyValueStorage,
  userData: UserData,
  previousUserData: UserData,
): Promise<SaveFailure | null> {
  if (!isValidChange(userData, previousUserData)) return 'invalid';
  const text = serializeUserData(userData);
  if (!isWithinStorageLimit(text)) return 'tooLarge';
  try {
    await storage.setItem(USER_DATA_KEY, text);
    return null;
  } catch {
    return 'writeRejected';
  }
}
