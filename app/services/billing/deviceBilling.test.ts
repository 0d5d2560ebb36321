import { requireOptionalNativeModule } from 'expo';
import { deviceBilling } from './deviceBilling';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const YEARLY = 'app.arife.premium.yearly';
const LIFETIME = 'app.arife.premium.lifetime';
const REGULAR_PHASE = { price: 349.99, displayPrice: '₺349,99', period: 'P1Y' };
const TRIAL_PHASE = { price: 0, displayPrice: 'Free', period: 'P2W' };
const LIFETIME_ENTITLEMENT = {
  productId: LIFETIME,
  kind: 'lifetime',
  state: 'active',
  expiresAt: null,
};

function installModule({
  offers = [{ phases: [REGULAR_PHASE] }],
  purchases = [],
  result = { resultCode: 0, purchases },
} = {}) {
  const nativeModule = {
    getProducts: jest.fn(async (productIds) =>
      productIds.map((productId) => ({ productId, offers })),
    ),
    purchase: jest.fn(async () => result),
    getPurchases: jest.fn(async () => purchases),
    syncPurchases: jest.fn(async () => undefined),
    acknowledgePurchase: jest.fn(async () => undefined),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  requireOptionalNativeModule.mockReturnValue(nativeModule);
  return nativeModule;
}

async function getYearlyProduct() {
  return (await deviceBilling.getProducts()).find(({ kind }) => kind === 'yearly');
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-10T07:00:00.000Z')));

describe('getProducts', () => {
  test('queries subscriptions and the one-time product separately', async () => {
    const { getProducts } = installModule();
    await deviceBilling.getProducts();
    expect(getProducts.mock.calls).toEqual([
      [['app.arife.premium.monthly', YEARLY], true],
      [[LIFETIME], false],
    ]);
  });

  test('gives the regular price of a plan that starts with a trial', async () => {
    installModule({ offers: [{ phases: [TRIAL_PHASE, REGULAR_PHASE] }] });
    expect(await getYearlyProduct()).toMatchObject({ price: 349.99, displayPrice: '₺349,99' });
  });

  test.each(['P2W', 'P14D', 'P1W7D'])('reads the trial period %s as 14 days', async (period) => {
    installModule({ offers: [{ phases: [{ ...TRIAL_PHASE, period }, REGULAR_PHASE] }] });
    expect((await getYearlyProduct()).trialDays).toBe(14);
  });

  test('gives no trial to a user who is not eligible', async () => {
    installModule();
    expect((await getYearlyProduct()).trialDays).toBeNull();
  });

  test('leaves out a product without an offer', async () => {
    installModule({ offers: [] });
    expect(await deviceBilling.getProducts()).toEqual([]);
  });
});

describe('purchase', () => {
  test('passes the token of the trial offer', async () => {
    const { purchase } = installModule({
      offers: [
        { token: 'base', phases: [REGULAR_PHASE] },
        { token: 'trial', phases: [TRIAL_PHASE, REGULAR_PHASE] },
      ],
    });
    await deviceBilling.purchase(YEARLY);
    expect(purchase).toHaveBeenCalledWith(YEARLY, true, 'trial');
  });

  test.each(['success', 0])('returns the entitlement for result code %s', async (resultCode) => {
    installModule({ result: { resultCode, purchases: [{ productId: LIFETIME }] } });
    expect(await deviceBilling.purchase(LIFETIME)).toEqual({
      status: 'purchased',
      entitlement: LIFETIME_ENTITLEMENT,
    });
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['networkError', 'networkError'],
    ['unverified', 'declined'],
    ['failed', 'declined'],
    [-1, 'networkError'],
    [1, 'cancelled'],
    [2, 'networkError'],
    [3, 'declined'],
    [12, 'networkError'],
  ])('maps result code %s to %s', async (resultCode, status) => {
    installModule({ result: { resultCode, purchases: [] } });
    expect(await deviceBilling.purchase(LIFETIME)).toEqual({ status });
  });

  test('is pending while the Google Play payment has not completed', async () => {
    installModule({ purchases: [{ productId: LIFETIME, isPending: true }] });
    expect(await deviceBilling.purchase(LIFETIME)).toEqual({ status: 'pending' });
  });

  test('returns the existing purchase of an item that is already owned', async () => {
    installModule({
      purchases: [{ productId: LIFETIME }],
      result: { resultCode: 7, purchases: [] },
    });
    expect((await deviceBilling.purchase(LIFETIME)).entitlement).toEqual(LIFETIME_ENTITLEMENT);
  });
});

describe('currentEntitlements', () => {
  async function getEntitlement(purchase) {
    installModule({ purchases: [{ productId: YEARLY, ...purchase }] });
    return (await deviceBilling.currentEntitlements())[0];
  }

  test('maps an introductory period to a trial', async () => {
    const expiresAtMs = Date.parse('2027-01-24T07:00:00.000Z');
    expect(await getEntitlement({ isIntroductory: true, expiresAtMs })).toEqual({
      productId: YEARLY,
      kind: 'yearly',
      state: 'trial',
      expiresAt: '2027-01-24T07:00:00.000Z',
    });
  });

  test('maps a past expiry to expired', async () => {
    expect((await getEntitlement({ expiresAtMs: Date.parse('2027-01-09') })).state).toBe('expired');
  });

  test('extends access to the end of a billing grace period', async () => {
    const entitlement = await getEntitlement({
      expiresAtMs: Date.parse('2027-01-09'),
      gracePeriodExpiresAtMs: Date.parse('2027-01-25'),
    });
    expect(entitlement).toMatchObject({ state: 'active', expiresAt: '2027-01-25T00:00:00.000Z' });
  });

  test('keeps a subscription without an expiry date valid for 7 days', async () => {
    expect(await getEntitlement({})).toMatchObject({
      expiresAt: '2027-01-17T07:00:00.000Z',
      isExpiryEstimated: true,
    });
  });

  test.each([
    ['a pending purchase', { isPending: true }],
    ['an unknown product', { productId: 'app.arife.other' }],
  ])('grants nothing for %s', async (_, purchase) => {
    expect(await getEntitlement(purchase)).toBeUndefined();
  });
});

describe('acknowledgement', () => {
  const PURCHASE = { productId: LIFETIME, unacknowledgedToken: 'token' };

  test('follows a purchase', async () => {
    const { acknowledgePurchase } = installModule({ purchases: [PURCHASE] });
    await deviceBilling.purchase(LIFETIME);
    expect(acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('covers a purchase that completed while the app was closed', async () => {
    const { acknowledgePurchase } = installModule({ purchases: [PURCHASE] });
    await deviceBilling.currentEntitlements();
    expect(acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  test('skips a pending purchase', async () => {
    const nativeModule = installModule({ purchases: [{ ...PURCHASE, isPending: true }] });
    await deviceBilling.currentEntitlements();
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('does not withhold a paid purchase when it fails', async () => {
    installModule({ purchases: [PURCHASE] }).acknowledgePurchase.mockRejectedValue(new Error());
    expect(await deviceBilling.currentEntitlements()).toEqual([LIFETIME_ENTITLEMENT]);
  });
});

test('restore lists the purchases that synchronizing downloads', async () => {
  const purchases = [];
  installModule({ purchases }).syncPurchases.mockImplementation(async () =>
    purchases.push({ productId: LIFETIME }),
  );
  expect(await deviceBilling.restore()).toEqual([LIFETIME_ENTITLEMENT]);
});

test('a listener subscribes to the native event', () => {
  const { addListener } = installModule();
  const listener = jest.fn();
  deviceBilling.addEntitlementListener(listener);
  expect(addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
});

describe('a build without the module', () => {
  beforeEach(() => requireOptionalNativeModule.mockReturnValue(null));

  test.each(['getProducts', 'restore', 'currentEntitlements'])('rejects %s', async (method) => {
    await expect(deviceBilling[method]()).rejects.toThrow('"StoreBilling" is not in this build');
  });

  test('fails a purchase as a network error', async () => {
    expect(await deviceBilling.purchase(LIFETIME)).toEqual({ status: 'networkError' });
  });

  test('accepts a listener', () => {
    expect(deviceBilling.addEntitlementListener(jest.fn())).not.toThrow();
  });
});
