import { fireEvent, screen } from '@testing-library/react-native';
import { CURRENT_SALARY, renderInsight } from '../../../test/renderInsight';
import { press, typeText } from '../../../test/userActions';

const renderPower = (options) => renderInsight('PurchasingPower', options);

it('leads with the real change since the first entry', async () => {
  await renderPower();
  expect(
    screen.getByText('Your salary’s purchasing power has risen 1.64% since January 2026.'),
  ).toBeOnTheScreen();
});

it('switches the measure', async () => {
  await renderPower();
  await press('Dollar', 'radio');
  expect(
    screen.getByText('Your salary’s value in dollars has risen 8.55% since January 2026.'),
  ).toBeOnTheScreen();
});

it('gives the chart a text summary', async () => {
  await renderPower();
  fireEvent(screen.getByTestId('monthly-chart'), 'layout', {
    nativeEvent: { layout: { width: 340 } },
  });
  expect(
    screen.getByLabelText(
      'Your salary in today’s lira. January 2026: ₺71,331. January 2027: ₺72,500.',
    ),
  ).toBeOnTheScreen();
});

it('names the month whose inflation is not bundled', async () => {
  await renderPower();
  expect(
    screen.getByText('This version has no inflation rate for December 2026'),
  ).toBeOnTheScreen();
});

it('applies a typed inflation', async () => {
  await renderPower();
  await typeText('Total inflation after November 2026', '5');
  expect(screen.getByText(/has fallen 3.2% since January 2026/)).toBeOnTheScreen();
});

it('labels the gold history as approximate', async () => {
  await renderPower();
  await press('Gold', 'radio');
  expect(screen.getByText(/gold history is approximate/)).toBeOnTheScreen();
});

it('names the last bundled month when offline', async () => {
  await renderPower({ rateSource: { isOffline: true } });
  await press('Euro', 'radio');
  expect(
    screen.getByText('There is no current price, so the chart ends in December 2026.'),
  ).toBeOnTheScreen();
});

it('leads with the 2018 equivalent for one entry', async () => {
  await renderPower({ salaryEntries: [CURRENT_SALARY] });
  expect(
    screen.getByText('In 2018, ₺5,811 had the same purchasing power as your salary has today.'),
  ).toBeOnTheScreen();
});

it('asks for a salary when there is none', async () => {
  await renderPower({ salaryEntries: [] });
  expect(screen.getByText('Add your salary first')).toBeOnTheScreen();
});
