import { z } from 'zod';
import type { UserData } from '../domain/userData';
import { instantSchema } from './schemas/valueSchemas';
import { type DataIssue, parseUserData } from './userDataValidation';

// The stored value and a backup file are the same JSON document; see docs/data-format.md.

export const APP_IDENTIFIER = 'arife';
export const FORMAT_VERSION = 1;

export type DocumentIssue = DataIssue | { reason: 'newerVersion' | 'unknownVersion' };

const versionSchema = z.object({ version: z.int().positive() });

const contentSchema = z.object({
  exportedAt: instantSchema.nullable().catch(null),
  data: z.looseObject({}),
});

export interface DocumentContent {
  userData: UserData;
  /** `null` for the stored value and for its raw export. */
  exportedAt: string | null;
}

export function createDocument(userData: UserData, exportedAt?: string) {
  return { app: APP_IDENTIFIER, version: FORMAT_VERSION, exportedAt, data: userData };
}

/** The version is checked first, because another version can have any other shape. */
export function parseDocument(json: unknown): DocumentContent | { issue: DocumentIssue } {
  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) return { issue: { reason: 'unknownVersion' } };
  if (version > FORMAT_VERSION) return { issue: { reason: 'newerVersion' } };

  const content = contentSchema.safeParse(json).data;
  if (!content) return { issue: { reason: 'invalidField', field: 'data' } };

  const result = parseUserData(content.data);
  return 'issue' in result ? result : { ...result, exportedAt: content.exportedAt };
}
