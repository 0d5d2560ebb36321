import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from './FileSharer';
import { toSafeFileName } from './safeFileName';

/** The receiving app can still be reading or uploading the file after the share sheet closes. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Holds one directory per share, named by its timestamp, so equal file names do not collide. */
const getSharesDirectory = () => new Directory(Paths.cache, 'shares');

/** Call at app start; each share calls it too. */
export function deleteExpiredShares(): void {
  try {
    const sharesDirectory = getSharesDirectory();
    if (!sharesDirectory.exists) return;
    for (const share of sharesDirectory.list())
      if (Math.abs(Date.now() - Number(share.name)) > RETENTION_MS) share.delete();
  } catch {
    // The system can clear the cache concurrently. The next call deletes whatever remains.
  }
}

export const deviceFileSharer: FileSharer = {
  async shareFile({ uri, fileName, mimeType }) {
    deleteExpiredShares();
    const file = new File(uri);
    try {
      const directory = new Directory(getSharesDirectory(), String(Date.now()));
      directory.create({ intermediates: true });
      // `move` also updates `file.uri`.
      await file.move(new File(directory, toSafeFileName(fileName)));
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
  },
};
