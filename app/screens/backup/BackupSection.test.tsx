import { screen } from '@testing-library/react-native';
import { createSampleProfile } from '../../../dev/sampleProfiles';
import { getSharedFile, pickBackup } from '../../../test/backupActions';
import { createTestServices } from '../../../test/createTestServices';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import { createBackupText, repeatRecord } from '../../../test/fixtures/backupFixtures';
import { readStoredUserData, renderApp, restartApp } from '../../../test/renderApp';
import { press } from '../../../test/userActions';
import { getDeviceDataKey } from '../../store/deviceDataStorage';
import { toIstanbulDate } from '../../utils/isoDate';

const ENGLISH_BACKUP_TEXT = createBackupText(({ data }) => (data.preferences.language = 'en'));
const CALENDAR_NOTE_PATTERN = /^Events that you saved stay in your calendar/;

const renderSettings = (services = createTestServices()) =>
  renderApp({ services, userData: createSampleProfile(), route: 'Settings' });

async function importBackup(services, text = ENGLISH_BACKUP_TEXT) {
  await pickBackup(services, text);
  await press('Replace my data');
}

const listNotificationDates = ({ notifier }) =>
  notifier.listPending().map(({ date }) => toIstanbulDate(date));

describe('export', () => {
  test('one tap shares a JSON file with a dated name', async () => {
    const services = await renderSettings();
    await press(/^Export a backup/);
    expect(getSharedFile(services)).toMatchObject({
      fileName: 'Arife-backup-2027-01-10.json',
      mimeType: 'application/json',
    });
  });

  test('the file holds the user’s data and no purchase', async () => {
    const services = createTestServices();
    services.billing.grantLifetime();
    await renderSettings(services);
    await press(/^Export a backup/);
    expect(JSON.parse(getSharedFile(services).text)).toEqual({
      app: 'arife',
      version: 1,
      exportedAt: '2027-01-10T07:00:00.000Z',
      data: createSampleProfile(),
    });
  });

  test('the date of the last export survives a restart', async () => {
    const services = await renderSettings();
    await press(/^Export a backup/);
    await restartApp(services, { route: 'Settings' });
    expect(screen.getByText('Last exported: 10 January 2027')).toBeOnTheScreen();
  });

  test('a failed share is shown and does not count as an export', async () => {
    const services = await renderSettings();
    services.fileSharer.shareFile.mockRejectedValue(new Error('No space'));
    await press(/^Export a backup/);
    expect(screen.getByText(/^The file could not be shared/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('the preview shows the date and the counts before and after', async () => {
    await pickBackup(await renderSettings(), ENGLISH_BACKUP_TEXT);
    for (const text of ['8 January 2027', '4 → 5', '9 → 2', '4 → 2'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('the preview says that saved calendar events stay', async () => {
    const services = createTestServices();
    const savedEvent = { eventId: 'event-1', start: '2027-02-04', end: '2027-02-07' };
    services.storage.values.set(getDeviceDataKey('calendarEvents'), JSON.stringify([savedEvent]));
    await pickBackup(await renderSettings(services), ENGLISH_BACKUP_TEXT);
    expect(screen.getByText(CALENDAR_NOTE_PATTERN)).toBeOnTheScreen();
  });

  test('the preview has no calendar note without a saved event', async () => {
    await pickBackup(await renderSettings(), ENGLISH_BACKUP_TEXT);
    expect(screen.queryByText(CALENDAR_NOTE_PATTERN)).toBeNull();
  });

  test('cancelling the preview changes nothing', async () => {
    const services = await renderSettings();
    await pickBackup(services, ENGLISH_BACKUP_TEXT);
    await press('Cancel');
    expect(await readStoredUserData(services)).toEqual(createSampleProfile());
  });

  test('cancelling the picker opens no sheet', async () => {
    await pickBackup(await renderSettings(), null);
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  test('confirming replaces all data', async () => {
    const services = await renderSettings();
    await importBackup(services, createBackupText());
    expect(await readStoredUserData(services)).toEqual(backupV1.data);
  });

  test('the confirmation is in the language of the imported data', async () => {
    await importBackup(await renderSettings(), createBackupText());
    expect(screen.getByText('Yedek geri yüklendi.')).toBeOnTheScreen();
  });

  test('the imported reminders replace the pending notifications', async () => {
    const services = await renderSettings();
    await importBackup(services);
    expect(listNotificationDates(services)).toEqual(['2027-01-22', '2027-02-22', '2027-03-22']);
  });

  test('a phone that was never asked for notifications is asked', async () => {
    const services = createTestServices();
    services.notifier.status = 'undetermined';
    await importBackup(await renderSettings(services));
    expect(listNotificationDates(services)).toEqual(['2027-01-22', '2027-02-22', '2027-03-22']);
  });

  test('undo restores the previous data', async () => {
    const services = await renderSettings();
    await importBackup(services);
    await press('Undo');
    expect(await readStoredUserData(services)).toEqual(createSampleProfile());
  });

  test('undo after an import from onboarding returns to onboarding', async () => {
    await pickBackup(await renderApp(), ENGLISH_BACKUP_TEXT);
    await press('Restore');
    expect(screen.queryByRole('button', { name: 'Get started' })).toBeNull();
    await press('Undo');
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test('a rejected write is shown and keeps the data', async () => {
    const services = await renderSettings();
    services.storage.rejectsWrites = true;
    await importBackup(services);
    expect(screen.getByText(/^Not saved\. Free up space/)).toBeOnTheScreen();
    expect(await readStoredUserData(services)).toEqual(createSampleProfile());
  });

  test('an entitlement added to the file unlocks nothing', async () => {
    const services = await renderSettings();
    services.billing.currentEntitlements = () => Promise.reject(new Error('Unreachable'));
    const entitlement = { productId: 'x', kind: 'lifetime', state: 'active', expiresAt: null };
    await importBackup(
      services,
      createBackupText((backup) => (backup.entitlement = backup.data.entitlement = entitlement)),
    );
    expect([...services.storage.values.values()].join()).not.toContain('lifetime');
  });

  test('the purchase stays', async () => {
    const services = createTestServices();
    const entitlement = services.billing.grantLifetime();
    await renderSettings(services);
    services.billing.currentEntitlements = () => Promise.reject(new Error('Unreachable'));
    await importBackup(services);
    expect(JSON.parse(services.storage.values.get('arife.entitlement'))).toEqual(entitlement);
  });
});

describe('refusal', () => {
  test.each(
    [
      ['Merhaba', /^This is not a JSON file/],
      [' '.repeat(5 * 1024 * 1024 + 1), 'The file is too large. A backup is 5 MB at most.'],
      [
        createBackupText(({ data }) => (data.leaveRecords[2].start = '2026-13-01')),
        'Leave records: the “start” field of record 3 is missing or invalid.',
      ],
      [
        createBackupText(({ data }) => (data.salaryEntries[1] = 7)),
        'Salary entries: record 2 is invalid.',
      ],
      [
        createBackupText(({ data }) => data.salaryEntries.push(data.salaryEntries[0])),
        'Salary entries: record 3 has the same identifier as an earlier one.',
      ],
      [
        createBackupText(({ data }) => (data.leaveRecords = repeatRecord({}, 2001))),
        'Leave records: the backup has more than the limit of 2,000.',
      ],
      [
        createBackupText(({ data }) => delete data.profile.hireDate),
        'The backup’s “profile.hireDate” field is missing or invalid.',
      ],
    ].map(([text, message]) => ({ text, message })),
  )('the data stays and the sheet says: $message', async ({ text, message }) => {
    const services = await renderSettings();
    await pickBackup(services, text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readStoredUserData(services)).toEqual(createSampleProfile());
  });

  test('a file that cannot be read says so', async () => {
    const services = await renderSettings();
    services.backupFiles.rejectsReads = true;
    await pickBackup(services, ENGLISH_BACKUP_TEXT);
    expect(screen.getByText(/^The file could not be read/)).toBeOnTheScreen();
  });

  test('another file can be chosen from the refusal', async () => {
    const services = await renderSettings();
    await pickBackup(services, 'Merhaba');
    services.backupFiles.pickedText = ENGLISH_BACKUP_TEXT;
    await press('Choose another file');
    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });
});
