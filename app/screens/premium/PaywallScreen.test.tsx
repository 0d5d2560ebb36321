import { act, screen } from '@testing-library/react-native';
import { SLOW_STORE_DELAY_MS } from '../../../dev/FakeBilling';
import { createTestServices } from '../../../test/createTestServices';
import {
  advanceTime,
  createUserData,
  flushPromises,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { press } from '../../../test/userActions';

const START_TRIAL = 'Try free for 14 days';
const RESTORE = 'Restore purchases';

function renderPaywall(billingFields = {}) {
  const services = createTestServices();
  Object.assign(services.billing, billingFields);
  return renderApp({
    services,
    userData: createUserData(),
    route: 'Paywall',
    params: { feature: 'PersonalInflation' },
  });
}

function expectFeatureOpen() {
  expect(screen.getByRole('heading', { name: /personal inflation/i })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
}

describe('plans', () => {
  test.each([
    ['Monthly', '₺49,99'],
    ['Yearly', '₺349,99'],
    ['Lifetime', '₺899,99'],
  ])('%s shows the price from the store', async (plan, price) => {
    await renderPaywall();
    expect(screen.getByRole('radio', { name: new RegExp(plan) })).toHaveTextContent(price, {
      exact: false,
    });
  });

  test('both subscriptions carry the trial badge', async () => {
    await renderPaywall();
    expect(screen.getAllByText('14 days free')).toHaveLength(2);
  });

  test('the button states the charge of the selected plan', async () => {
    await renderPaywall();
    await press(/Monthly/, 'radio');
    expect(screen.getByText(/^₺49,99 a month after the 14-day trial/)).toBeOnTheScreen();
  });

  test('a former subscriber is offered no trial', async () => {
    const services = createTestServices();
    services.billing.expire();
    await renderApp({ services, userData: createUserData(), route: 'Paywall' });
    expect(screen.queryByText(/days free/)).toBeNull();
  });
});

describe('purchase', () => {
  test('continues to the tapped feature', async () => {
    await renderPaywall();
    await press(START_TRIAL);
    expectFeatureOpen();
  });

  test.each([
    ['cancelled', /You cancelled the purchase/],
    ['networkError', /We could not reach the store/],
    ['declined', /The store declined the payment/],
    ['pending', /Your payment is waiting for approval/],
  ])('the outcome %s stays on the paywall with its notice', async (purchaseStatus, message) => {
    await renderPaywall({ purchaseStatus });
    await press(START_TRIAL);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('the approval of a pending payment continues to the feature', async () => {
    const { billing } = await renderPaywall({ purchaseStatus: 'pending' });
    await press(START_TRIAL);
    act(() => billing.approvePendingPurchase());
    await flushPromises();
    expectFeatureOpen();
  });
});

describe('a slow store', () => {
  test('shows a spinner', async () => {
    await renderPaywall({ availability: 'slow' });
    expect(screen.getByLabelText('Getting prices from the store…')).toBeOnTheScreen();
  });

  test.each(['Continue', RESTORE])('locks "%s" while the plans load', async (name) => {
    await renderPaywall({ availability: 'slow' });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('unlocks the buttons when it answers', async () => {
    await renderPaywall({ availability: 'slow' });
    await advanceTime(SLOW_STORE_DELAY_MS);
    expect(screen.getByRole('button', { name: START_TRIAL })).toBeEnabled();
  });

  test.each([START_TRIAL, RESTORE])('locks "%s" during a purchase', async (name) => {
    const { billing } = await renderPaywall();
    billing.availability = 'slow';
    await press(START_TRIAL);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('an unreachable store', () => {
  test('shows a notice', async () => {
    await renderPaywall({ availability: 'unreachable' });
    expect(screen.getByText('The store is unreachable')).toBeOnTheScreen();
  });

  test('loads the plans on a retry', async () => {
    const { billing } = await renderPaywall({ availability: 'unreachable' });
    billing.availability = 'working';
    await press('Try again');
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  test('fails a restore with a notice', async () => {
    await renderPaywall({ availability: 'unreachable' });
    await press(RESTORE);
    expect(screen.getByText(/We could not reach the store/)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('says that there is nothing to restore', async () => {
    await renderPaywall();
    await press(RESTORE);
    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  test('continues to the feature when the account holds a purchase', async () => {
    const { billing } = await renderPaywall();
    const lifetime = { productId: 'lifetime', kind: 'lifetime', state: 'active', expiresAt: null };
    jest.spyOn(billing, 'restore').mockResolvedValue([lifetime]);
    await press(RESTORE);
    expectFeatureOpen();
  });
});

test('a Premium user sees the current plan in place of the offer', async () => {
  const services = await renderPaywall();
  await press(START_TRIAL);
  await restartApp(services, { route: 'Paywall' });
  expect(screen.getByText('Your plan: Yearly')).toBeOnTheScreen();
});
