import { screen } from '@testing-library/react-native';
import { FEBRUARY_LEAVE, renderWithLeave } from '../../../../test/leaveActions';
import { press } from '../../../../test/userActions';

test('shows the remaining days and the next accrual', async () => {
  await renderWithLeave({ route: 'Home', records: [FEBRUARY_LEAVE] });
  expect(screen.getByRole('button', { name: /Leave left/ })).toHaveTextContent(
    /17daysNew leave: 2 September$/,
  );
});

test('counts down to the first accrual in the first year', async () => {
  await renderWithLeave({ route: 'Home', profile: { hireDate: '2026-05-04' } });
  expect(screen.getByRole('button', { name: /First leave/ })).toHaveTextContent(
    /114days to go4 May · 14 days$/,
  );
});

test('shows a negative balance in the first year', async () => {
  await renderWithLeave({
    route: 'Home',
    profile: { hireDate: '2026-09-01' },
    records: [FEBRUARY_LEAVE],
  });
  expect(screen.getByRole('button', { name: /Leave left/ })).toHaveTextContent(
    /−3daysFirst leave: 1 September$/,
  );
});

test('opens My Leave', async () => {
  await renderWithLeave({ route: 'Home' });
  await press(/Leave left/);
  expect(screen.getByText('How was this calculated?')).toBeOnTheScreen();
});

test('leads to the hire date when it is missing', async () => {
  await renderWithLeave({ route: 'Home', profile: { hireDate: null } });
  await press('Set hire date');
  expect(screen.getByRole('button', { name: /^Hire date: / })).toBeOnTheScreen();
});
