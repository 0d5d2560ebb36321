import { expect } from '@playwright/test';
import { openPreview, test } from '../support/preview';

test('a tenant adds the rent, marks it as paid and undoes that', async ({ page }) => {
  const { t, press, typeText, selectOption } = await openPreview(page, {
    profile: 'empty',
    screen: 'Payments',
    notifications: 'deniesPrompt',
  });

  await press(t('payments.add'));
  await selectOption(t('payments.form.kind'), 'Kira');
  await typeText(t('payments.form.amount'), '27.000');
  await typeText(t('payments.form.dueDay'), '20');
  await expect(page.getByText('Sıradaki hatırlatma: 18 Ocak')).toBeVisible();
  await press(t('common.save'));

  const rentRow = page.getByRole('button', { name: 'Kira 20 Ocak · ₺27.000' });
  await expect(page.getByRole('button', { name: t('common.openSettings') })).toBeVisible();
  await rentRow.click();
  await press(t('payments.details.markPaid', { month: 'Ocak' }));
  await expect(rentRow).toContainText('Ödendi');
  await press(t('common.undo'));
  await expect(rentRow).toContainText('10 gün');
});

test('a card holder compares statement days and creates the reminder', async ({ page }) => {
  const { t, press, typeText } = await openPreview(page, {
    profile: 'sample',
    screen: 'Payments',
    data: { paymentReminders: [] },
  });

  await press(t('payments.planner.title'));
  await typeText(t('payments.planner.currentDay'), '10');
  await expect(page.getByText('Ayda ortalama 22 gün kazanırsın')).toBeVisible();
  await press(t('payments.planner.createReminder'));

  await expect(page.getByRole('button', { name: 'Kredi kartı 12 Ocak' })).toBeVisible();
});
