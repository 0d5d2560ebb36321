import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { listBreakLabels } from '../optimizerActions';
import { advanceTime, renderApp } from '../renderApp';
import { press, typeText } from '../userActions';

const SKIPPED_STEP_COUNT = 3;
const BATCH_COUNT = 4;
const BATCH_INTERVAL_MS = 100;

/** A virtualized list renders past its first batch only once it knows its size. */
async function renderWholeList() {
  const list = screen.UNSAFE_getAllByType(FlatList)[0].findByType('RCTScrollView');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 3000 } } });
  fireEvent(list, 'contentSizeChange', 390, 3000);
  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++)
    await advanceTime(BATCH_INTERVAL_MS);
}

/** Starts from a fresh install. */
async function enterFourLeaveDays() {
  await renderApp();
  await press('Get started');
  await press('Monday to Friday', 'radio');
  await press('Continue');
  for (let stepIndex = 0; stepIndex < SKIPPED_STEP_COUNT; stepIndex++) await press('Skip');
  await press('Breaks', 'tab');
  await typeText('Leave days', '4');
  await renderWholeList();
}

it('ranks the opportunities for 4 leave days by ratio, highest first', async () => {
  await enterFourLeaveDays();

  expect(listBreakLabels()).toEqual([
    'Ramadan Feast, 6–11 March, 0.5 leave days for 6 days off, 12× value, Midterm break',
    'Republic Day, 28–31 October, 0.5 leave days for 4 days off, 8× value',
    'Feast of Sacrifice + Youth Day, 14–19 May, 1 leave day for 6 days off, 6× value',
    'Children’s Day, 22–25 April, 1 leave day for 4 days off, 4× value',
    'Democracy Day, 15–18 July, 1 leave day for 4 days off, 4× value, Summer break',
    'Victory Day, 27–30 August, 1 leave day for 4 days off, 4× value, Summer break',
    'Short break, 9–11 January, 1 leave day for 3 days off, 3× value',
  ]);
});

it('offers no option that costs more than 4 leave days', async () => {
  await enterFourLeaveDays();

  const costs = screen
    .getAllByRole('radio', { name: /leave days? for/ })
    .map(({ props }) => parseFloat(props.accessibilityLabel));
  expect(costs).toEqual([0.5, 1.5, 0.5, 3.5, 1, 2, 1, 4, 1, 4, 1, 4, 1]);
});
