import { fireEvent, screen } from '@testing-library/react-native';
import { createLargeProfile } from '../../dev/sampleProfiles';
import { readStoredLeave, renderRamadanOpportunity } from '../../test/leaveActions';
import { flushPromises } from '../../test/renderApp';
import { press } from '../../test/userActions';

const ADD = 'Add to My Leave';

test('stores planned annual leave on the leave dates', async () => {
  const services = await renderRamadanOpportunity();
  await press(ADD);
  expect(await readStoredLeave(services)).toMatchObject([
    { type: 'annual', status: 'planned', start: '2027-03-08', end: '2027-03-12', days: 1.5 },
  ]);
});

test('a double tap adds one record', async () => {
  const services = await renderRamadanOpportunity();
  const button = screen.getByRole('button', { name: ADD });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushPromises();
  expect(await readStoredLeave(services)).toHaveLength(1);
});

test('the open screen shows the opportunity as added', async () => {
  await renderRamadanOpportunity();
  await press(ADD);
  expect(screen.getByText('In My Leave')).toBeOnTheScreen();
});

test('a record that includes the weekends counts as added', async () => {
  await renderRamadanOpportunity({
    records: [{ start: '2027-03-06', end: '2027-03-14', days: 1.5 }],
  });
  expect(screen.getByText('In My Leave')).toBeOnTheScreen();
});

test('undo removes the record', async () => {
  const services = await renderRamadanOpportunity();
  await press(ADD);
  await press('Undo');
  expect(await readStoredLeave(services)).toEqual([]);
});

test('a negative balance warns and names the accrual before the leave', async () => {
  await renderRamadanOpportunity({ profile: { hireDate: '2026-02-16' } });
  await press(ADD);
  expect(
    screen.getByText(
      'Added to My Leave. Your balance goes 1.5 days below zero. 14 new days arrive on 16 February 2027, before this leave.',
    ),
  ).toBeOnTheScreen();
});

test('an overlap is refused with the dates of the other leave', async () => {
  const services = await renderRamadanOpportunity({ records: [{ start: '2027-03-12' }] });
  await press(ADD);
  expect(
    screen.getByText('These dates overlap other annual leave: 12 March 2027.'),
  ).toBeOnTheScreen();
  expect(await readStoredLeave(services)).toHaveLength(1);
});

test('the record limit has its own message', async () => {
  await renderRamadanOpportunity({ records: createLargeProfile(2000).leaveRecords });
  await press(ADD);
  expect(screen.getByText(/^You can keep 2,000 leave records at most/)).toBeOnTheScreen();
});
