import { z } from 'zod';
import type { UserData } from '../domain/userData';
import {
  APP_IDENTIFIER,
  createDocument,
  type DocumentContent,
  type DocumentIssue,
  parseDocument,
} from './dataDocument';
import { parseJson } from './parseJson';
import { isWithinStorageLimit, serializeUserData } from './userDataStorage';

export type BackupIssue =
  DocumentIssue | { reason: 'notUtf8' | 'notJson' | 'truncated' | 'otherApp' | 'dataTooLarge' };

const INDENT_WIDTH = 2;
const EMPTY_OR_OBJECT_START_PATTERN = /^\s*(\{|$)/;

const appSchema = z.object({ app: z.literal(APP_IDENTIFIER) });

export function serializeBackup(userData: UserData, exportedAt: Date): string {
  return JSON.stringify(createDocument(userData, exportedAt.toISOString()), null, INDENT_WIDTH);
}

/** Drops a byte order mark. Returns `null` when `bytes` are not UTF-8. */
function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    // With `stream`, a file that ends inside a character decodes, and is then reported as truncated.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return null;
  }
}

/** Validates a whole backup file. Content that it returns can be stored. */
export function parseBackup(bytes: Uint8Array): DocumentContent | { issue: BackupIssue } {
  const text = decodeUtf8(bytes);
  if (text === null) return { issue: { reason: 'notUtf8' } };

  const json = parseJson(text);
  if (json === undefined)
    return {
      issue: { reason: EMPTY_OR_OBJECT_START_PATTERN.test(text) ? 'truncated' : 'notJson' },
    };
  if (!appSchema.safeParse(json).success) return { issue: { reason: 'otherApp' } };

  const result = parseDocument(json);
  if ('userData' in result && !isWithinStorageLimit(serializeUserData(result.userData)))
    return { issue: { reason: 'dataTooLarge' } };
  return result;
}
