import { screen } from '@testing-library/react-native';
import { RENT, renderWithReminders } from '../../../../test/renderWithReminders';
import { press } from '../../../../test/userActions';

const renderSettings = (notifier) => renderWithReminders([RENT], { route: 'Settings', notifier });

test('the row shows the permission that the user has just granted', async () => {
  await renderSettings({ status: 'undetermined' });
  await press(/tap to allow/);
  expect(screen.getByRole('button', { name: /^Notifications/ })).toHaveTextContent(
    /NotificationsOn/,
  );
});

test('granting from the row schedules the stored reminders', async () => {
  const { notifier } = await renderSettings({ status: 'undetermined' });
  await press(/tap to allow/);
  expect(notifier.pending.size).toBe(12);
});

test('a denied permission leads to the system settings', async () => {
  const { system } = await renderSettings({ status: 'denied' });
  await press(/turn on in your phone’s settings/);
  expect(system.openSettings).toHaveBeenCalledTimes(1);
});

test('a failed request is shown', async () => {
  const requestPermission = () => Promise.reject(new Error('The prompt is unavailable.'));
  await renderSettings({ status: 'undetermined', requestPermission });
  await press(/tap to allow/);
  expect(screen.getByText(/could not ask for permission/)).toBeOnTheScreen();
});
