import { isEntitlementValid, reconcileEntitlement, selectEntitlement } from './entitlement';

const NOW = new Date('2027-01-10T07:00:00.000Z');
const LIFETIME = { productId: 'lifetime', kind: 'lifetime', state: 'active', expiresAt: null };
const MONTHLY = {
  productId: 'monthly',
  kind: 'monthly',
  state: 'active',
  expiresAt: '2027-02-09T07:00:00.000Z',
};

describe('isEntitlementValid', () => {
  test.each([
    ['a lifetime purchase', LIFETIME, true],
    ['a subscription before its expiry', MONTHLY, true],
    ['a trial before its expiry', { ...MONTHLY, state: 'trial' }, true],
    ['a subscription at its expiry', { ...MONTHLY, expiresAt: NOW.toISOString() }, false],
    ['a refunded lifetime purchase', { ...LIFETIME, state: 'expired' }, false],
    ['no purchase', null, false],
  ])('%s', (_, entitlement, expected) => {
    expect(isEntitlementValid(entitlement, NOW)).toBe(expected);
  });
});

describe('selectEntitlement', () => {
  test('prefers the entitlement that lasts longest', () => {
    expect(selectEntitlement([MONTHLY, LIFETIME], NOW)).toBe(LIFETIME);
  });

  test('skips an expired entitlement', () => {
    expect(selectEntitlement([{ ...LIFETIME, state: 'expired' }, MONTHLY], NOW)).toBe(MONTHLY);
  });
});

describe('reconcileEntitlement', () => {
  test('replaces the stored entitlement with the current one', () => {
    expect(reconcileEntitlement(MONTHLY, [LIFETIME], NOW)).toBe(LIFETIME);
  });

  test('expires a stored entitlement that the store no longer lists', () => {
    expect(reconcileEntitlement(LIFETIME, [], NOW)).toEqual({ ...LIFETIME, state: 'expired' });
  });

  test('stores nothing for a user who never bought Premium', () => {
    expect(reconcileEntitlement(null, [], NOW)).toBeNull();
  });
});
