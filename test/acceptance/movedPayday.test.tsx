import { screen } from '@testing-library/react-native';
import { createUserData, renderApp } from '../renderApp';

test('a payday on Sunday the 15th shows as Friday the 13th with a moved note', async () => {
  await renderApp({
    today: '2027-08-02',
    userData: createUserData({ profile: { paydayRule: { type: 'day', day: 15 } } }),
  });
  expect(
    screen.getByText('Friday, 13 August Moved earlier: 15 August is not a working day'),
  ).toBeOnTheScreen();
});
