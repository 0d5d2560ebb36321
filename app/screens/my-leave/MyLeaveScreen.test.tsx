import { screen } from '@testing-library/react-native';
import { createLargeProfile } from '../../../dev/sampleProfiles';
import { FEBRUARY_LEAVE, readLine, renderWithLeave } from '../../../test/leaveActions';
import { press } from '../../../test/userActions';

const SICK_LEAVE = { type: 'sick', start: '2026-11-19', end: '2026-11-22', days: 4 };
const listTexts = (pattern) => screen.getAllByText(pattern).map(({ props }) => props.children);

test('lists upcoming and past leave, nearest first', async () => {
  await renderWithLeave({
    records: [{ start: '2026-10-01' }, { start: '2027-06-11' }, SICK_LEAVE, FEBRUARY_LEAVE],
  });
  expect(listTexts(/^(Upcoming|Past|[\d–]+ (February|June|October|November).*)$/)).toEqual([
    'Upcoming',
    '1–3\u00A0February',
    '11\u00A0June',
    'Past',
    '19–22\u00A0November 2026',
    '1\u00A0October 2026',
  ]);
});

test('filters by type', async () => {
  await renderWithLeave({ records: [SICK_LEAVE, FEBRUARY_LEAVE] });
  await press('Sick', 'radio');
  expect(listTexts(/^(Sick|Annual) leave$/)).toEqual(['Sick leave']);
});

test('a filter without records leads back to all of them', async () => {
  await renderWithLeave({ records: [FEBRUARY_LEAVE] });
  await press('Unpaid', 'radio');
  await press('Show all');
  expect(screen.getByText('1–3 February')).toBeOnTheScreen();
});

test('shows planned leave as taken after its end date', async () => {
  await renderWithLeave({ records: [FEBRUARY_LEAVE], today: '2027-02-04' });
  expect(screen.getByText('Taken')).toBeOnTheScreen();
});

test('marks leave from before tracking began', async () => {
  await renderWithLeave({ records: [{ start: '2026-08-03' }] });
  expect(screen.getByText('3 August 2026 Not in your balance')).toBeOnTheScreen();
});

test('shows the sick days that are refunded to annual leave', async () => {
  await renderWithLeave({
    records: [{ start: '2026-11-16', end: '2026-11-20', days: 5 }, SICK_LEAVE],
  });
  expect(screen.getByText('16–20 November 2026 2 sick days given back')).toBeOnTheScreen();
});

test('the empty state opens the optimizer', async () => {
  await renderWithLeave();
  await press('Find the best breaks');
  expect(screen.getByRole('tab', { name: /Year plan/ })).toBeOnTheScreen();
});

test('counts down to the first accrual in the first year', async () => {
  await renderWithLeave({ profile: { hireDate: '2026-05-04' } });
  expect(readLine('days to go')).toBe('114 days to go');
});

test('names a hire date that is still ahead', async () => {
  await renderWithLeave({ profile: { hireDate: '2027-06-01' } });
  expect(screen.getByText('You start on 1 June 2027')).toBeOnTheScreen();
});

test('asks for a missing hire date', async () => {
  await renderWithLeave({ profile: { hireDate: null } });
  expect(screen.getByRole('button', { name: 'Set hire date' })).toBeOnTheScreen();
});

test('says that the next accrual covers a negative balance', async () => {
  await renderWithLeave({ records: [{ start: '2027-10-01', end: '2027-11-05', days: 24.5 }] });
  expect(
    screen.getByText(
      /by 4.5 days. 20 new days arrive on 2 September 2027 and cover the difference.$/,
    ),
  ).toBeOnTheScreen();
});

test('counts the days after the next accrual when it does not cover a negative balance', async () => {
  await renderWithLeave({
    records: [
      { start: '2027-06-01', end: '2027-06-30', days: 22 },
      { start: '2027-10-04', end: '2027-10-05', days: 2 },
    ],
  });
  expect(
    screen.getByText(/by 4 days. 2 planned days fall after your new leave arrives.$/),
  ).toBeOnTheScreen();
});

test('renders only the first rows of 2,000 records', async () => {
  await renderWithLeave({ records: createLargeProfile(2000).leaveRecords });
  expect(screen.getAllByText(/^(Planned|Taken)$/).length).toBeLessThan(50);
});
