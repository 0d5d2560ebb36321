import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { flushPromises, renderApp } from '../../test/renderApp';
import { RENT, renderWithReminders } from '../../test/renderWithReminders';
import { createLocalizer } from '../i18n/localizer';

const { t } = createLocalizer('en');

async function tapNotification(notifier, id = notifier.listPending()[0].id) {
  act(() => notifier.tapNotification(id));
  await flushPromises();
}

test('a tapped reminder opens Payments', async () => {
  const { notifier } = await renderWithReminders([RENT]);
  await tapNotification(notifier);
  expect(screen.getByRole('heading', { name: 'Payments' })).toBeOnTheScreen();
});

test('a reminder that starts the app opens Payments', async () => {
  const services = await renderWithReminders([RENT]);
  screen.unmount();
  services.notifier.tapNotification(services.notifier.listPending()[0].id);
  await renderApp({ services });
  expect(screen.getByRole('heading', { name: 'Payments' })).toBeOnTheScreen();
});

test('a tapped payday summary opens the pay-period summary', async () => {
  const services = createTestServices();
  services.billing.grantLifetime();
  await renderWithReminders([], { services });
  await tapNotification(services.notifier);
  expect(
    screen.getByRole('heading', { name: t('insights.titles.PayPeriodSummary') }),
  ).toBeOnTheScreen();
});

test('a tap during onboarding requests no route', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const { notifier } = await renderApp();
  await tapNotification(notifier, 'reminder:deleted');
  // React Navigation logs an error for a route that does not exist.
  expect(consoleError).not.toHaveBeenCalled();
});
