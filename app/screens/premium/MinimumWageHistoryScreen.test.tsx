import { screen } from '@testing-library/react-native';
import { CURRENT_SALARY, renderInsight } from '../../../test/renderInsight';

it('leads with the first and the latest multiple', async () => {
  await renderInsight('MinimumWageHistory');
  expect(
    screen.getByText(
      'Your salary went from 2.07 times the minimum wage in January 2026 to 1.99 times in January 2027.',
    ),
  ).toBeOnTheScreen();
});

it('shows the salary that restores the highest multiple', async () => {
  await renderInsight('MinimumWageHistory');
  expect(screen.getByText(/you would need ₺75,447 net/)).toBeOnTheScreen();
});

it('offers an earlier salary when the history has one month', async () => {
  await renderInsight('MinimumWageHistory', { salaryEntries: [CURRENT_SALARY] });
  expect(screen.getByRole('button', { name: 'Add an earlier salary' })).toBeOnTheScreen();
});

it('names a minimum wage that is not bundled', async () => {
  await renderInsight('MinimumWageHistory', { today: '2028-01-10' });
  expect(screen.getByText(/not have the 2028 minimum wage/)).toBeOnTheScreen();
});

it('says when the salary is the minimum wage', async () => {
  await renderInsight('MinimumWageHistory', {
    salaryEntries: [{ ...CURRENT_SALARY, netKurus: 3_652_100 }],
  });
  expect(
    screen.getByText('In January 2027, your salary is at the minimum wage.'),
  ).toBeOnTheScreen();
});
