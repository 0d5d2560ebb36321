import { FakeBilling } from './FakeBilling';
import { MemoryStorage } from './MemoryStorage';

const clock = { getNow: () => new Date('2027-01-10T07:00:00.000Z') };

test('a purchase survives a reload that keeps the storage', async () => {
  const storage = new MemoryStorage();
  await new FakeBilling(clock, storage).purchase('app.arife.premium.lifetime');
  expect(await new FakeBilling(clock, storage).currentEntitlements()).toEqual([
    { productId: 'app.arife.premium.lifetime', kind: 'lifetime', state: 'active', expiresAt: null },
  ]);
});
