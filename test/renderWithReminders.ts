import { createReminder } from '../dev/sampleProfiles';
import { createTestServices } from './createTestServices';
import { createUserData, readStoredUserData, renderApp } from './renderApp';

export const RENT = { dueDay: 20, kind: 'rent', label: 'Flat rent', amountKurus: 2_700_000 };

/**
 * Starts the app with one reminder for each item of `reminderFields` and a payday on the 15th.
 * `notifier` replaces fields of the fake notifier; `options` go to `renderApp`.
 */
export function renderWithReminders(
  reminderFields,
  {
    paydayRule = { type: 'day', day: 15 },
    notifier = {},
    services = createTestServices(),
    ...options
  } = {},
) {
  Object.assign(services.notifier, notifier);
  const paymentReminders = reminderFields.map(createReminder);
  const userData = createUserData({ paymentReminders, profile: { paydayRule } });
  return renderApp({ userData, services, ...options });
}

export async function readStoredReminders(services) {
  return (await readStoredUserData(services)).paymentReminders;
}

/** Returns the instant of the earliest pending notification, in ISO 8601. */
export function getFirstPendingTime({ notifier }) {
  return notifier.listPending()[0]?.date.toISOString();
}
