import { screen } from '@testing-library/react-native';
import { toIstanbulInstant } from '../../app/utils/isoDate';
import { createSalaryEntry } from '../../dev/sampleProfiles';
import { createUserData, renderApp, restartApp } from '../renderApp';

it('shows the conversions with the old rate date after an offline restart', async () => {
  const services = await renderApp({
    userData: createUserData({ salaryEntries: [createSalaryEntry('2027-01-01', 7_250_000)] }),
  });

  services.rateSource.isOffline = true;
  services.clock.now = toIstanbulInstant('2027-01-20', 10);
  await restartApp(services, { route: 'Salary' });

  expect(screen.getByText('$1,450')).toBeOnTheScreen();
  expect(screen.getByText('€1,250')).toBeOnTheScreen();
  expect(screen.getByText('12.5 g')).toBeOnTheScreen();
  expect(screen.getByText('You are seeing the rates of 8 January 2027.')).toBeOnTheScreen();
});
