import { createUserData, renderApp } from '../renderApp';
import { press, typeText } from '../userActions';

test('a card reminder with due day 31 and offset 2 is scheduled for 26 February at 09:00', async () => {
  const { notifier } = await renderApp({
    userData: createUserData(),
    route: 'Payments',
    today: '2027-02-01',
  });

  await press('Add a reminder');
  await typeText('Due day', '31');
  await typeText('When should we remind you?', '2');
  await press('Save');

  expect(notifier.listPending()[0]).toMatchObject({
    title: 'Credit card',
    date: new Date('2027-02-26T09:00:00+03:00'),
  });
});
