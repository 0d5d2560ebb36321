import { screen } from '@testing-library/react-native';
import { createLargeProfile } from '../../../dev/sampleProfiles';
import {
  getFirstPendingTime,
  readStoredReminders,
  RENT,
  renderWithReminders,
} from '../../../test/renderWithReminders';
import { press } from '../../../test/userActions';

const renderPayments = (reminders, options) =>
  renderWithReminders(reminders, { route: 'Payments', ...options });

async function pressRentAction(name) {
  await press(/Flat rent/);
  await press(name);
}

describe('the list', () => {
  test('is ordered by next due date', async () => {
    await renderPayments([5, 20, 12].map((dueDay) => ({ dueDay, label: `Day ${dueDay}` })));
    const labels = screen.getAllByText(/^Day \d+$/).map(({ props }) => props.children);
    expect(labels).toEqual(['Day 12', 'Day 20', 'Day 5']);
  });

  test('totals what is due before payday', async () => {
    await renderPayments([
      { dueDay: 12, amountKurus: 100_000 },
      { dueDay: 14, amountKurus: 50_050 },
      RENT,
    ]);
    expect(screen.getByText('₺1,500.50')).toBeOnTheScreen();
  });

  test('shows no total when no payment has an amount', async () => {
    await renderPayments([{ dueDay: 12 }]);
    expect(screen.getByText('Add amounts to see the total')).toBeOnTheScreen();
    expect(screen.queryByText('₺0')).toBeNull();
  });

  test('totals 30 days without a payday', async () => {
    await renderPayments([RENT], { paydayRule: null });
    expect(screen.getByText('To pay in the next 30 days')).toBeOnTheScreen();
    expect(screen.getByText('₺27,000')).toBeOnTheScreen();
  });

  test('shows the last instalment of an ended loan', async () => {
    await renderPayments([{ dueDay: 5, kind: 'loan', label: 'Mortgage', lastMonth: '2026-11' }]);
    expect(screen.getByRole('button', { name: /Mortgage/ })).toHaveTextContent(
      /Last instalment: November 2026Ended/,
    );
  });

  test('renders only the first of 100 reminders', async () => {
    await renderPayments(createLargeProfile().paymentReminders);
    expect(screen.getAllByText(/^Yazlık evin/).length).toBeLessThan(50);
  });

  test('names the limit instead of opening the form for reminder 101', async () => {
    await renderPayments(createLargeProfile().paymentReminders);
    await press('Add a reminder');
    expect(screen.getByText(/up to 100 reminders/)).toBeOnTheScreen();
  });
});

describe('an action', () => {
  test('marking as paid drops this month’s notification', async () => {
    const services = await renderPayments([RENT]);
    await pressRentAction('Mark January as paid');
    expect(getFirstPendingTime(services)).toBe('2027-02-18T06:00:00.000Z');
  });

  test('names next month once this month’s due day has passed', async () => {
    const services = await renderPayments([{ ...RENT, dueDay: 5 }]);
    await pressRentAction('Mark February as paid');
    expect(getFirstPendingTime(services)).toBe('2027-03-03T06:00:00.000Z');
  });

  test('undoing a payment restores the notification', async () => {
    const services = await renderPayments([RENT]);
    await pressRentAction('Mark January as paid');
    await press('Undo');
    expect(getFirstPendingTime(services)).toBe('2027-01-18T06:00:00.000Z');
  });

  test('marking as unpaid restores the notification', async () => {
    const services = await renderPayments([{ ...RENT, paidThroughMonth: '2027-01' }]);
    await pressRentAction('Mark January as unpaid');
    expect(getFirstPendingTime(services)).toBe('2027-01-18T06:00:00.000Z');
  });

  test('pausing cancels every notification', async () => {
    const { notifier } = await renderPayments([RENT]);
    await pressRentAction('Pause');
    expect(notifier.pending.size).toBe(0);
  });

  test('resuming schedules 12 months', async () => {
    const { notifier } = await renderPayments([{ ...RENT, isActive: false }]);
    await pressRentAction('Resume');
    expect(notifier.pending.size).toBe(12);
  });

  test('deleting the last reminder shows the empty state', async () => {
    await renderPayments([RENT]);
    await pressRentAction('Delete');
    expect(screen.getByText('Never miss a due date')).toBeOnTheScreen();
  });

  test('undoing a deletion restores the reminder', async () => {
    const services = await renderPayments([RENT]);
    await pressRentAction('Delete');
    await press('Undo');
    expect(await readStoredReminders(services)).toMatchObject([RENT]);
  });
});

describe('the permission notice', () => {
  test('opens the system settings when notifications are denied', async () => {
    const { system } = await renderPayments([RENT], { notifier: { status: 'denied' } });
    await press('Open Settings');
    expect(system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('disappears once the user allows notifications', async () => {
    await renderPayments([RENT], { notifier: { status: 'undetermined' } });
    await press('Allow notifications');
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
