import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteExpiredShares, deviceFileSharer } from './deviceFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOUR_MS = 60 * 60 * 1000;

function listCachedFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCachedFileNames(entry) : entry.name));
}

function sharePdf(fileName) {
  const file = new File(Paths.cache, 'print.pdf');
  file.write('%PDF');
  return deviceFileSharer.shareFile({ uri: file.uri, fileName, mimeType: 'application/pdf' });
}

beforeEach(() => {
  shareAsync.mockReset();
  Paths.cache.list().forEach((entry) => entry.delete());
});

test('the share sheet receives the content under a safe name', async () => {
  await sharePdf('İzin/Örnek.pdf');
  const [uri, options] = shareAsync.mock.calls[0];
  const file = new File(uri);
  expect([file.name, await file.text(), options]).toEqual([
    'İzin Örnek.pdf',
    '%PDF',
    { mimeType: 'application/pdf' },
  ]);
});

test('a later share keeps a file that the receiving app can still be reading', async () => {
  await sharePdf('letter.pdf');
  jest.advanceTimersByTime(HOUR_MS);
  await sharePdf('letter.pdf');
  expect(listCachedFileNames()).toEqual(['letter.pdf', 'letter.pdf']);
});

test('a share deletes files that are more than a day old', async () => {
  await sharePdf('old.pdf');
  jest.advanceTimersByTime(25 * HOUR_MS);
  await sharePdf('new.pdf');
  expect(listCachedFileNames()).toEqual(['new.pdf']);
});

test('deleteExpiredShares empties the cache without another share', async () => {
  await sharePdf('old.pdf');
  jest.advanceTimersByTime(25 * HOUR_MS);
  deleteExpiredShares();
  expect(listCachedFileNames()).toEqual([]);
});

test('a failed share rejects and leaves no file', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));
  await expect(sharePdf('letter.pdf')).rejects.toThrow('No activity');
  expect(listCachedFileNames()).toEqual([]);
});
