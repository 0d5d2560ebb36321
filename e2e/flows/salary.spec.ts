import { expect } from '@playwright/test';
import { openPreview, test } from '../support/preview';

test('a user adds two salaries and sees their value and the raise', async ({ page }) => {
  const { t, press, typeText, pickDate } = await openPreview(page, {
    profile: 'empty',
    screen: 'Salary',
  });

  await press(t('salary.add'));
  await typeText(t('salary.netSalary'), '72.500');
  await press(t('common.save'));
  await expect(page.getByText('$1.403')).toBeVisible();
  await expect(page.getByText('Örnek kurlar · 31 Aralık 2026')).toBeVisible();

  await press(t('salary.history.title'));
  await press(t('salary.add'));
  await typeText(t('salary.netSalary'), '58000');
  await pickDate(t('salary.form.effectiveDate'), '2026-01-01');
  await press(t('common.save'));
  await expect(page.getByRole('button', { name: /₺72\.500/ })).toContainText('+%25');
});

test('a Premium user touches the chart to read a month', async ({ page }) => {
  const { t, press } = await openPreview(page, {
    profile: 'sample',
    screen: 'Salary',
    premium: 'lifetime',
  });

  await press(t('insights.titles.PurchasingPower'));
  await press(t('salary.assets.usd'), 'radio');
  const chart = page.getByRole('img', { name: t('insights.salaryIn.usd') });
  await chart.click();

  await expect(page.getByText(/^\S+ 202[23]$/)).toBeVisible();
});
