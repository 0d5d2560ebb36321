import { expect } from '@playwright/test';
import { openPreview, test } from '../support/preview';

test('an employee types a gross and reads December from the chart', async ({ page }) => {
  const { t, typeText } = await openPreview(page, { profile: 'empty', screen: 'GrossNet' });
  await typeText(t('calculators.grossNet.amount.gross'), '100.000');

  const chart = page.getByRole('img', { name: /^Aylara göre net maaş/ });
  const { width, height } = await chart.boundingBox();
  await chart.click({ position: { x: width - 28, y: height / 2 } });

  await expect(page.getByText('Aralık kesintileri')).toBeVisible();
  await expect(page.getByText('−₺15.645,78')).toBeVisible();
});

test('a laid-off employee types the new cap for an exact total', async ({ page }) => {
  const { t, typeText } = await openPreview(page, {
    profile: 'sample',
    screen: 'Severance',
    today: '2034-09-02',
  });
  await typeText(t('calculators.severance.gross'), '900.000');
  await expect(page.getByText(t('calculators.severance.totalAtLeast'))).toBeVisible();

  await typeText(t('calculators.severance.typedCap'), '800.000');

  await expect(page.getByText(t('calculators.severance.total'), { exact: true })).toBeVisible();
  await expect(page.getByText('₺12.000.000,00')).toBeVisible();
});

test('a tenant moves the renewal to a month with a known rate', async ({ page }) => {
  const { t, pickDate } = await openPreview(page, { profile: 'sample', screen: 'RentIncrease' });

  await pickDate(t('calculators.rent.renewalDate'), '2026-12-20');

  await expect(page.getByText('₺35.405,10', { exact: true })).toBeVisible();
});

test('a loss keeps its colour after a gain was shown', async ({ page }) => {
  const { t, typeText } = await openPreview(page, {
    profile: 'empty',
    screen: 'RaiseVsInflation',
    today: '2026-06-01',
  });
  const getAmount = (label) => page.getByText(label).locator('..').getByText('₺');
  await typeText(t('calculators.raise.oldSalary'), '50.000');
  await typeText(t('calculators.raise.newSalary'), '51.000');
  await typeText(t('calculators.raise.newSalary'), '90.000');
  await getAmount(t('calculators.raise.surplus')).waitFor();

  await typeText(t('calculators.raise.newSalary'), '51.000');

  await expect(getAmount(t('calculators.raise.shortfall'))).not.toHaveClass(/text-green-strong/);
});
