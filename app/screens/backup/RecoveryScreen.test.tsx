import { screen } from '@testing-library/react-native';
import { getSharedFile, pickBackup } from '../../../test/backupActions';
import { createTestServices } from '../../../test/createTestServices';
import backupV1 from '../../../test/fixtures/backup-v1.json';
import { createBackupText } from '../../../test/fixtures/backupFixtures';
import { createUserData, readStoredUserData, renderApp } from '../../../test/renderApp';
import { press } from '../../../test/userActions';
import { serializeUserData, USER_DATA_KEY } from '../../store/userDataStorage';

const VALID_TEXT = serializeUserData(createUserData());
const CORRUPT_TEXT = '{"version":1,"data":{"pro';

function renderWithStorage({ text = CORRUPT_TEXT, rejectsReads = false } = {}) {
  const services = createTestServices();
  services.storage.values.set(USER_DATA_KEY, text);
  services.storage.rejectsReads = rejectsReads;
  return renderApp({ services });
}

const getStoredText = ({ storage }) => storage.values.get(USER_DATA_KEY);

test.each([
  ['a rejected read', { text: VALID_TEXT, rejectsReads: true }, 'Your data cannot be reached'],
  ['a corrupt value', { text: CORRUPT_TEXT }, 'Your data could not be opened'],
  ['a newer version', { text: '{"version":2}' }, 'Arife needs an update'],
])('%s is explained and the stored value stays', async (_description, storage, title) => {
  const services = await renderWithStorage(storage);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(getStoredText(services)).toBe(storage.text);
});

test('a retry opens the app once storage responds', async () => {
  const services = await renderWithStorage({ text: VALID_TEXT, rejectsReads: true });
  services.storage.rejectsReads = false;
  await press('Try again');
  expect(screen.getByLabelText('My Leave')).toBeOnTheScreen();
});

test('a failed retry says so', async () => {
  await renderWithStorage();
  await press('Try again');
  expect(screen.getByText('The data still could not be opened.')).toBeOnTheScreen();
});

test('the raw export is the stored text', async () => {
  const services = await renderWithStorage();
  await press(/^Export the raw data/);
  expect(getSharedFile(services)).toMatchObject({
    fileName: 'Arife-raw-data-2027-01-10.json',
    text: CORRUPT_TEXT,
  });
});

test('an import warns before it overwrites the unreadable data', async () => {
  const services = await renderWithStorage();
  await pickBackup(services, createBackupText());
  expect(screen.getByText(/is deleted for good and replaced by the backup/)).toBeOnTheScreen();
  expect(getStoredText(services)).toBe(CORRUPT_TEXT);
});

test('a confirmed import replaces the unreadable data', async () => {
  const services = await renderWithStorage();
  await pickBackup(services, createBackupText());
  await press('Delete and restore');
  expect(await readStoredUserData(services)).toEqual(backupV1.data);
});

test('an import over unreadable data offers no undo', async () => {
  await pickBackup(await renderWithStorage(), createBackupText());
  await press('Delete and restore');
  expect(screen.getByText('Yedek geri yüklendi.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Geri al' })).toBeNull();
});

test('a cancelled fresh start keeps the stored value', async () => {
  const services = await renderWithStorage();
  await press(/^Start afresh/);
  await press('Cancel');
  expect(getStoredText(services)).toBe(CORRUPT_TEXT);
});

test('a confirmed fresh start opens onboarding', async () => {
  await renderWithStorage();
  await press(/^Start afresh/);
  await press('Delete and start again');
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
