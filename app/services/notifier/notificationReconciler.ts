import { toIstanbulInstant } from '../../utils/isoDate';
import { createTaskQueue } from '../../utils/taskQueue';
import type { NotificationRequest } from './notificationRequests';
import type { Notifier } from './Notifier';

/** Cancels first, so that the pending count never exceeds the length of either list. */
async function reconcileNotifications(
  notifier: Notifier,
  requests: readonly NotificationRequest[],
): Promise<void> {
  const pendingIds = new Set(await notifier.getPendingIds());
  const requestedIds = new Set(requests.map(({ id }) => id));

  for (const id of pendingIds) if (!requestedIds.has(id)) await notifier.cancel(id);

  for (const { id, date, hour, title, body } of requests) {
    if (pendingIds.has(id)) continue;
    const result = await notifier.schedule(id, toIstanbulInstant(date, hour), title, body);
    if (result === 'denied') return;
  }
}

/**
 * Returns a function that makes the pending notifications equal to `requests`, and rejects when
 * `notifier` does. Concurrent calls run in call order, so the last one wins.
 */
export function createNotificationReconciler(notifier: Notifier) {
  const enqueue = createTaskQueue();
  return (requests: readonly NotificationRequest[]) =>
    enqueue(() => reconcileNotifications(notifier, requests));
}
