import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { createUserData, renderApp } from '../../../../test/renderApp';
import { press } from '../../../../test/userActions';

function renderSettings(prepareBilling = () => undefined) {
  const services = createTestServices();
  prepareBilling(services.billing);
  return renderApp({ services, userData: createUserData(), route: 'Settings' });
}

test('a free user can open the paywall', async () => {
  await renderSettings();
  await press('See plans');
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

test('a trial shows its last date', async () => {
  await renderSettings((billing) => billing.grantTrial());
  expect(screen.getByText('Free trial ends on 24 January 2027')).toBeOnTheScreen();
});

test('an estimated expiry is not shown as a date', async () => {
  await renderSettings((billing) => (billing.grantSubscription('yearly').isExpiryEstimated = true));
  expect(screen.getByText('Your subscription is active')).toBeOnTheScreen();
});

test('a subscription links to the subscription page of its store', async () => {
  const { system } = await renderSettings((billing) => billing.grantSubscription('monthly'));
  await press('Manage subscription');
  expect(system.openUrl).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/account/subscriptions'
      : 'https://play.google.com/store/account/subscriptions',
  );
});

test('a lifetime purchase has no subscription to manage', async () => {
  await renderSettings((billing) => billing.grantLifetime());
  expect(screen.queryByRole('button', { name: 'Manage subscription' })).toBeNull();
});
