import { screen } from '@testing-library/react-native';
import { createReminder } from '../../../dev/sampleProfiles';
import { createUserData, renderApp } from '../../../test/renderApp';
import { pickDate, press, typeText } from '../../../test/userActions';

const REMINDERS = [
  createReminder({ dueDay: 1, amountKurus: 5_000_00 }),
  createReminder({ dueDay: 2, kind: 'rent', amountKurus: 9_000_00, isActive: false }),
  createReminder({ dueDay: 3, kind: 'rent', amountKurus: 27_000_00 }),
];

function openCalculator(today, paymentReminders = REMINDERS) {
  return renderApp({
    userData: createUserData({ paymentReminders }),
    route: 'RentIncrease',
    today,
  });
}

test('opens with the new rent of the active rent reminder', async () => {
  await openCalculator('2026-12-01');
  expect(screen.getByText('₺35,405.10')).toBeVisible();
});

test('asks for the rent without a rent reminder', async () => {
  await openCalculator('2026-12-01', []);
  expect(screen.getByText('Type your current rent to see the new one.')).toBeVisible();
});

test('a lower contract rate sets the new rent', async () => {
  await openCalculator('2026-12-01');
  await typeText('Increase in the contract', '20');
  expect(screen.getByText('₺32,400')).toBeVisible();
});

test('an unreadable contract rate withholds the new rent', async () => {
  await openCalculator('2026-12-01');
  await typeText('Increase in the contract', '-5');
  expect(screen.getByText('Correct the marked field to see the result.')).toBeVisible();
});

test('a home in the capped period names the legal cap', async () => {
  await openCalculator('2024-07-01');
  expect(screen.getByText('Home rents had a legal cap on this date: 25%')).toBeVisible();
});

test('a workplace in the capped period follows the index', async () => {
  await openCalculator('2024-07-01');
  await press('Business', 'tab');
  expect(screen.getByText(/12-month average CPI: 65\.07%/)).toBeVisible();
});

describe('without a bundled rate', () => {
  test('names the missing month', async () => {
    await openCalculator('2035-01-10');
    expect(screen.getByText('This version has no rate for January 2035')).toBeVisible();
  });

  test('labels the latest rate as such', async () => {
    await openCalculator('2035-01-10');
    expect(screen.getByText('Latest known maximum')).toBeVisible();
  });

  test('asks for the rent without a rent reminder', async () => {
    await openCalculator('2035-01-10', []);
    expect(screen.getByText(/^Type your current rent/)).toBeVisible();
  });

  test('an unreadable rent asks for a correction', async () => {
    await openCalculator('2035-01-10');
    await typeText('Current monthly rent', '1.2.3');
    expect(screen.getByText('Correct the marked field to see the result.')).toBeVisible();
  });

  test('a typed rate gives the new rent', async () => {
    await openCalculator('2035-01-10');
    await typeText('Maximum for January 2035', '30,5');
    expect(screen.getByText('₺35,235')).toBeVisible();
  });

  test('a typed rate does not carry over to another month', async () => {
    await openCalculator('2035-01-10');
    await typeText('Maximum for January 2035', '30,5');
    await pickDate('Renewal date', '2035-02-01');
    expect(screen.getByLabelText('Maximum for February 2035')).toHaveDisplayValue('');
  });
});
