import { createBackupText } from '../../test/fixtures/backupFixtures';
import { pickBackupFile } from '../support/backupFiles';
import type { Preview } from '../support/preview';
import type { Scene } from '../support/scenes';

const SETTINGS = { profile: 'sample', screen: 'Settings' };

const pickText = (text: string) => (preview: Preview) =>
  pickBackupFile(preview, {
    name: 'yedek.json',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });

const pickFixture = pickText(createBackupText());

export const scenes: Scene[] = [
  {
    name: 'backup-exported',
    parameters: SETTINGS,
    prepare: ({ press, t }) => press(t('backup.export.action')),
  },
  {
    name: 'backup-export-failed',
    parameters: { ...SETTINGS, sharing: 'failing' },
    prepare: ({ press, t }) => press(t('backup.export.action')),
  },
  { name: 'backup-preview-onboarding', parameters: { theme: 'system' }, prepare: pickFixture },
  {
    name: 'backup-preview-large',
    parameters: { ...SETTINGS, profile: 'large' },
    prepare: pickText(
      createBackupText(
        ({ data }) => (data.profile.fullName = 'Uzun Adlı Örnek Çalışan '.repeat(3)),
      ),
    ),
  },
  {
    name: 'backup-preview-calendar-events',
    parameters: {
      profile: 'sample',
      screen: 'LeaveForm',
      params: { recordId: 'leave-2027-02-04' },
    },
    async prepare(preview) {
      const { page, press, t } = preview;
      await press(t('calendarEvents.save'));
      await page.getByRole('button', { name: t('calendarEvents.isSaved') }).waitFor();
      await press(t('common.back'));
      await press(t('settings.title'));
      await pickFixture(preview);
    },
  },
  {
    name: 'backup-refused',
    parameters: SETTINGS,
    prepare: pickText(createBackupText(({ data }) => (data.leaveRecords[2].start = '2026-13-01'))),
  },
  {
    name: 'backup-delete-all',
    parameters: SETTINGS,
    prepare: ({ press, t }) => press(t('backup.deletion.action')),
  },
  { name: 'recovery-read-rejected', parameters: { profile: 'sample', storage: 'rejectsReads' } },
  { name: 'recovery-corrupt', parameters: { profile: 'sample', storage: 'corrupt' } },
  { name: 'recovery-newer-version', parameters: { profile: 'sample', storage: 'newerVersion' } },
  {
    name: 'recovery-import',
    parameters: { profile: 'sample', storage: 'corrupt' },
    prepare: pickFixture,
  },
  {
    name: 'recovery-fresh-start',
    parameters: { profile: 'sample', storage: 'corrupt' },
    prepare: ({ press, t }) => press(t('backup.freshStart.action')),
  },
  { name: 'privacy', parameters: { profile: 'sample', screen: 'Privacy' } },
  { name: 'about', parameters: { profile: 'sample', screen: 'About' } },
];
