import { expect } from '@playwright/test';
import { openPreview, test } from '../support/preview';

test('leave is added, saved to the calendar and cancelled', async ({ page }) => {
  const { t, press, pickDate } = await openPreview(page, { profile: 'sample', screen: 'MyLeave' });
  const getBalance = (days: number) => page.getByText(`${days}gün kaldı`, { exact: true });
  await expect(getBalance(16)).toBeVisible();

  await press(t('leave.list.add'));
  await pickDate(t('leave.form.start'), '2027-05-14');
  await pickDate(t('leave.form.end'), '2027-05-20');
  await press(/^Kaydet$/);
  await expect(getBalance(14)).toBeVisible();

  await press('14–20 Mayıs');
  await press(t('calendarEvents.save'));
  await expect(page.getByRole('button', { name: t('calendarEvents.isSaved') })).toBeVisible();

  await press(t('leave.form.cancelLeave'));
  await expect(getBalance(16)).toBeVisible();
});

test('the balance is corrected to the figure that HR shows', async ({ page }) => {
  const { t, press, typeText } = await openPreview(page, { profile: 'sample', screen: 'MyLeave' });

  await press(t('leave.explanation.title'));
  await press(t('leave.correction.title'));
  await typeText(t('leave.correction.reportedDays'), '18,5');
  await press(/^Kaydet$/);

  await expect(page.getByText('Devreden izne senin eklediğin 6,5 gün dahil.')).toBeVisible();
});
