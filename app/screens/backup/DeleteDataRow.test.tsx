import { screen } from '@testing-library/react-native';
import { createSampleProfile } from '../../../dev/sampleProfiles';
import { getSharedFile } from '../../../test/backupActions';
import { readStoredUserData, renderApp } from '../../../test/renderApp';
import { press } from '../../../test/userActions';
import { INITIAL_USER_DATA } from '../../domain/userData';

async function openConfirmation() {
  const services = await renderApp({ userData: createSampleProfile(), route: 'Settings' });
  await press(/^Delete all my data/);
  return services;
}

test('the confirmation says that calendar events stay', async () => {
  await openConfirmation();
  expect(screen.getByText(/^Events that you saved stay in your calendar/)).toBeOnTheScreen();
});

test('cancelling deletes nothing', async () => {
  const services = await openConfirmation();
  await press('Cancel');
  expect(await readStoredUserData(services)).toEqual(createSampleProfile());
});

test('a backup can be exported from the confirmation', async () => {
  const services = await openConfirmation();
  await press('Export a backup first');
  expect(JSON.parse(getSharedFile(services).text).data).toEqual(createSampleProfile());
});

test('confirming resets the data and returns to onboarding', async () => {
  const services = await openConfirmation();
  await press('Delete for good');
  expect(await readStoredUserData(services)).toEqual(INITIAL_USER_DATA);
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('confirming cancels every notification', async () => {
  const services = await openConfirmation();
  expect(services.notifier.listPending()).not.toEqual([]);
  await press('Delete for good');
  expect(services.notifier.listPending()).toEqual([]);
});
