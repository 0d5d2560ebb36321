import { expect } from '@playwright/test';
import { openPreview, test } from '../support/preview';

test('a lifetime purchase continues to the tapped Premium feature', async ({ page }) => {
  const { press, t } = await openPreview(page, { profile: 'sample', screen: 'Salary' });
  await press(t('insights.titles.PurchasingPower'));
  await press(t('premium.plans.lifetime'), 'radio');
  await press(t('premium.buy'));

  await expect(
    page.getByRole('heading', { name: t('insights.titles.PurchasingPower') }),
  ).toBeVisible();
  await expect(page.getByText(t('premium.locked.title'))).toBeHidden();
});

test('a trial started from Settings shows its end date there', async ({ page }) => {
  const { press, t } = await openPreview(page, { profile: 'sample', screen: 'Settings' });
  await press(t('premium.seePlans'));
  await press(t('premium.startTrial', { count: 14 }));
  await press(t('common.done'));

  await expect(page.getByRole('heading', { name: t('premium.title') })).toBeHidden();
  await expect(page.getByText('Ücretsiz deneme bitişi: 24 Ocak 2027')).toBeVisible();
});
