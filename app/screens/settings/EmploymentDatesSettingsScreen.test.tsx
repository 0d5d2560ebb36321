import { screen } from '@testing-library/react-native';
import { createSampleProfile } from '../../../dev/sampleProfiles';
import { createUserData, readStoredUserData, renderApp } from '../../../test/renderApp';
import { pickDate, press } from '../../../test/userActions';

const openForm = (userData = createSampleProfile()) =>
  renderApp({ userData, route: 'EmploymentDatesSettings' });

test('warns that a new hire date resets the balance correction', async () => {
  await openForm();
  await pickDate('Hire date', '2020-01-06');

  expect(screen.getByText(/Your balance correction \(\+4\)/)).toBeOnTheScreen();
});

test('does not warn about a first hire date', async () => {
  await openForm(createUserData());
  await pickDate('Hire date', '2020-01-06');

  expect(screen.queryByText('Your leave balance will be recalculated')).toBeNull();
});

test('restarts balance tracking on saving a new hire date', async () => {
  const services = await openForm();
  await pickDate('Hire date', '2020-01-06');
  await press('Save');

  expect((await readStoredUserData(services)).leaveTracking).toEqual({
    enteredOn: '2027-01-10',
    correctionDays: 0,
    correctedOn: null,
    earlierContracts: [],
  });
});

test('removes a cleared birth date', async () => {
  const services = await openForm();
  await press('Clear: Birth date');
  await press('Save');

  expect((await readStoredUserData(services)).profile.birthDate).toBeNull();
});

test('clears the hire date error when the birth date is corrected', async () => {
  await openForm();
  await pickDate('Hire date', '1992-01-06');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await pickDate('Birth date', '1970-01-01');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('previews the first entitlement during the first year', async () => {
  await openForm(createUserData());
  await pickDate('Hire date', '2026-06-01');

  expect(screen.getByText('14')).toBeOnTheScreen();
  expect(screen.getByText('Available from 1 June 2027')).toBeOnTheScreen();
});
