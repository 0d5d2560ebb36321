import { screen } from '@testing-library/react-native';
import { RENT, renderWithReminders } from '../../../../test/renderWithReminders';
import { press } from '../../../../test/userActions';

test('the card shows the next two unpaid payments', async () => {
  const reminders = [25, 12, 20, 28].map((dueDay) => ({ dueDay, label: `Day ${dueDay}` }));
  await renderWithReminders([
    ...reminders,
    { dueDay: 11, label: 'Day 11', paidThroughMonth: '2027-01' },
  ]);
  const labels = screen.getAllByText(/^Day \d+$/).map(({ props }) => props.children);
  expect(labels).toEqual(['Day 12', 'Day 20']);
});

test('a payment that is due today says so', async () => {
  await renderWithReminders([{ ...RENT, dueDay: 10 }]);
  expect(screen.getByRole('button', { name: /Flat rent/ })).toHaveTextContent(
    /10 January · ₺27,000Today/,
  );
});

test('a payment opens Payments', async () => {
  await renderWithReminders([RENT]);
  await press(/Flat rent/);
  expect(screen.getByRole('heading', { name: 'Payments' })).toBeOnTheScreen();
});

test('without reminders the card opens the form', async () => {
  await renderWithReminders([]);
  await press(/Add a reminder/);
  expect(screen.getByRole('heading', { name: 'New reminder' })).toBeOnTheScreen();
});

test('with every payment paid the card says so', async () => {
  await renderWithReminders([{ ...RENT, paidThroughMonth: '2027-01' }]);
  expect(screen.getByText('Nothing to pay')).toBeOnTheScreen();
});

test('the card warns while notifications are off', async () => {
  await renderWithReminders([RENT], { notifier: { status: 'denied' } });
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
