import { fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from '../../../test/renderApp';
import { readStoredReminders, RENT, renderWithReminders } from '../../../test/renderWithReminders';
import { moveAppToForeground, press, selectOption, typeText } from '../../../test/userActions';
import { toIstanbulInstant } from '../../utils/isoDate';

const OFFSET_LABEL = 'When should we remind you?';

async function openNewForm(options) {
  const services = await renderWithReminders([], { route: 'Payments', ...options });
  await press('Add a reminder');
  await typeText('Due day', '20');
  return services;
}

function openEditForm(fields) {
  return renderWithReminders([{ ...fields, id: 'edited' }], {
    route: 'ReminderForm',
    params: { reminderId: 'edited' },
  });
}

test('a loan is saved with every field', async () => {
  const services = await openNewForm();
  await selectOption('Kind of payment', 'Loan');
  await typeText('Reminder name', ' Car ');
  await typeText('Amount', '8.650,50');
  await selectOption('Year of the last instalment', '2029');
  await selectOption('Month of the last instalment', 'March');
  await typeText(OFFSET_LABEL, '0');
  await press('Save');
  expect(await readStoredReminders(services)).toMatchObject([
    {
      kind: 'loan',
      label: 'Car',
      amountKurus: 865_050,
      dueDay: 20,
      offsetDays: 0,
      lastMonth: '2029-03',
    },
  ]);
});

test.each([
  ['Due day', '0', 'Enter a whole number from 1 to 31.'],
  ['Due day', '32', 'Enter a whole number from 1 to 31.'],
  ['Due day', '', 'Enter a whole number from 1 to 31.'],
  [OFFSET_LABEL, '15', 'Enter a whole number from 0 to 14.'],
  [OFFSET_LABEL, '-1', 'Enter a whole number from 0 to 14.'],
  ['Reminder name', '  ', 'Fill in this field.'],
])('"%s" refuses "%s" with an inline message', async (label, text, message) => {
  const services = await openNewForm();
  await typeText(label, text);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
  expect(await readStoredReminders(services)).toEqual([]);
});

test('the label follows the kind', async () => {
  await openNewForm();
  await selectOption('Kind of payment', 'Bill');
  expect(screen.getByLabelText('Reminder name')).toHaveDisplayValue('Bill');
});

test('a typed label stays when the kind changes', async () => {
  await openNewForm();
  await typeText('Reminder name', 'Water');
  await selectOption('Kind of payment', 'Bill');
  expect(screen.getByLabelText('Reminder name')).toHaveDisplayValue('Water');
});

test('the form shows when the next reminder fires', async () => {
  await openNewForm();
  await typeText(OFFSET_LABEL, '5');
  expect(screen.getByText('Next reminder: 15 January')).toBeOnTheScreen();
});

test('the form says that the reminder time of the nearest payment has passed', async () => {
  await openNewForm();
  await typeText('Due day', '11');
  expect(screen.getByText(/for the 11 January payment has passed\.$/)).toBeOnTheScreen();
});

test('the next reminder follows the clock when the app returns to the foreground', async () => {
  const { clock } = await openNewForm();
  clock.now = toIstanbulInstant('2027-01-18', 10);
  await moveAppToForeground();
  expect(screen.getByText('Next reminder: 18 February')).toBeOnTheScreen();
});

test('the form says that an ended loan has no reminder left', async () => {
  await openEditForm({ dueDay: 5, kind: 'loan', lastMonth: '2026-11' });
  expect(screen.getByText(/last instalment has passed/)).toBeOnTheScreen();
});

test('a reminder that is no longer a loan loses its last month', async () => {
  const services = await openEditForm({ dueDay: 5, kind: 'loan', lastMonth: '2027-06' });
  await selectOption('Kind of payment', 'Rent');
  await press('Save');
  expect(await readStoredReminders(services)).toMatchObject([{ kind: 'rent', lastMonth: null }]);
});

test('an edit keeps the paid month', async () => {
  const services = await openEditForm({ ...RENT, paidThroughMonth: '2027-01' });
  await typeText('Due day', '25');
  await press('Save');
  expect(await readStoredReminders(services)).toMatchObject([
    { dueDay: 25, paidThroughMonth: '2027-01' },
  ]);
});

test('a double tap saves once', async () => {
  const services = await openNewForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushPromises();
  expect(await readStoredReminders(services)).toHaveLength(1);
});

test('a failed save keeps the input', async () => {
  const services = await openNewForm();
  services.storage.rejectsWrites = true;
  await press('Save');
  expect(screen.getByLabelText('Due day')).toHaveDisplayValue('20');
});

test('saving the first reminder asks for permission and then schedules it', async () => {
  const { notifier } = await openNewForm({ notifier: { status: 'undetermined' } });
  expect(notifier.status).toBe('undetermined');
  await press('Save');
  expect(notifier.pending.size).toBe(12);
});

test('a refused permission keeps the reminder and shows a notice', async () => {
  const services = await openNewForm({
    notifier: { status: 'undetermined', promptAnswer: 'denied' },
  });
  await press('Save');
  expect(await readStoredReminders(services)).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
