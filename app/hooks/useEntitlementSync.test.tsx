import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import {
  advanceTime,
  createUserData,
  flushPromises,
  renderApp,
  restartApp,
} from '../../test/renderApp';
import { moveAppToForeground, press } from '../../test/userActions';

const TRIAL_END = new Date('2027-01-24T07:00:00.000Z');

function getStoredEntitlement({ storage }) {
  return JSON.parse(storage.values.get('arife.entitlement') ?? 'null');
}

function renderWithTrial() {
  const services = createTestServices();
  services.billing.grantTrial();
  return renderApp({ services, userData: createUserData(), route: 'Settings' });
}

test('a purchase that completed while the app was closed is stored on start', async () => {
  expect(getStoredEntitlement(await renderWithTrial())).toEqual({
    productId: 'app.arife.premium.yearly',
    kind: 'yearly',
    state: 'trial',
    expiresAt: '2027-01-24T07:00:00.000Z',
  });
});

test('an unreachable store leaves the stored entitlement in place', async () => {
  const services = await renderWithTrial();
  services.billing.availability = 'unreachable';
  await restartApp(services, { route: 'Settings' });
  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
});

test.each(['unreachable', 'slow'])(
  'the entitlement expires by date while the store is %s',
  async (availability) => {
    const services = await renderWithTrial();
    services.billing.availability = availability;
    services.clock.now = TRIAL_END;
    await moveAppToForeground();
    expect(getStoredEntitlement(services).state).toBe('expired');
  },
);

test('the entitlement expires while the app stays open', async () => {
  const services = await renderWithTrial();
  services.clock.now = new Date(TRIAL_END.getTime() - 60_000);
  await moveAppToForeground();
  services.clock.now = TRIAL_END;
  await advanceTime(60_000);
  expect(screen.getByText(/^Your Premium has ended/)).toBeOnTheScreen();
});

test('a renewal extends the entitlement', async () => {
  const services = await renderWithTrial();
  services.clock.now = TRIAL_END;
  act(() => void services.billing.grantSubscription('yearly'));
  await flushPromises();
  expect(getStoredEntitlement(services).expiresAt).toBe('2028-01-24T07:00:00.000Z');
});

test('an answer that the store gave before a purchase does not revoke it', async () => {
  const services = createTestServices();
  let resolveQuery;
  jest
    .spyOn(services.billing, 'currentEntitlements')
    .mockRejectedValue(new Error('The store is unreachable.'))
    .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
  await renderApp({ services, userData: createUserData(), route: 'Paywall' });
  await press('Try free for 14 days');
  resolveQuery([]);
  await flushPromises();
  expect(getStoredEntitlement(services).state).toBe('trial');
});
