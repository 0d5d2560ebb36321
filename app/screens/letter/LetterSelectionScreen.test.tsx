import { screen } from '@testing-library/react-native';
import { createLeaveRecord, createSampleProfile } from '../../../dev/sampleProfiles';
import { createUserData, renderApp } from '../../../test/renderApp';
import { press } from '../../../test/userActions';

test('a record opens its letter', async () => {
  await renderApp({ userData: createSampleProfile(), route: 'LetterSelection' });
  await press(/17 December 2026 · 3 hours/);
  expect(screen.getByLabelText('Letter preview').props.html).toContain(
    '17 Aralık 2026 tarihinde 3 saat',
  );
});

test('a cancelled record is not listed', async () => {
  const leaveRecords = [createLeaveRecord({ start: '2027-06-07', status: 'cancelled' })];
  await renderApp({ userData: createUserData({ leaveRecords }), route: 'LetterSelection' });
  expect(screen.getByText('Add your leave first')).toBeOnTheScreen();
});

test('the empty state opens the leave form', async () => {
  await renderApp({ userData: createUserData(), route: 'LetterSelection' });
  await press('Add leave');
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('the empty state opens the optimizer', async () => {
  await renderApp({ userData: createUserData(), route: 'LetterSelection' });
  await press('Find the best breaks');
  expect(screen.getByLabelText('Breaks')).toBeSelected();
});
