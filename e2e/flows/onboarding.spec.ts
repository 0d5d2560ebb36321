import { expect } from '@playwright/test';
import { openPreview, type Preview, test } from '../support/preview';

async function completeOnboarding({ page, t, press, typeText, pickDate }: Preview) {
  await press(t('onboarding.welcome.start'));
  await press(t('onboarding.next'));
  await pickDate(t('settings.dates.hireDate'), '2019-09-02');
  await press(t('onboarding.next'));
  await press('Her ayın 15. günü', 'radio');
  await press(t('onboarding.next'));
  await typeText(t('settings.salary.label'), '72.500');
  await press(t('onboarding.finish'));
  await page.getByRole('tab', { name: t('common.tabs.home') }).waitFor();
}

test('leads a fresh install from onboarding to the best break', async ({ page }) => {
  const preview = await openPreview(page);
  const { t, press } = preview;
  await completeOnboarding(preview);

  await press(t('common.tabs.optimizer'), 'tab');
  await press(/^Ramazan Bayramı, 6–11 Mart/);

  await expect(page.getByText('12 Mart, Cuma')).toBeVisible();
});

test('keeps the answers after a reload', async ({ page }) => {
  const preview = await openPreview(page);
  await completeOnboarding(preview);

  await page.reload();
  await preview.press(preview.t('settings.title'));

  for (const name of ['İşe giriş: 2 Eylül 2019', 'Her ayın 15. günü', '₺72.500'])
    await expect(page.getByRole('button', { name })).toBeVisible();
});

test('ranks the breaks of a fresh install for a typed budget', async ({ page }) => {
  const preview = await openPreview(page);
  const { t, press, typeText } = preview;
  await completeOnboarding(preview);

  await press(t('common.tabs.optimizer'), 'tab');
  await typeText(t('optimizer.budget.field'), '4');

  const cards = page.getByRole('button', { name: /^\S+ Bayramı, / });
  await expect(cards.nth(0)).toHaveAccessibleName(/^Ramazan Bayramı, 6–11 Mart/);
  await expect(cards.nth(1)).toHaveAccessibleName(/^Cumhuriyet Bayramı, 28–31 Ekim/);
});

test('keeps a stored budget after a reload', async ({ page }) => {
  const preview = await openPreview(page);
  const { t, press, typeText } = preview;
  await completeOnboarding(preview);
  await press(t('common.tabs.optimizer'), 'tab');
  await typeText(t('optimizer.budget.field'), '4');
  // The budget is stored after a pause.
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"budgetDays":4'));

  await page.reload();
  await press(t('common.tabs.optimizer'), 'tab');

  await expect(page.getByRole('textbox', { name: t('optimizer.budget.field') })).toHaveValue('4');
});
