import { screen } from '@testing-library/react-native';
import { readStoredUserData } from '../../../test/renderApp';
import { renderInsight } from '../../../test/renderInsight';
import { press, typeText } from '../../../test/userActions';

const FOOD_ONLY = [{ category: 'food', share: 1 }];

const renderInflation = (spendWeights = FOOD_ONLY) =>
  renderInsight('PersonalInflation', { spendWeights });

async function readNonZeroWeights(services) {
  return (await readStoredUserData(services)).spendWeights.filter(({ share }) => share > 0);
}

it('starts from the official basket', async () => {
  await renderInflation([]);
  expect(screen.getByLabelText('Food')).toHaveDisplayValue('24.44');
});

it('says why the official basket differs from the official rate', async () => {
  await renderInflation([]);
  expect(screen.getByText(/because TÜİK renews its shares every year/)).toBeOnTheScreen();
});

it('leads with the difference from the official rate', async () => {
  await renderInflation();
  expect(
    screen.getByText('Your inflation is 1.42 points above the official rate.'),
  ).toBeOnTheScreen();
});

it('shows the result while the user types', async () => {
  await renderInflation();
  await typeText('Rent and utilities', '100');
  expect(screen.getByText('35.66%')).toBeOnTheScreen();
});

it('normalizes shares that do not sum to 100', async () => {
  const services = await renderInflation();
  await typeText('Transport', '25');
  await press('Save');
  expect(await readNonZeroWeights(services)).toEqual([
    { category: 'food', share: 0.8 },
    { category: 'transport', share: 0.2 },
  ]);
});

it('saves monthly amounts as shares', async () => {
  const services = await renderInflation();
  await press('Monthly amounts', 'radio');
  await typeText('Food', '10.000');
  await typeText('Clothing', '0');
  await typeText('Rent and utilities', '₺30,000');
  await press('Save');
  expect(await readNonZeroWeights(services)).toEqual([
    { category: 'food', share: 0.25 },
    { category: 'housing', share: 0.75 },
  ]);
});

it.each([
  ['0', 'Enter more than zero for at least one group.'],
  ['-5', 'This cannot be negative.'],
  ['abc', 'Enter a number from 0 to 1,000.'],
])('explains the weight %s', async (text, message) => {
  await renderInflation();
  await typeText('Food', text);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('asks before discarding typed weights', async () => {
  await renderInflation();
  await typeText('Transport', '25');
  await press('Back');
  expect(screen.getByText('Your changes are not saved')).toBeOnTheScreen();
});

it('returns to the official basket', async () => {
  await renderInflation();
  await press('Use the official basket');
  expect(screen.getByText('29.91%')).toBeOnTheScreen();
});

it('restores the weights when that is undone', async () => {
  const services = await renderInflation();
  await press('Use the official basket');
  await press('Undo');
  expect(await readNonZeroWeights(services)).toEqual(FOOD_ONLY);
});
