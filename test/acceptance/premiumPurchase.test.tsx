import { screen } from '@testing-library/react-native';
import { createSampleProfile } from '../../dev/sampleProfiles';
import { renderApp, restartApp } from '../renderApp';
import { press } from '../userActions';

const PURCHASING_POWER = /Purchasing power/;

async function openPaywall() {
  const services = await renderApp({ userData: createSampleProfile(), route: 'Salary' });
  await press(PURCHASING_POWER);
  return services;
}

async function buyLifetime() {
  const services = await openPaywall();
  await press(/Lifetime/, 'radio');
  await press('Buy');
  return services;
}

const getChartMeasure = () => screen.getByRole('radio', { name: 'Gold' });

test('a free user who taps the purchasing power chart gets the paywall', async () => {
  await openPaywall();
  expect(screen.getByRole('heading', { name: 'Arife Premium' })).toBeOnTheScreen();
});

test('a lifetime purchase opens the chart', async () => {
  await buyLifetime();
  expect(getChartMeasure()).toBeOnTheScreen();
});

test.each(['working', 'unreachable'])(
  'the chart opens after a restart while the store is %s',
  async (availability) => {
    const services = await buyLifetime();
    services.billing.availability = availability;
    await restartApp(services, { route: 'Salary' });
    await press(PURCHASING_POWER);
    expect(getChartMeasure()).toBeOnTheScreen();
  },
);
