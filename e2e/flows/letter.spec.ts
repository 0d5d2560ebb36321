import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createEmptyProfile } from '../../dev/sampleProfiles';
import { openPreview, test } from '../support/preview';

const LETTER = {
  screen: 'LetterPreview',
  params: { leaveRange: { start: '2027-03-08', end: '2027-03-12' } },
};

test('a record becomes a PDF with a readable name', async ({ page }) => {
  const { press, t } = await openPreview(page, { profile: 'sample', screen: 'LetterSelection' });
  await press('4–5 Şubat');
  const [download] = await Promise.all([page.waitForEvent('download'), press(t('letter.share'))]);

  expect(download.suggestedFilename()).toBe(
    'Yıllık Ücretli İzin Dilekçesi - 2027-02-04 - Örnek Çalışan.pdf',
  );
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a typed name with markup appears literally in the letter', async ({ page }) => {
  const { press, typeText, t } = await openPreview(page, { profile: 'empty', ...LETTER });
  await typeText(t('settings.profile.fullName'), "<b>O'Neil & Işık</b>");
  await press(t('letter.applicant.submit'));

  await expect(page.frameLocator('iframe').getByText("<b>O'Neil & Işık</b>")).toBeVisible();
});

test('the letter prints on one page with the widest 80-character names', async ({ page }) => {
  const name = 'W'.repeat(80);
  const profile = {
    ...createEmptyProfile().profile,
    fullName: name,
    jobTitle: name,
    employer: name,
  };
  await openPreview(page, { profile: 'empty', data: { profile }, ...LETTER });
  const html = await page.locator('iframe').getAttribute('srcdoc');

  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
