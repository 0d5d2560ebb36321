import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '../test/createTestServices';
import { createUserData, flushPromises, renderApp } from '../test/renderApp';
import { press } from '../test/userActions';
import { App } from './App';
import { GreetingHeader } from './screens/home/components/GreetingHeader';

jest.mock('./screens/home/components/GreetingHeader', () => ({
  GreetingHeader: jest.fn(() => null),
}));

test('keeps the splash screen while the data is loading', async () => {
  const services = createTestServices();
  services.storage.getItem = () => new Promise(() => undefined);
  render(<App services={services} />);
  await flushPromises();
  expect(services.system.hideSplashScreen).not.toHaveBeenCalled();
});

test('hides the splash screen once the data has loaded', async () => {
  const { system } = await renderApp();
  expect(system.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('a retry recovers from a screen that throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  GreetingHeader.mockImplementation(() => {
    throw new Error('Render failure for the test.');
  });
  await renderApp({ userData: createUserData() });
  GreetingHeader.mockImplementation(() => null);
  await press('Try again');
  expect(screen.getByLabelText('My Leave')).toBeOnTheScreen();
});
