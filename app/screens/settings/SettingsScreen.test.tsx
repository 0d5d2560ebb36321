import { screen, within } from '@testing-library/react-native';
import { createSampleProfile } from '../../../dev/sampleProfiles';
import { createUserData, readStoredUserData, renderApp } from '../../../test/renderApp';
import { press, typeText } from '../../../test/userActions';

const openSettings = (userData = createUserData()) => renderApp({ userData, route: 'Settings' });

function getRowValue(title, value) {
  return within(screen.getByRole('button', { name: title })).getByText(value);
}

test.each([
  ['Profile', 'Örnek Çalışan · Muhasebe Uzmanı · Örnek Ticaret A.Ş.'],
  ['Hire and birth dates', 'Hired 2 September 2019\nBorn 17 April 1993'],
  ['Payday', 'Day 15 of each month'],
  ['Net salary', '₺72,500'],
  ['Work schedule', 'Monday to Friday'],
  ['Company days off', '2 days'],
  ['Blocked dates', 'None'],
])('shows the current value of %s', async (title, expectedValue) => {
  await openSettings({ ...createSampleProfile(), companyDaysOff: ['2027-03-12', '2027-05-20'] });

  expect(getRowValue(title, expectedValue)).toBeOnTheScreen();
});

test('limits the profile summary to two lines', async () => {
  await openSettings(createSampleProfile());

  expect(getRowValue('Profile', /^Örnek Çalışan/)).toHaveProp('numberOfLines', 2);
});

test('shows a saved value after returning from its form', async () => {
  await openSettings();
  await press('Profile');
  await typeText('Full name', 'Örnek Çalışan');
  await press('Save');

  expect(getRowValue('Profile', 'Örnek Çalışan')).toBeOnTheScreen();
});

test('changes the language at once', async () => {
  await openSettings();
  await press('Language');
  await press('Türkçe', 'radio');

  expect(screen.getByRole('heading', { name: 'Ayarlar' })).toBeOnTheScreen();
});

test('saves the theme', async () => {
  const services = await openSettings();
  await press('Theme');
  await press('Dark', 'radio');

  expect((await readStoredUserData(services)).preferences.theme).toBe('dark');
});
