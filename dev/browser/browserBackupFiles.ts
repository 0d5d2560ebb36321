import type { BackupFiles } from '../../app/services/backupFiles/BackupFiles';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserBackupFiles: BackupFiles = {
  writeTemporaryFile: async (text) =>
    URL.createObjectURL(new Blob([text], { type: 'application/json' })),

  async pickFile(maximumBytes) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maximumBytes) return { status: 'tooLarge' };
    return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
