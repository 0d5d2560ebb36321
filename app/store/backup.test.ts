import fc from 'fast-check';
import backupV1 from '../../test/fixtures/backup-v1.json';
import {
  createBackupText,
  createDates,
  createUserDataAtLimits,
  repeatRecord,
} from '../../test/fixtures/backupFixtures';
import { userDataArbitrary } from '../../test/fixtures/userDataArbitrary';
import { LIMITS } from '../domain/limits';
import { parseBackup, serializeBackup } from './backup';

const EXPORT_TIME = new Date('2027-01-10T07:00:00Z');
const BACKUP_TEXT = createBackupText();

const parseText = (text) => parseBackup(new TextEncoder().encode(text));
const findIssue = (editData) => parseText(createBackupText(({ data }) => editData(data))).issue;

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('accepted files', () => {
  test('the version 1 fixture opens with every field', () => {
    expect(parseText(BACKUP_TEXT)).toEqual({
      userData: backupV1.data,
      exportedAt: '2027-01-08T18:30:00.000Z',
    });
  });

  test('export then import returns any valid data', () => {
    fc.assert(
      fc.property(userDataArbitrary, (userData) => {
        expect(parseText(serializeBackup(userData, EXPORT_TIME))).toEqual({
          userData,
          exportedAt: '2027-01-10T07:00:00.000Z',
        });
      }),
      { seed: 8 },
    );
  });

  test.each([
    ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
    ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(backupV1, null, '\t')],
    ['no whitespace', JSON.stringify(backupV1)],
    ['surrounding blank lines', `\n\n${BACKUP_TEXT}\n\n`],
    ['another key order', JSON.stringify(backupV1, reverseKeys)],
    ['escaped Turkish letters', BACKUP_TEXT.replaceAll('Ö', '\\u00d6')],
  ])('a file with %s gives the same data', (_description, text) => {
    expect(parseText(text).userData).toEqual(backupV1.data);
  });

  test('unknown fields are dropped', () => {
    const text = createBackupText(({ data }) => {
      data.entitlement = { kind: 'lifetime' };
      data.leaveRecords[0].calendarEventId = 'event-1';
    });
    expect(parseText(text).userData).toEqual(backupV1.data);
  });

  test('a time with a UTC offset is accepted', () => {
    const text = createBackupText(({ data }) => (data.createdAt = '2026-09-05T12:00:00+03:00'));
    expect(parseText(text).userData.createdAt).toBe('2026-09-05T12:00:00+03:00');
  });

  test('a raw export, which has no export time, opens', () => {
    const text = createBackupText((backup) => delete backup.exportedAt);
    expect(parseText(text)).toEqual({ userData: backupV1.data, exportedAt: null });
  });

  test('a backup at every limit is within the file size limit', () => {
    const text = serializeBackup(createUserDataAtLimits('ğ'), EXPORT_TIME);
    expect(Buffer.byteLength(text)).toBeLessThan(LIMITS.backupFileBytes);
  });
});

describe('refused files', () => {
  test.each([
    ['plain text', 'Merhaba', 'notJson'],
    ['an empty file', '', 'truncated'],
    ['half a backup', BACKUP_TEXT.slice(0, 900), 'truncated'],
    ['the JSON of another app', '{"version":1,"data":{}}', 'otherApp'],
    ['a JSON array', '[]', 'otherApp'],
    ['JSON null', 'null', 'otherApp'],
    ['version 2', '{"app":"arife","version":2}', 'newerVersion'],
    ['version 0', '{"app":"arife","version":0}', 'unknownVersion'],
    ['a file without a version', '{"app":"arife"}', 'unknownVersion'],
  ])('%s is refused with its cause', (_description, text, reason) => {
    expect(parseText(text)).toEqual({ issue: { reason } });
  });

  test('a file that ends inside a character is truncated', () => {
    const bytes = new TextEncoder().encode('{"fullName":"Ö').slice(0, -1);
    expect(parseBackup(bytes)).toEqual({ issue: { reason: 'truncated' } });
  });

  test('a legacy encoding is refused instead of garbling names', () => {
    const bytes = Uint8Array.from(Buffer.from(BACKUP_TEXT, 'latin1'));
    expect(parseBackup(bytes)).toEqual({ issue: { reason: 'notUtf8' } });
  });

  test('a file without data names that field', () => {
    expect(parseText('{"app":"arife","version":1}').issue).toEqual({
      reason: 'invalidField',
      field: 'data',
    });
  });

  test('data that would not fit in storage is refused', () => {
    const text = serializeBackup(createUserDataAtLimits('₺'), EXPORT_TIME);
    expect(parseText(text)).toEqual({ issue: { reason: 'dataTooLarge' } });
  });
});

describe('refused data', () => {
  test.each([
    ['an impossible date', { start: '2027-02-30' }, 'start'],
    ['an end before its start', { end: '2027-02-01' }, 'end'],
    ['a range of decades', { end: '2081-11-07' }, 'end'],
    ['20,000 days', { days: 20_000 }, 'days'],
    ['the hourly type and no hours', { type: 'hourly' }, 'hours'],
    ['hours and another type', { hours: 3 }, 'hours'],
    ['a note over the limit', { note: 'a'.repeat(281) }, 'note'],
  ])('a leave record with %s is named with its field', (_description, fields, field) => {
    expect(findIssue((data) => Object.assign(data.leaveRecords[0], fields))).toEqual({
      reason: 'invalidRecord',
      list: 'leaveRecords',
      index: 0,
      field,
    });
  });

  test('a record that is not an object is named without a field', () => {
    expect(findIssue((data) => data.salaryEntries.push(null))).toEqual({
      reason: 'invalidRecord',
      list: 'salaryEntries',
      index: 2,
      field: null,
    });
  });

  test.each([
    ['a missing list', (data) => delete data.leaveRecords, 'leaveRecords'],
    ['a date centuries ago', (data) => (data.profile.hireDate = '1453-05-29'), 'profile.hireDate'],
    ['no working day', (data) => data.profile.schedule.cycle.fill('off'), 'profile.schedule'],
    ['shares that sum to 0.75', (data) => data.spendWeights.pop(), 'spendWeights'],
    ['a repeated category', (data) => (data.spendWeights[1].category = 'food'), 'spendWeights'],
    [
      'an unbounded correction',
      (data) => (data.leaveTracking.correctionDays = 1e308),
      'leaveTracking.correctionDays',
    ],
  ])('data with %s names the field', (_description, editData, field) => {
    expect(findIssue(editData)).toEqual({ reason: 'invalidField', field });
  });

  test.each(['leaveRecords', 'salaryEntries', 'paymentReminders'])(
    'a duplicate identifier in %s names the later record',
    (list) => {
      const issue = findIssue((data) => (data[list][1].id = data[list][0].id));
      expect(issue).toEqual({ reason: 'duplicateId', list, index: 1 });
    },
  );

  test.each([
    ['leaveRecords', 2000],
    ['salaryEntries', 600],
    ['paymentReminders', 100],
  ])('%s above %d is over the limit', (list, maximum) => {
    const issue = findIssue((data) => (data[list] = repeatRecord(data[list][0], maximum + 1)));
    expect(issue).toEqual({ reason: 'overLimit', list, maximum });
  });

  test('company days off and blocked dates share one limit', () => {
    const dates = { companyDaysOff: createDates(251), blockedDates: createDates(250) };
    expect(findIssue((data) => Object.assign(data, dates))).toEqual({
      reason: 'overLimit',
      list: 'markedDates',
      maximum: 500,
    });
  });
});
