import { screen } from '@testing-library/react-native';
import { createSampleProfile } from '../../../dev/sampleProfiles';
import { readStoredUserData, renderApp } from '../../../test/renderApp';
import { press, typeText } from '../../../test/userActions';

const openForm = () => renderApp({ userData: createSampleProfile(), route: 'ProfileSettings' });

test('stores trimmed text, and null for a blank field', async () => {
  const services = await openForm();
  await typeText('Full name', '  Örnek Kişi ');
  await typeText('Job title', ' ');
  await press('Save');

  expect((await readStoredUserData(services)).profile).toMatchObject({
    fullName: 'Örnek Kişi',
    jobTitle: null,
    employer: 'Örnek Ticaret A.Ş.',
  });
});

test('refuses a name of 81 characters', async () => {
  await openForm();
  await typeText('Full name', 'a'.repeat(81));
  await press('Save');

  expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
});

test('keeps the input after a failed save', async () => {
  const services = await openForm();
  await typeText('Employer', 'Örnek Ltd.');
  services.storage.rejectsWrites = true;
  await press('Save');

  expect(screen.getByLabelText('Employer')).toHaveDisplayValue('Örnek Ltd.');
});

test('asks before discarding changes', async () => {
  await openForm();
  await typeText('Employer', 'Örnek Ltd.');
  await press('Back');

  expect(screen.getByText('Your changes are not saved')).toBeOnTheScreen();
});

test('goes back when Save is pressed without changes', async () => {
  await openForm();
  await press('Save');

  expect(screen.queryByLabelText('Employer')).toBeNull();
});
