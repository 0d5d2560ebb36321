import { press } from './userActions';

/** Presses the import control and picks a file that holds `text`. */
export async function pickBackup(services, text) {
  services.backupFiles.pickedText = text;
  await press(/^Restore from a backup/);
}

/** Returns the file that was shared last, with its `text`. */
export function getSharedFile(services) {
  const [file] = services.fileSharer.shareFile.mock.lastCall;
  return { ...file, text: services.backupFiles.files.get(file.uri) };
}
