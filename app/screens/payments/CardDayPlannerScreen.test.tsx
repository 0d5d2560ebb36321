import { screen } from '@testing-library/react-native';
import { createLargeProfile } from '../../../dev/sampleProfiles';
import { readStoredReminders, renderWithReminders } from '../../../test/renderWithReminders';
import { press, typeText } from '../../../test/userActions';

const GAP_LABEL = 'Time from statement to due date';

const renderPlanner = (reminders = [], options = {}) =>
  renderWithReminders(reminders, { route: 'CardDayPlanner', ...options });

test('the best day and its two runners-up are listed', async () => {
  await renderPlanner();
  const labels = screen.getAllByText(/^Statement \d/).map(({ props }) => props.children);
  expect(labels).toEqual(['Statement 2 · due 12', 'Statement 1 · due 11', 'Statement 28 · due 7']);
});

test('the timeline names its dates and the days held', async () => {
  await renderPlanner();
  for (const text of [
    '15 January',
    '2 February',
    '12 February',
    '15 February',
    '28 days in your account',
  ])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the timeline explains a due date that differs from the due day', async () => {
  await renderPlanner();
  await press(/Statement 28/, 'radio');
  expect(screen.getByText(/a short month moves the due date/)).toBeOnTheScreen();
});

test('a shorter gap moves the statement day', async () => {
  await renderPlanner();
  await typeText(GAP_LABEL, '5');
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^Statement 7 · due 12/);
});

test('an invalid gap gets a message and disables the button', async () => {
  await renderPlanner();
  await typeText(GAP_LABEL, '45');
  expect(screen.getByText('Enter a whole number from 1 to 30.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create the reminder' })).toBeDisabled();
});

test.each([
  ['10', 'You gain 22 days a month on average'],
  ['2', 'Your statement is already on this day'],
])('current statement day %s shows "%s"', async (day, text) => {
  await renderPlanner();
  await typeText('Current statement day', day);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('one tap creates the reminder and shows it in the list', async () => {
  await renderPlanner();
  await press('Create the reminder');
  expect(screen.getByRole('button', { name: /Credit card/ })).toHaveTextContent(/12 January/);
});

test('the reminder takes the due day of a selected runner-up', async () => {
  const services = await renderPlanner();
  await press(/Statement 28/, 'radio');
  await press('Create the reminder');
  expect(await readStoredReminders(services)).toMatchObject([{ kind: 'card', dueDay: 7 }]);
});

test('an existing card reminder for the due day opens instead', async () => {
  await renderPlanner([{ dueDay: 12, label: 'Main card' }]);
  await press('Open the saved reminder');
  expect(screen.getByLabelText('Reminder name')).toHaveDisplayValue('Main card');
});

test('the reminder limit is named', async () => {
  await renderPlanner(
    createLargeProfile().paymentReminders.map((fields) => ({ ...fields, kind: 'bill' })),
  );
  await press('Create the reminder');
  expect(screen.getByText(/up to 100 reminders/)).toBeOnTheScreen();
});

test('without a payday the planner asks for one', async () => {
  await renderPlanner([], { paydayRule: null });
  expect(screen.getByRole('button', { name: 'Set your payday' })).toBeOnTheScreen();
});
