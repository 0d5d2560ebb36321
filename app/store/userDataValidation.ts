import { LIMITS } from '../domain/limits';
import { sumValues } from '../domain/sums';
import type { UserData } from '../domain/userData';
import { userDataSchema } from './schemas/userDataSchema';

export const RECORD_LISTS = ['leaveRecords', 'salaryEntries', 'paymentReminders'] as const;
export type RecordList = (typeof RECORD_LISTS)[number];

/** The lengths of the `fields` of one entry count together. */
const LIST_LIMITS = [
  { list: 'leaveRecords', fields: ['leaveRecords'], maximum: LIMITS.leaveRecordCount },
  { list: 'salaryEntries', fields: ['salaryEntries'], maximum: LIMITS.salaryEntryCount },
  { list: 'paymentReminders', fields: ['paymentReminders'], maximum: LIMITS.paymentReminderCount },
  {
    list: 'markedDates',
    fields: ['companyDaysOff', 'blockedDates'],
    maximum: LIMITS.markedDateCount,
  },
] as const;

export type DataIssue =
  | { reason: 'overLimit'; list: (typeof LIST_LIMITS)[number]['list']; maximum: number }
  | { reason: 'duplicateId'; list: RecordList; index: number }
  /** `field` is `null` when the record as a whole is invalid. */
  | { reason: 'invalidRecord'; list: RecordList; index: number; field: string | null }
  | { reason: 'invalidField'; field: string };

function findListOverLimit(data: Partial<Record<keyof UserData, unknown>>): DataIssue | null {
  const countItems = (value: unknown) => (Array.isArray(value) ? value.length : 0);
  const limit = LIST_LIMITS.find(
    ({ fields, maximum }) => sumValues(fields.map((field) => countItems(data[field]))) > maximum,
  );
  return limit ? { reason: 'overLimit', list: limit.list, maximum: limit.maximum } : null;
}

function findDuplicateId(userData: UserData): DataIssue | null {
  for (const list of RECORD_LISTS) {
    const ids = new Set<string>();
    const index = userData[list].findIndex(({ id }) => {
      const isDuplicate = ids.has(id);
      ids.add(id);
      return isDuplicate;
    });
    if (index !== -1) return { reason: 'duplicateId', list, index };
  }
  return null;
}

function createFieldIssue(path: readonly PropertyKey[]): DataIssue {
  const [rootField, index, field] = path;
  const list = RECORD_LISTS.find((name) => name === rootField);
  if (list === undefined || typeof index !== 'number')
    return { reason: 'invalidField', field: path.join('.') };
  return { reason: 'invalidRecord', list, index, field: typeof field === 'string' ? field : null };
}

/** Validates all of `data` and drops unknown fields. Returns the first issue when there is any. */
export function parseUserData(data: object): { userData: UserData } | { issue: DataIssue } {
  // Limits come first, so that an oversized list is refused without validating its items.
  const limitIssue = findListOverLimit(data);
  if (limitIssue) return { issue: limitIssue };

  const result = userDataSchema.safeParse(data);
  if (!result.success) return { issue: createFieldIssue(result.error.issues[0]?.path ?? []) };

  const duplicateIssue = findDuplicateId(result.data);
  return duplicateIssue ? { issue: duplicateIssue } : { userData: result.data };
}

function listChangedRecords(records: readonly object[], previousRecords: readonly object[]) {
  if (records === previousRecords) return [];
  const unchangedRecords = new Set(previousRecords);
  return records.filter((record) => !unchangedRecords.has(record));
}

/**
 * Whether `parseUserData` accepts `userData`. Records are immutable, so those that `userData` shares
 * with the valid `previousUserData` are not validated again.
 */
export function isValidChange(userData: UserData, previousUserData: UserData): boolean {
  const changedLists = Object.fromEntries(
    RECORD_LISTS.map((list) => [list, listChangedRecords(userData[list], previousUserData[list])]),
  );
  return (
    findListOverLimit(userData) === null &&
    userDataSchema.safeParse({ ...userData, ...changedLists }).success &&
    findDuplicateId(userData) === null
  );
}
