import { screen } from '@testing-library/react-native';
import { advanceTime, createUserData, renderApp } from '../../../test/renderApp';
import { moveAppToForeground, press } from '../../../test/userActions';

const PAYDAY_15 = createUserData({ profile: { paydayRule: { type: 'day', day: 15 } } });

test('counts the days to the next holiday', async () => {
  await renderApp({ userData: createUserData() });
  expect(screen.getByText('58')).toBeOnTheScreen();
  expect(screen.getByText('Ramadan Feast · 9–11 March')).toBeOnTheScreen();
});

test('opens the best bridge of the next holiday', async () => {
  await renderApp({ userData: createUserData() });
  await press('9 days off for 1.5 days of leave');
  expect(screen.getByText(/Monday, 15 March/)).toBeOnTheScreen();
});

test('greets the user during a holiday', async () => {
  await renderApp({ userData: createUserData(), today: '2027-03-10' });
  expect(screen.getByText('Enjoy the holiday!')).toBeOnTheScreen();
});

test('names the last bundled year once the holiday table has ended', async () => {
  await renderApp({ userData: createUserData(), today: '2036-02-01' });
  expect(screen.getByText(/holidays up to 2035/)).toBeOnTheScreen();
});

test('says so on payday', async () => {
  await renderApp({ userData: PAYDAY_15, today: '2027-01-15' });
  expect(screen.getByRole('button', { name: 'Payday' })).toHaveTextContent(/Today/);
});

test.each(['Set your payday', 'Set hire date'])('offers "%s" on an empty profile', async (name) => {
  await renderApp({ userData: createUserData() });
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('moves to the next day at midnight in Istanbul', async () => {
  const { clock } = await renderApp({ userData: createUserData() });
  clock.now = new Date('2027-01-10T21:00:00Z');
  await advanceTime(14 * 60 * 60 * 1000);
  expect(screen.getByText('Monday, 11 January 2027')).toBeOnTheScreen();
});

test('moves to the current day when the app returns to the foreground', async () => {
  const { clock } = await renderApp({ userData: createUserData() });
  clock.now = new Date('2027-03-08T21:30:00Z');
  await moveAppToForeground();
  expect(screen.getByText('Tuesday, 9 March 2027')).toBeOnTheScreen();
});
