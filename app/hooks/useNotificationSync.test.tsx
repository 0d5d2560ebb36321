import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { advanceTime, flushPromises, restartApp } from '../../test/renderApp';
import { getFirstPendingTime, RENT, renderWithReminders } from '../../test/renderWithReminders';
import { moveAppToForeground, press, typeText } from '../../test/userActions';
import { toIstanbulInstant } from '../utils/isoDate';

const HOUR_MS = 3_600_000;

const listTexts = ({ notifier }, field) => [
  ...new Set(notifier.listPending().map((item) => item[field])),
];

describe('reminders', () => {
  test('6 reminders give 60 pending notifications', async () => {
    const { notifier } = await renderWithReminders(
      [5, 13, 15, 20, 25, 28].map((dueDay) => ({ dueDay })),
    );
    expect(notifier.pending.size).toBe(60);
  });

  test('a restart touches no notification', async () => {
    const services = await renderWithReminders([RENT]);
    const spies = ['schedule', 'cancel'].map((method) => jest.spyOn(services.notifier, method));
    await restartApp(services);
    expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });

  test('returning to the foreground months later extends the schedule', async () => {
    const services = await renderWithReminders([RENT]);
    services.clock.now = toIstanbulInstant('2027-06-01', 10);
    await moveAppToForeground();
    expect(services.notifier.listPending().at(-1).date).toEqual(new Date('2028-05-18T06:00:00Z'));
  });

  test('midnight extends the schedule', async () => {
    const services = await renderWithReminders([{ dueDay: 11, offsetDays: 0 }]);
    services.clock.now = toIstanbulInstant('2027-01-12', 0);
    await advanceTime(14 * HOUR_MS);
    await flushPromises();
    expect(services.notifier.listPending().at(-1).date).toEqual(new Date('2028-01-11T06:00:00Z'));
  });

  test('an edited label rewrites the pending text', async () => {
    const services = await renderWithReminders([RENT], {
      route: 'ReminderForm',
      params: { reminderId: 'reminder-20' },
    });
    await typeText('Reminder name', 'Office rent');
    await press('Save');
    expect(listTexts(services, 'title')).toEqual(['Office rent']);
  });

  test('a language change rewrites the pending text', async () => {
    const services = await renderWithReminders([{ ...RENT, offsetDays: 0 }], { route: 'Settings' });
    await press(/Language/);
    await press('Türkçe', 'radio');
    expect(listTexts(services, 'body')).toEqual(['Bugün son ödeme günü.']);
  });

  test('a permission granted in the system settings schedules everything', async () => {
    const { notifier } = await renderWithReminders([RENT], { notifier: { status: 'denied' } });
    notifier.status = 'granted';
    await moveAppToForeground();
    expect(notifier.pending.size).toBe(12);
  });

  test('a scheduling failure is shown', async () => {
    await renderWithReminders([RENT], { notifier: { rejectsScheduling: true } });
    expect(screen.getByText(/could not be scheduled/)).toBeOnTheScreen();
  });

  test('a retry after a failure schedules everything', async () => {
    const { notifier } = await renderWithReminders([RENT], {
      notifier: { rejectsScheduling: true },
    });
    notifier.rejectsScheduling = false;
    await press('Try again');
    expect(notifier.pending.size).toBe(12);
  });
});

describe('payday summaries', () => {
  function renderWithTrial() {
    const services = createTestServices();
    services.billing.grantTrial();
    return renderWithReminders([], { services });
  }

  test('a free user gets none', async () => {
    const { notifier } = await renderWithReminders([]);
    expect(notifier.pending.size).toBe(0);
  });

  test('a Premium user gets one at 19:00 on payday', async () => {
    expect(getFirstPendingTime(await renderWithTrial())).toBe('2027-01-15T16:00:00.000Z');
  });

  test('an expiry that the store reports cancels them', async () => {
    const { billing, notifier } = await renderWithTrial();
    billing.expire();
    await flushPromises();
    expect(notifier.pending.size).toBe(0);
  });

  test('the stored expiry cancels them while the store is unreachable', async () => {
    const { billing, clock, notifier } = await renderWithTrial();
    billing.availability = 'unreachable';
    clock.now = toIstanbulInstant('2027-01-25', 10);
    await moveAppToForeground();
    expect(notifier.pending.size).toBe(0);
  });
});
