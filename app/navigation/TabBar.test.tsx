import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createUserData, renderApp } from '../../test/renderApp';
import { press } from '../../test/userActions';

beforeEach(async () => {
  await renderApp({ userData: createUserData() });
  ScrollView.prototype.scrollTo.mockClear();
});

test('a pressed tab is selected before the next frame', () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Salary' }));

  expect(screen.getByRole('tab', { name: 'Salary' })).toBeSelected();
});

test('a pressed tab shows its screen', async () => {
  await press('My Leave', 'tab');

  expect(screen.getByRole('heading', { name: 'My Leave' })).toBeOnTheScreen();
});

test('the selection follows a navigation that a screen starts', async () => {
  await press('My Leave', 'tab');

  await press('Find the best breaks');

  expect(screen.getByRole('tab', { name: 'Breaks' })).toBeSelected();
});

test('pressing the selected tab scrolls its list to the top', async () => {
  await press('My Leave', 'tab');

  await press('My Leave', 'tab');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
});

test('switching to a tab keeps its scroll position', async () => {
  await press('My Leave', 'tab');
  await press('Home', 'tab');

  await press('My Leave', 'tab');

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
