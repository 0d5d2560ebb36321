import type { FileChooser } from '@playwright/test';
import type { Preview } from './preview';

/** Presses the import control, answers the file chooser with `file` and waits for the sheet. */
export async function pickBackupFile(
  { page, press, t }: Preview,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(t('backup.import.action')),
  ]);
  await chooser.setFiles(file);
  await page.getByRole('dialog').waitFor();
}
