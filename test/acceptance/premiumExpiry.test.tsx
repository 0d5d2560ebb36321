import { act, screen } from '@testing-library/react-native';
import { isPaydaySummaryId } from '../../app/services/notifier/notificationRequests';
import { createSampleProfile } from '../../dev/sampleProfiles';
import { createTestServices } from '../createTestServices';
import { flushPromises, readStoredUserData, renderApp } from '../renderApp';
import { press } from '../userActions';

const LOCKED_HEADING = { name: 'Your Premium has ended' };

const PREMIUM_ROUTES = [
  'PayPeriodSummary',
  'PurchasingPower',
  'PersonalInflation',
  'MinimumWageHistory',
];

const FREE_ROUTES = [
  'Home',
  'Optimizer',
  'MyLeave',
  'Salary',
  'SalaryHistory',
  'GrossNet',
  'RaiseVsInflation',
  'Severance',
  'RentIncrease',
  'Payments',
  'CardDayPlanner',
  'LetterSelection',
];

function renderSubscriber(route, userData = createSampleProfile()) {
  const services = createTestServices();
  services.billing.grantSubscription('monthly');
  return renderApp({ services, userData, route });
}

async function expireSubscription({ billing }) {
  act(() => billing.expire());
  await flushPromises();
}

test.each(PREMIUM_ROUTES)('expiry locks %s while it is open', async (route) => {
  await expireSubscription(await renderSubscriber(route));
  expect(screen.getByRole('heading', LOCKED_HEADING)).toBeOnTheScreen();
});

test.each(FREE_ROUTES)('expiry leaves %s open', async (route) => {
  const services = await renderSubscriber(route);
  const [heading] = screen.getAllByRole('heading');
  await expireSubscription(services);
  expect(heading).toBeOnTheScreen();
  expect(screen.queryByRole('heading', LOCKED_HEADING)).toBeNull();
});

test('expiry cancels the payday notifications', async () => {
  const services = await renderSubscriber('Home');
  const hasPaydaySummary = () => [...services.notifier.pending.keys()].some(isPaydaySummaryId);
  expect(hasPaydaySummary()).toBe(true);
  await expireSubscription(services);
  expect(hasPaydaySummary()).toBe(false);
});

test('expiry deletes no data', async () => {
  const userData = { ...createSampleProfile(), spendWeights: [{ category: 'food', share: 1 }] };
  const services = await renderSubscriber('PersonalInflation', userData);
  await expireSubscription(services);
  expect(await readStoredUserData(services)).toEqual(userData);
});

test('a new subscription reopens the locked feature', async () => {
  await expireSubscription(await renderSubscriber('PurchasingPower'));
  await press('See plans');
  await press('Subscribe');
  expect(screen.getByRole('radio', { name: 'Gold' })).toBeOnTheScreen();
});
