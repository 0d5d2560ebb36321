import { screen } from '@testing-library/react-native';
import { createUserData, readStoredUserData, renderApp } from '../../../test/renderApp';
import { pickDate, press } from '../../../test/userActions';
import { listDates } from '../../utils/isoDate';

function openList(list, overrides = {}) {
  return renderApp({ userData: createUserData(overrides), route: 'MarkedDates', params: { list } });
}

async function addDates(start, end) {
  await pickDate('First day', start);
  if (end) await pickDate('Last day', end);
  await press('Add to the list');
}

test('shows the empty state', async () => {
  await openList('blockedDates');

  expect(screen.getByText('No blocked dates yet')).toBeOnTheScreen();
});

test('adds a single day to the opened list only', async () => {
  const services = await openList('companyDaysOff');
  await addDates('2027-03-12');

  expect(await readStoredUserData(services)).toMatchObject({
    companyDaysOff: ['2027-03-12'],
    blockedDates: [],
  });
});

test('merges an added range with an adjacent day', async () => {
  await openList('blockedDates', { blockedDates: ['2027-03-31'] });
  await addDates('2027-04-01', '2027-04-02');

  expect(screen.getByText('31 March – 2 April 2027')).toBeOnTheScreen();
});

test('empties the form after adding', async () => {
  await openList('blockedDates');
  await addDates('2027-04-01', '2027-04-02');

  expect(screen.getAllByText('Choose a date')).toHaveLength(2);
});

test('keeps the dates in the form after a failed save', async () => {
  const services = await openList('blockedDates');
  services.storage.rejectsWrites = true;
  await addDates('2027-04-01');

  expect(screen.getByRole('button', { name: 'First day: 1 April 2027' })).toBeOnTheScreen();
});

test('removes a whole range', async () => {
  const services = await openList('blockedDates', {
    blockedDates: ['2027-04-01', '2027-04-02', '2027-04-09'],
  });
  await press('Remove: 1–2 April 2027');

  expect((await readStoredUserData(services)).blockedDates).toEqual(['2027-04-09']);
});

test('restores a removed range on undo', async () => {
  const services = await openList('blockedDates', { blockedDates: ['2027-04-01', '2027-04-02'] });
  await press('Remove: 1–2 April 2027');
  await press('Undo');

  expect((await readStoredUserData(services)).blockedDates).toEqual(['2027-04-01', '2027-04-02']);
});

test('asks for the first day', async () => {
  await openList('blockedDates');
  await press('Add to the list');

  expect(screen.getByText('Choose the first day.')).toBeOnTheScreen();
});

test('refuses a last day before the first', async () => {
  await openList('blockedDates');
  await addDates('2027-04-02', '2027-04-01');

  expect(screen.getByText('The last day cannot be before the first day.')).toBeOnTheScreen();
});

test('counts the other list towards the limit of 500', async () => {
  await openList('blockedDates', {
    companyDaysOff: listDates({ start: '2025-01-01', end: '2026-05-13' }),
  });
  await addDates('2027-04-01', '2027-04-03');

  expect(screen.getByText(/500 days at most. You have room for 2 more./)).toBeOnTheScreen();
});
