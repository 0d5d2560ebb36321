import { fireEvent, screen } from '@testing-library/react-native';
import { getBudgetText, renderOptimizer } from '../../../../test/optimizerActions';
import { advanceTime, readStoredUserData, restartApp } from '../../../../test/renderApp';
import { moveAppToBackground, press, typeText } from '../../../../test/userActions';
import { createLeaveTracking } from '../../../domain/leave/leaveTracking';

const SAVE_DELAY_MS = 500;
const BALANCE_OF_20_DAYS = {
  profile: { hireDate: '2019-09-02' },
  leaveTracking: createLeaveTracking('2026-09-05'),
};

async function readStoredSettings(services) {
  await advanceTime(SAVE_DELAY_MS);
  return (await readStoredUserData(services)).optimizerSettings;
}

async function holdButton(name, durationMs) {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 80) await advanceTime(80);
}

test('starts at 14 days without a leave balance', async () => {
  await renderOptimizer();

  expect(getBudgetText()).toBe('14');
});

test('starts at the leave balance', async () => {
  await renderOptimizer({}, { userData: BALANCE_OF_20_DAYS });

  expect(getBudgetText()).toBe('20');
});

test('follows the balance again on request', async () => {
  const services = await renderOptimizer({ budgetDays: 4 }, { userData: BALANCE_OF_20_DAYS });

  await press('Use my balance: 20 days left');

  expect((await readStoredSettings(services)).budgetDays).toBeNull();
});

test('steps by half a day', async () => {
  await renderOptimizer({ budgetDays: 4 });

  await press('Decrease: Leave days');

  expect(getBudgetText()).toBe('3.5');
});

test('repeats the step until the button is released', async () => {
  await renderOptimizer({ budgetDays: 4 });

  await holdButton('Increase: Leave days', 320);
  fireEvent(screen.getByRole('button', { name: 'Increase: Leave days' }), 'pressOut');
  await advanceTime(320);

  expect(getBudgetText()).toBe('6');
});

test('stops repeating at the minimum', async () => {
  await renderOptimizer({ budgetDays: 1 });

  await holdButton('Decrease: Leave days', 320);

  expect(getBudgetText()).toBe('0.5');
});

it.each(['1,5', '1.5'])('accepts the typed value %s', async (text) => {
  const services = await renderOptimizer();

  await typeText('Leave days', text);

  expect((await readStoredSettings(services)).budgetDays).toBe(1.5);
});

it.each([
  ['0', 'Enter a number from 0.5 to 60.'],
  ['61', 'Enter a number from 0.5 to 60.'],
  ['abc', 'Enter a number from 0.5 to 60.'],
  ['1.3', 'Enter whole or half days, such as 4 or 4.5.'],
])('explains why %s is invalid', async (text, expectedMessage) => {
  await renderOptimizer();

  await typeText('Leave days', text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps invalid text when the field loses focus', async () => {
  await renderOptimizer();

  await typeText('Leave days', '75');
  fireEvent(screen.getByLabelText('Leave days'), 'blur');

  expect(getBudgetText()).toBe('75');
});

test('survives a restart', async () => {
  const services = await renderOptimizer();
  await typeText('Leave days', '7');
  await advanceTime(SAVE_DELAY_MS);

  await restartApp(services, { route: 'Optimizer' });

  expect(getBudgetText()).toBe('7');
});

test('stays in effect when storing it fails', async () => {
  const services = await renderOptimizer({ budgetDays: 4 });
  services.storage.rejectsWrites = true;

  await press('Increase: Leave days');
  await advanceTime(SAVE_DELAY_MS);

  expect(getBudgetText()).toBe('4.5');
});

test('stores an edited budget at once when the app goes to the background', async () => {
  const services = await renderOptimizer();
  await typeText('Leave days', '4');
  await moveAppToBackground();
  expect((await readStoredUserData(services)).optimizerSettings.budgetDays).toBe(4);
});
