import { screen } from '@testing-library/react-native';
import { createUserData, renderApp } from '../../../test/renderApp';
import { press } from '../../../test/userActions';

const renderReferenceData = () => renderApp({ userData: createUserData(), route: 'ReferenceData' });

it('shows the source and the last period of a table', async () => {
  await renderReferenceData();
  expect(
    screen.getByText('Ministry of Treasury and Finance Up to December 2026'),
  ).toBeOnTheScreen();
});

it('shows the rates after a refresh', async () => {
  await renderReferenceData();
  await press('Refresh rates');
  expect(screen.getByText('₺5,800.00')).toBeOnTheScreen();
});

it('reports a failed refresh with the date of the kept rates', async () => {
  const { rateSource } = await renderReferenceData();
  await press('Refresh rates');
  rateSource.isOffline = true;
  await press('Refresh rates');
  expect(screen.getByText('You are seeing the rates of 8 January 2027.')).toBeOnTheScreen();
});
