import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deviceBackupFiles } from './deviceBackupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** Makes the picker return a copy that holds `text`, with no size and a generic type. */
function preparePickedCopy(text) {
  const copy = new File(Paths.cache, 'DOC-0001.bin');
  copy.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: copy.name, mimeType: 'application/octet-stream' }],
  });
  return copy;
}

test('a temporary file holds the latest text', async () => {
  await deviceBackupFiles.writeTemporaryFile('earlier, longer text');
  const uri = await deviceBackupFiles.writeTemporaryFile('Örnek');
  expect(await new File(uri).text()).toBe('Örnek');
});

test('the picker accepts any file type and makes exactly one copy', async () => {
  preparePickedCopy('{}');
  await deviceBackupFiles.pickFile(10);
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: Platform.select({ android: true, ios: false }),
  });
});

test('a file at the size limit is read', async () => {
  preparePickedCopy('{}');
  const { bytes } = await deviceBackupFiles.pickFile(2);
  expect([...bytes]).toEqual([0x7b, 0x7d]);
});

test('a file above the size limit is too large', async () => {
  preparePickedCopy('{ }');
  expect(await deviceBackupFiles.pickFile(2)).toEqual({ status: 'tooLarge' });
});

test.each([
  ['read', 10],
  ['too large', 1],
])('the picked copy is deleted when it is %s', async (_description, maximumBytes) => {
  const copy = preparePickedCopy('{}');
  await deviceBackupFiles.pickFile(maximumBytes);
  expect(copy.exists).toBe(false);
});

test('closing the picker is a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceBackupFiles.pickFile(10)).toEqual({ status: 'cancelled' });
});
