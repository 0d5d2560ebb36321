import { screen } from '@testing-library/react-native';
import { pickLeaveDates, readLine, readStoredLeave, renderWithLeave } from '../leaveActions';
import { press, selectOption, typeText } from '../userActions';

describe('hired six years ago, aged 30', () => {
  beforeEach(() =>
    renderWithLeave({ profile: { hireDate: '2021-01-10', birthDate: '1996-06-15' } }),
  );

  test('the entitlement is 20 days', () => {
    expect(readLine('Entitlement')).toBe('Entitlement 20');
  });

  test('the next accrual is the next anniversary', () => {
    expect(screen.getByText('New leave: 10 January 2028 · 20 days')).toBeOnTheScreen();
  });
});

test('three days of planned annual leave move from remaining to planned', async () => {
  await renderWithLeave();
  expect(readLine('days left')).toBe('20 days left');

  await press('Add leave');
  await pickLeaveDates('2027-02-01', '2027-02-03');
  await press('Save');

  expect(readLine('days left')).toBe('17 days left');
  expect(readLine('−3')).toBe('Planned −3');
});

test('15 hours of leave are recorded as 2 days and leave the annual balance unchanged', async () => {
  const services = await renderWithLeave();

  await press('Add leave');
  await selectOption('Leave type', 'Hourly leave');
  await typeText('Hours', '15');
  await press('Save');

  expect(await readStoredLeave(services)).toMatchObject([{ type: 'hourly', hours: 15, days: 2 }]);
  expect(screen.getByText('11 January 2 days')).toBeOnTheScreen();
  expect(readLine('days left')).toBe('20 days left');
});
