import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  createUserData,
  flushPromises,
  readStoredUserData,
  renderApp,
} from '../../../test/renderApp';
import { pickDate, press, selectOption, setSwitch } from '../../../test/userActions';
import { createWeeklySchedule } from '../../domain/calendar/workSchedule';

function openForm(schedule = createWeeklySchedule('off')) {
  return renderApp({
    userData: createUserData({ profile: { schedule } }),
    route: 'ScheduleSettings',
  });
}

async function setWorkload(weekday, workload) {
  fireEvent.press(within(screen.getByLabelText(weekday)).getByRole('radio', { name: workload }));
  await flushPromises();
}

async function saveSchedule(services) {
  await press('Save');
  return (await readStoredUserData(services)).profile.schedule;
}

test('saves a custom week', async () => {
  const services = await openForm();
  await press(/Custom week/, 'radio');
  await setWorkload('Monday', 'Off');
  await setWorkload('Sunday', 'Half');

  expect((await saveSchedule(services)).weekPattern).toEqual({
    mon: 'off',
    tue: 'full',
    wed: 'full',
    thu: 'full',
    fri: 'full',
    sat: 'off',
    sun: 'half',
  });
});

test('refuses a week with no working day', async () => {
  const services = await openForm();
  await press(/Custom week/, 'radio');
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await setWorkload(weekday, 'Off');

  expect(await saveSchedule(services)).toEqual(createWeeklySchedule('off'));
  expect(screen.getByText('Choose at least one working day.')).toBeOnTheScreen();
});

test('saves a rotation preset with its anchor date', async () => {
  const services = await openForm();
  await press(/Rotating shifts/, 'radio');
  await pickDate('Day 1 of the cycle', '2027-01-12');
  await press('2 on, 2 off', 'radio');

  expect(await saveSchedule(services)).toEqual({
    type: 'rotating',
    anchorDate: '2027-01-12',
    cycle: ['full', 'full', 'off', 'off'],
  });
});

test('saves a custom cycle', async () => {
  const services = await openForm({
    type: 'rotating',
    anchorDate: '2027-01-04',
    cycle: ['full', 'off'],
  });
  await selectOption('Cycle length', '3 days');
  await press('Day 1: Full');
  await press('Day 3: Off');

  expect((await saveSchedule(services)).cycle).toEqual(['half', 'off', 'full']);
});

test('refuses a cycle with no working day', async () => {
  await openForm({ type: 'rotating', anchorDate: '2027-01-04', cycle: ['half', 'off'] });
  await press('Day 1: Half');

  expect(screen.getByText('Choose at least one working day.')).toBeOnTheScreen();
});

test('previews the chosen alternate Saturdays', async () => {
  await openForm();
  await press(/Rotating shifts/, 'radio');
  await press('Alternate Saturdays', 'radio');
  await press('23 January', 'radio');

  expect(screen.getByLabelText('Saturday, 16 January: Off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saturday, 23 January: Full')).toBeOnTheScreen();
});

test('keeps an edited cycle while another kind is selected', async () => {
  await openForm();
  await press(/Rotating shifts/, 'radio');
  await press('Day 1: Full');
  await press(/Monday to Friday/, 'radio');
  await press(/Rotating shifts/, 'radio');

  expect(screen.getByRole('button', { name: 'Day 1: Half' })).toBeOnTheScreen();
});

test('saves holiday work with a rotating schedule', async () => {
  const services = await openForm();
  await press(/^Rotating shifts/, 'radio');
  await setSwitch('I work on public holidays', true);
  await press('Save');

  expect((await readStoredUserData(services)).employerPolicy.worksOnPublicHolidays).toBe(true);
});
