import fc from 'fast-check';
import { MemoryStorage } from '../../dev/MemoryStorage';
import backupV1 from '../../test/fixtures/backup-v1.json';
import {
  createBackupText,
  createDates,
  createUserDataAtLimits,
} from '../../test/fixtures/backupFixtures';
import { INITIAL_USER_DATA } from '../domain/userData';
import { createAppStore } from './appStore';
import { parseBackup } from './backup';
import { serializeUserData, USER_DATA_KEY } from './userDataStorage';

const STORED_TEXT = serializeUserData(backupV1.data);
const LIFETIME = { productId: 'lifetime', kind: 'lifetime', state: 'active', expiresAt: null };
const [FIRST_RECORD] = backupV1.data.leaveRecords;

function createStorage(storedText = STORED_TEXT) {
  const storage = new MemoryStorage();
  storage.values.set(USER_DATA_KEY, storedText);
  storage.values.set('arife.entitlement', JSON.stringify(LIFETIME));
  return storage;
}

/** Returns `getState` of a store that has loaded from `storage`. */
async function loadStore(storage) {
  const { getState } = createAppStore(storage);
  await getState().load();
  return getState;
}

const appendRecord = (record) => (data) => ({ leaveRecords: [...data.leaveRecords, record] });

describe('loading', () => {
  test('a fresh install starts with the initial data', async () => {
    const getState = await loadStore(new MemoryStorage());
    expect(getState()).toMatchObject({ loadStatus: 'ready', userData: INITIAL_USER_DATA });
  });

  test.each([
    ['that is cut short', STORED_TEXT.slice(0, 300), 'corrupt'],
    ['that is empty', '', 'corrupt'],
    ['without a version', JSON.stringify({ data: backupV1.data }), 'corrupt'],
    ['with an invalid field', STORED_TEXT.replace('2019-09-02', 'yesterday'), 'corrupt'],
    ['of version 2', '{"version":2}', 'newerVersion'],
  ])('a stored value %s fails to load', async (_description, text, loadStatus) => {
    expect((await loadStore(createStorage(text)))().loadStatus).toBe(loadStatus);
  });

  test('an update after a failed load leaves the stored value', async () => {
    const storage = createStorage('{"version":2}');
    const getState = await loadStore(storage);
    await getState().updateUserData(() => ({ blockedDates: [] }));
    expect(storage.values.get(USER_DATA_KEY)).toBe('{"version":2}');
  });

  test('corrupt device data does not block the user’s data', async () => {
    const storage = createStorage();
    storage.values.set('arife.rateSnapshot', '{"date":');
    const getState = await loadStore(storage);
    expect(getState()).toMatchObject({ loadStatus: 'ready', deviceData: { rateSnapshot: null } });
  });

  test('replacing data after a rejected read recovers the purchase', async () => {
    const storage = Object.assign(createStorage(), { rejectsReads: true });
    const getState = await loadStore(storage);
    storage.rejectsReads = false;
    await getState().replaceUserData(backupV1.data);
    expect(getState().deviceData.entitlement).toEqual(LIFETIME);
  });
});

describe('writing', () => {
  test('concurrent updates both survive a restart', async () => {
    const storage = createStorage();
    const { updateUserData } = (await loadStore(storage))();
    await Promise.all(
      ['a', 'b'].map((id) => updateUserData(appendRecord({ ...FIRST_RECORD, id }))),
    );
    const { leaveRecords } = (await loadStore(storage))().userData;
    expect(leaveRecords.slice(-2).map(({ id }) => id)).toEqual(['a', 'b']);
  });

  test.each([
    ['an invalid record', appendRecord({ ...FIRST_RECORD, id: 'new', days: -1 }), 'invalid'],
    ['a duplicate identifier', appendRecord({ ...FIRST_RECORD }), 'invalid'],
    ['the same record object twice', (data) => appendRecord(data.leaveRecords[0])(data), 'invalid'],
    ['a list over its limit', () => ({ companyDaysOff: createDates(499) }), 'invalid'],
    ['more bytes than Android reads back', () => createUserDataAtLimits('₺'), 'tooLarge'],
  ])('an update with %s is refused', async (_description, update, reason) => {
    const storage = createStorage();
    const getState = await loadStore(storage);
    expect(await getState().updateUserData(update)).toBe(false);
    expect(getState().saveFailure).toEqual({ reason });
    expect(storage.values.get(USER_DATA_KEY)).toBe(STORED_TEXT);
  });

  test('a rejected write leaves the state unchanged', async () => {
    const getState = await loadStore(Object.assign(createStorage(), { rejectsWrites: true }));
    expect(await getState().updateUserData(() => ({ leaveRecords: [] }))).toBe(false);
    expect(getState().userData).toEqual(backupV1.data);
  });

  test('Turkish data at every limit fits in the 2 MiB that Android reads back', async () => {
    const storage = createStorage();
    const getState = await loadStore(storage);
    expect(await getState().replaceUserData(createUserDataAtLimits('ğ'))).toBe(true);
    expect(Buffer.byteLength(storage.values.get(USER_DATA_KEY))).toBeLessThan(2 * 1024 * 1024);
  });

  test('a mutated backup is either stored as loadable data or refused with storage untouched', async () => {
    const text = createBackupText();
    const valueMatches = [...text.matchAll(/"[^"]*"|[\d.]+|null|true|false/g)];
    const textMutation = fc
      .tuple(fc.nat(text.length), fc.nat(40), fc.string())
      .map(([index, length, insert]) => text.slice(0, index) + insert + text.slice(index + length));
    const valueMutation = fc
      .tuple(fc.constantFrom(...valueMatches), fc.json({ maxDepth: 1 }))
      .map(
        ([{ 0: old, index }, json]) => text.slice(0, index) + json + text.slice(index + old.length),
      );
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(fc.oneof(textMutation, valueMutation), async (mutatedText) => {
        const storage = createStorage();
        const getState = await loadStore(storage);
        const { userData } = parseBackup(new TextEncoder().encode(mutatedText));
        outcomes.add(userData ? 'valid' : 'refused');
        if (userData) expect(await getState().replaceUserData(userData)).toBe(true);
        expect((await loadStore(storage))().userData).toEqual(userData ?? backupV1.data);
      }),
      { seed: 8, numRuns: 500 },
    );
    expect(outcomes).toEqual(new Set(['valid', 'refused']));
  });
});

describe('deleting all data', () => {
  test('only the purchase survives a restart', async () => {
    const storage = createStorage();
    const getState = await loadStore(storage);
    const event = { start: '2027-03-06', end: '2027-03-14', eventId: 'event-1' };
    await getState().updateDeviceData('calendarEvents', () => [event]);
    await getState().updateDeviceData('lastExportedAt', () => '2027-01-10T07:00:00.000Z');
    await getState().deleteAllData();
    expect((await loadStore(storage))()).toMatchObject({
      userData: INITIAL_USER_DATA,
      deviceData: { entitlement: LIFETIME, calendarEvents: [], lastExportedAt: null },
    });
  });

  test('a rejected write deletes nothing', async () => {
    const getState = await loadStore(Object.assign(createStorage(), { rejectsWrites: true }));
    expect(await getState().deleteAllData()).toBe(false);
    expect(getState().userData).toEqual(backupV1.data);
  });
});
