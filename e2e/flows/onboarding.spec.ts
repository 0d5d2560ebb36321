import { expect } from '@playwright/test';
import { openPreview, test } from '../support/preview';

test('leads a fresh install from onboarding to a break, and keeps its data on reload', async ({
  page,
}) => {
  const { t, press, typeText, pickDate } = await openPreview(page);

  await press(t('onboarding.welcome.start'));
  await press(t('onboarding.next'));
  await pickDate(t('settings.dates.hireDate'), '2019-09-02');
  await press(t('onboarding.next'));
  await press('Her ayın 15. günü', 'radio');
  await press(t('onboarding.next'));
  await typeText(t('settings.salary.label'), '72.500');
  await press(t('onboarding.finish'));

  await press(t('common.tabs.optimizer'), 'tab');
  await typeText(t('optimizer.budget.field'), '4');
  const cards = page.getByRole('button', { name: /^\S+ Bayramı, / });
  await expect(cards.nth(0)).toHaveAccessibleName(/^Ramazan Bayramı, 6–11 Mart/);
  await expect(cards.nth(1)).toHaveAccessibleName(/^Cumhuriyet Bayramı, 28–31 Ekim/);
  await cards.first().click();
  await expect(page.getByText('12 Mart, Cuma')).toBeVisible();

  await page.reload();

  await press(t('common.tabs.optimizer'), 'tab');
  await expect(page.getByRole('textbox', { name: t('optimizer.budget.field') })).toHaveValue('4');
  await press(t('common.tabs.home'), 'tab');
  await press(t('settings.title'));
  for (const name of ['İşe giriş: 2 Eylül 2019', 'Her ayın 15. günü', '₺72.500'])
    await expect(page.getByRole('button', { name })).toBeVisible();
});
