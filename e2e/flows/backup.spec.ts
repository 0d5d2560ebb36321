import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { createSampleProfile } from '../../dev/sampleProfiles';
import { pickBackupFile } from '../support/backupFiles';
import { openPreview, type Preview, test } from '../support/preview';

const FIXTURE_PATH = path.join(__dirname, '../../test/fixtures/backup-v1.json');

async function exportBackup({ page, press, t }: Preview, filePath: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(t('backup.export.action')),
  ]);
  await download.saveAs(filePath);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

test('an exported file restores every record on a fresh install', async ({ page }, testInfo) => {
  const renamedPath = testInfo.outputPath('DOC-0001.bin');
  await exportBackup(
    await openPreview(page, { profile: 'sample', screen: 'Settings' }),
    renamedPath,
  );

  const freshInstall = await openPreview(page);
  await pickBackupFile(freshInstall, renamedPath);
  await freshInstall.press(/^Geri yükle$/);
  await expect(page.getByText('Yedek geri yüklendi.')).toBeVisible();

  const restarted = await openPreview(page, { screen: 'Settings' });
  const backup = await exportBackup(restarted, testInfo.outputPath('second.json'));
  expect(backup.data).toEqual(createSampleProfile());
});

test('undo after an import returns to a usable onboarding screen', async ({ page }) => {
  const preview = await openPreview(page);
  await pickBackupFile(preview, FIXTURE_PATH);
  await preview.press(/^Geri yükle$/);
  await preview.press('Geri al');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await preview.press(preview.t('onboarding.welcome.start'));
  await expect(page.getByText(preview.t('onboarding.steps.schedule.title'))).toBeVisible();
});

test('deleting all data closes the sheet and returns to onboarding', async ({ page }) => {
  const { press, t } = await openPreview(page, { profile: 'sample', screen: 'Settings' });
  await press(t('backup.deletion.action'));
  await press(t('backup.deletion.confirm'));
  await expect(page.getByRole('button', { name: t('onboarding.welcome.start') })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
