import { screen } from '@testing-library/react-native';
import { createUserData, renderApp } from '../../../test/renderApp';
import { press } from '../../../test/userActions';

beforeEach(() => renderApp({ userData: createUserData(), route: 'About' }));

test('the screen shows the version', () => {
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('the privacy row opens a page that names the host of the rate requests', async () => {
  await press(/^Privacy/);
  expect(screen.getByText(/tcmb\.gov\.tr/)).toBeOnTheScreen();
});
