import { screen } from '@testing-library/react-native';
import { createUserData, readStoredUserData, renderApp } from '../../../test/renderApp';
import { press } from '../../../test/userActions';

function openForm(paydayRule = null) {
  return renderApp({
    userData: createUserData({ profile: { paydayRule } }),
    route: 'PaydaySettings',
  });
}

test('previews a payday that moves off a Sunday', async () => {
  await openForm();
  await press('Day 17 of each month', 'radio');

  expect(screen.getByText('15 January')).toBeOnTheScreen();
  expect(screen.getByText('Moved: 17 January is not a working day.')).toBeOnTheScreen();
});

test('replaces a day of the month with the last working day', async () => {
  const services = await openForm({ type: 'day', day: 15 });
  await press('Last working day', 'radio');
  await press('Save');

  expect((await readStoredUserData(services)).profile.paydayRule).toEqual({ type: 'lastWorking' });
});

test('goes back after saving', async () => {
  await openForm();
  await press('Day 1 of each month', 'radio');
  await press('Save');

  expect(screen.queryByText('Which day of the month?')).toBeNull();
});

test('removes the payday', async () => {
  const services = await openForm({ type: 'day', day: 15 });
  await press('Clear the selection');
  await press('Save');

  expect((await readStoredUserData(services)).profile.paydayRule).toBeNull();
});
