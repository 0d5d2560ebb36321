import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { openPreview, test } from '../support/preview';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

test('adds an option of the ranked list to My Leave', async ({ page }) => {
  const { t, press, typeText } = await openPreview(page, { profile: 'empty', screen: 'Optimizer' });

  await typeText(t('optimizer.budget.field'), '4');
  await press('1,5 gün izinle 9 gün tatil', 'radio');
  await press(/^Ramazan Bayramı, 6–14 Mart/);
  await press(t('optimizer.detail.add'));
  await press(t('optimizer.detail.openMyLeave'));

  await expect(page.getByRole('button', { name: /8–12 Mart/ })).toBeVisible();
});

test('raises the budget to its maximum while the plus button is held', async ({ page }) => {
  const { t, typeText } = await openPreview(page, { profile: 'empty', screen: 'Optimizer' });
  const label = t('optimizer.budget.field');
  await typeText(label, '55');

  await page.getByRole('button', { name: t('common.increase', { label }) }).hover();
  await page.mouse.down();

  await expect(page.getByRole('textbox', { name: label })).toHaveValue('60');
});

test('shares the year plan as a PNG of 1080 by 1920 pixels', async ({ page }) => {
  const { t, press } = await openPreview(page, { profile: 'sample', screen: 'Optimizer' });
  await press(t('optimizer.views.yearPlan'), 'tab');
  await press(t('yearPlan.share'));

  const downloadPromise = page.waitForEvent('download');
  await press(new RegExp(`^${t('story.share')}$`));
  const png = await readFile(await (await downloadPromise).path());

  expect([png.readUInt32BE(PNG_WIDTH_OFFSET), png.readUInt32BE(PNG_HEIGHT_OFFSET)]).toEqual([
    1080, 1920,
  ]);
});
