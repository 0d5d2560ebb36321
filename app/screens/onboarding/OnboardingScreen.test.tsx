import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { flushPromises, readStoredUserData, renderApp, restartApp } from '../../../test/renderApp';
import { pickDate, press, setSwitch, typeText } from '../../../test/userActions';
import { createWeeklySchedule } from '../../domain/calendar/workSchedule';
import { INITIAL_USER_DATA } from '../../domain/userData';

const STEP_INDEXES = { schedule: 0, dates: 1, payday: 2, salary: 3 };

async function skipSteps(stepCount) {
  for (let index = 0; index < stepCount; index++) await press('Skip');
}

async function openStep(name) {
  const services = await renderApp();
  await press('Get started');
  await skipSteps(STEP_INDEXES[name]);
  return services;
}

test('saves the answer of every step', async () => {
  const services = await openStep('schedule');
  await press(/Half-day Saturdays/, 'radio');
  await setSwitch('Saturday counts as leave', true);
  await press('Continue');
  await pickDate('Hire date', '2019-09-02');
  await pickDate('Birth date', '1993-04-17');
  await press('Continue');
  await press('Day 15 of each month', 'radio');
  await press('Continue');
  await typeText('Net monthly salary', '72.500 TL');
  await press('Finish');

  expect(await readStoredUserData(services)).toMatchObject({
    profile: {
      schedule: createWeeklySchedule('half'),
      hireDate: '2019-09-02',
      birthDate: '1993-04-17',
      paydayRule: { type: 'day', day: 15 },
    },
    employerPolicy: { countsSaturdayAsLeave: true },
    leaveTracking: { enteredOn: '2027-01-10', correctionDays: 0 },
    salaryEntries: [{ effectiveDate: '2027-01-01', netKurus: 7_250_000, grossKurus: null }],
  });
});

test.each(['Skip', 'Continue'])(
  'stores only createdAt after %s on untouched steps',
  async (label) => {
    const services = await openStep('schedule');
    for (let index = 0; index < 3; index++) await press(label);
    await press(label === 'Skip' ? 'Skip' : 'Finish');

    expect(await readStoredUserData(services)).toEqual({
      ...INITIAL_USER_DATA,
      createdAt: '2027-01-10T07:00:00.000Z',
    });
  },
);

test('does not appear again after a restart', async () => {
  const services = await openStep('salary');
  await press('Finish');
  await restartApp(services);

  expect(screen.queryByText('Get started')).toBeNull();
  expect(screen.getByLabelText('My Leave')).toBeOnTheScreen();
});

test('switches the language on the welcome screen', async () => {
  await renderApp();
  await press('Türkçe');

  expect(screen.getByRole('button', { name: 'Başla' })).toBeOnTheScreen();
});

test('shows the progress', async () => {
  await openStep('payday');

  expect(screen.getByRole('progressbar', { name: 'Step 3 of 4' })).toBeOnTheScreen();
});

test('stays on a hire date before the birth date, with a message', async () => {
  await openStep('dates');
  await pickDate('Hire date', '1989-09-02');
  await pickDate('Birth date', '1993-04-17');
  await press('Continue');

  expect(screen.getByText('Your hire date cannot be before your birth date.')).toBeOnTheScreen();
  expect(screen.getByText('2 September 1989')).toBeOnTheScreen();
});

test('keeps an unreadable amount, with a message', async () => {
  await openStep('salary');
  await typeText('Net monthly salary', '1.2.3');
  await press('Finish');

  expect(screen.getByText(/We could not read this amount/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Net monthly salary')).toHaveDisplayValue('1.2.3');
});

test('skips a step whose input is invalid', async () => {
  const services = await openStep('salary');
  await typeText('Net monthly salary', 'abc');
  await press('Skip');

  expect(await readStoredUserData(services)).toMatchObject({
    createdAt: '2027-01-10T07:00:00.000Z',
    salaryEntries: [],
  });
});

test('keeps typed input after going back', async () => {
  await openStep('salary');
  await typeText('Net monthly salary', '45000');
  await press('Back');
  await press('Continue');

  expect(screen.getByLabelText('Net monthly salary')).toHaveDisplayValue('45000');
});

test('keeps a confirmed answer when its step is skipped after going back', async () => {
  const services = await openStep('payday');
  await press('Last working day', 'radio');
  await press('Continue');
  await press('Back');
  await press('Back');
  await press('Continue');
  await skipSteps(2);

  expect((await readStoredUserData(services)).profile.paydayRule).toEqual({ type: 'lastWorking' });
});

test('reports a failed save', async () => {
  const services = await openStep('salary');
  services.storage.rejectsWrites = true;
  await press('Finish');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
});

test('saves every answer on a retry after a failed save', async () => {
  const services = await openStep('payday');
  await press('Last working day', 'radio');
  await press('Continue');
  await typeText('Net monthly salary', '45000');
  services.storage.rejectsWrites = true;
  await press('Finish');

  services.storage.rejectsWrites = false;
  await press('Finish');

  expect(await readStoredUserData(services)).toMatchObject({
    profile: { paydayRule: { type: 'lastWorking' } },
    salaryEntries: [{ netKurus: 4_500_000 }],
  });
});

if (Platform.OS === 'android') {
  test("returns to the previous step on Android's back key", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openStep('dates');
    const [, latestListener] = addListener.mock.calls.at(-1);
    act(() => void latestListener());
    await flushPromises();

    expect(screen.getByText('Which days do you work?')).toBeOnTheScreen();
  });
}
