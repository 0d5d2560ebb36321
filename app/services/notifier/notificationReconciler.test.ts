import { FakeNotifier } from '../../../dev/FakeNotifier';
import { createNotificationReconciler } from './notificationReconciler';

function createRequests(...ids) {
  return ids.map((id) => ({ id, date: '2027-02-26', hour: 9, title: 'Title', body: 'Body' }));
}

function createFixture() {
  const notifier = new FakeNotifier();
  const calls = [];
  for (const method of ['schedule', 'cancel'])
    jest.spyOn(notifier, method).mockImplementation((id, ...parameters) => {
      calls.push(`${method} ${id}`);
      return FakeNotifier.prototype[method].call(notifier, id, ...parameters);
    });
  return { notifier, calls, reconcile: createNotificationReconciler(notifier) };
}

test('a request is scheduled at its Istanbul time', async () => {
  const { notifier, reconcile } = createFixture();
  await reconcile(createRequests('a'));
  expect(notifier.listPending()).toEqual([
    { id: 'a', date: new Date('2027-02-26T06:00:00Z'), title: 'Title', body: 'Body' },
  ]);
});

test('an unchanged rebuild touches nothing', async () => {
  const { calls, reconcile } = createFixture();
  await reconcile(createRequests('a', 'b'));
  await reconcile(createRequests('a', 'b'));
  expect(calls).toEqual(['schedule a', 'schedule b']);
});

test('a stale notification is cancelled before a new one is scheduled', async () => {
  const { calls, reconcile } = createFixture();
  await reconcile(createRequests('a', 'b'));
  await reconcile(createRequests('b', 'c'));
  expect(calls.slice(2)).toEqual(['cancel a', 'schedule c']);
});

test('the last of two concurrent calls wins', async () => {
  const { notifier, reconcile } = createFixture();
  await Promise.all([reconcile(createRequests('a', 'b')), reconcile(createRequests('b', 'c'))]);
  expect(await notifier.getPendingIds()).toEqual(['b', 'c']);
});

test('a denied permission ends scheduling at the first request', async () => {
  const { notifier, calls, reconcile } = createFixture();
  notifier.status = 'denied';
  await reconcile(createRequests('a', 'b'));
  expect(calls).toEqual(['schedule a']);
});

test('a stale notification is cancelled while the permission is denied', async () => {
  const { notifier, reconcile } = createFixture();
  await reconcile(createRequests('a'));
  notifier.status = 'denied';
  await reconcile(createRequests('b'));
  expect(await notifier.getPendingIds()).toEqual([]);
});

test('a scheduling failure rejects', async () => {
  const { notifier, reconcile } = createFixture();
  notifier.rejectsScheduling = true;
  await expect(reconcile(createRequests('a'))).rejects.toThrow('rejectsScheduling');
});
