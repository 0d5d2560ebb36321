import { fireEvent, screen } from '@testing-library/react-native';
import { createLargeProfile } from '../../../dev/sampleProfiles';
import {
  FEBRUARY_LEAVE,
  pickLeaveDates,
  readLine,
  readStoredLeave,
  renderWithLeave,
} from '../../../test/leaveActions';
import { flushPromises } from '../../../test/renderApp';
import { pickDate, press, selectOption, setSwitch, typeText } from '../../../test/userActions';
import { DEFAULT_EMPLOYER_POLICY } from '../../domain/calendar/employerPolicy';

const renderNewForm = (options) => renderWithLeave({ route: 'LeaveForm', ...options });
const renderSavedForm = (records = [FEBRUARY_LEAVE]) =>
  renderNewForm({ params: { recordId: 'february' }, records });

describe('a new record', () => {
  test('shows what each date costs', async () => {
    await renderNewForm();
    await pickLeaveDates('2027-03-07', '2027-03-09');
    expect(['7 Mar Sun', '8 Mar Mon', '9 Mar Tue'].map(readLine)).toEqual([
      '7\u00A0Mar Sun Rest day 0',
      '8\u00A0Mar Mon Holiday eve 0.5',
      '9\u00A0Mar Tue Ramadan Feast 0',
    ]);
  });

  test('sums the dates after the fourteenth in one row', async () => {
    await renderNewForm();
    await pickLeaveDates('2027-02-01', '2027-02-28');
    expect(readLine('14 more days')).toBe('14\u00A0more days 10');
  });

  test('shows the balance afterwards', async () => {
    await renderNewForm();
    await pickLeaveDates('2027-05-14', '2027-05-20');
    expect(screen.getByText('18')).toBeOnTheScreen();
  });

  test('can be half a day', async () => {
    const services = await renderNewForm();
    await setSwitch('Half day', true);
    await press('Save');
    expect(await readStoredLeave(services)).toMatchObject([
      { start: '2027-01-11', end: '2027-01-11', days: 0.5 },
    ]);
  });

  test('is taken when its dates have passed', async () => {
    const services = await renderNewForm();
    await pickDate('First day', '2026-12-01');
    await press('Save');
    expect(await readStoredLeave(services)).toMatchObject([{ end: '2026-12-01', status: 'taken' }]);
  });

  test('shows the statutory length of an excuse', async () => {
    await renderNewForm();
    await selectOption('Leave type', 'Excused leave');
    await selectOption('Reason', 'Paternity');
    expect(screen.getByText(/^By law: 10 days of paid leave/)).toBeOnTheScreen();
  });

  test('drops the fields of a type that was deselected', async () => {
    const services = await renderNewForm();
    await selectOption('Leave type', 'Hourly leave');
    await typeText('Hours', 'abc');
    await selectOption('Leave type', 'Unpaid leave');
    await press('Save');
    expect(await readStoredLeave(services)).toMatchObject([
      { type: 'unpaid', hours: null, excuseReason: null, days: 1 },
    ]);
  });

  test('says what sick leave inside annual leave gives back', async () => {
    await renderNewForm({ records: [FEBRUARY_LEAVE] });
    await selectOption('Leave type', 'Sick leave');
    await pickLeaveDates('2027-02-02', '2027-02-08');
    expect(
      screen.getByText('2 sick days inside annual leave return to your balance.'),
    ).toBeOnTheScreen();
  });

  test('warns about a negative balance and still saves', async () => {
    const services = await renderNewForm();
    await pickLeaveDates('2027-06-01', '2027-06-30');
    expect(screen.getByText('Your balance goes 2 days below zero.')).toBeOnTheScreen();
    await press('Save');
    expect(await readStoredLeave(services)).toMatchObject([{ days: 22 }]);
  });

  test('says that the Saturday before it can be deducted when it joins other leave', async () => {
    await renderNewForm({
      employerPolicy: { ...DEFAULT_EMPLOYER_POLICY, countsSaturdayAsLeave: true },
      records: [{ start: '2027-08-02', end: '2027-08-06', days: 5 }],
    });
    await pickLeaveDates('2027-08-09', '2027-08-13');
    expect(screen.getByText(/the Saturday between may be deducted too/)).toBeOnTheScreen();
  });

  test('is stored once after a double tap', async () => {
    const services = await renderNewForm();
    const button = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushPromises();
    expect(await readStoredLeave(services)).toHaveLength(1);
  });

  test('stays open with its input when the write fails', async () => {
    const services = await renderNewForm();
    services.storage.rejectsWrites = true;
    await typeText('Note', 'Ski trip');
    await press('Save');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ski trip');
  });

  test('asks before a changed date is discarded', async () => {
    await renderNewForm();
    await pickDate('Last day', '2027-01-13');
    await press('Back');
    expect(screen.getByText('Your changes are not saved')).toBeOnTheScreen();
  });
});

describe('bad input', () => {
  test.each([
    ['2027-03-03', '2027-03-01', 'The last day cannot be before the first day.'],
    ['2027-02-03', '2027-02-05', 'These dates overlap other annual leave: 1–3 February 2027.'],
    ['2027-03-09', '2027-03-11', 'You do not work on these dates, so you need no leave.'],
    ['2035-12-31', '2036-01-02', 'The holiday calendar covers 2005–2035 only.'],
  ])('%s to %s is refused: %s', async (start, end, message) => {
    const services = await renderNewForm({ records: [FEBRUARY_LEAVE] });
    await pickLeaveDates(start, end);
    await press('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readStoredLeave(services)).toHaveLength(1);
  });

  test('a worked holiday alone is refused with its own cause', async () => {
    await renderNewForm({
      employerPolicy: { ...DEFAULT_EMPLOYER_POLICY, worksOnPublicHolidays: true },
    });
    await pickDate('First day', '2027-07-15');
    expect(screen.getByText(/^A public holiday takes no leave/)).toBeOnTheScreen();
  });

  test('an overlap with unpaid leave names its type', async () => {
    await renderNewForm({ records: [{ ...FEBRUARY_LEAVE, type: 'unpaid' }] });
    await pickDate('First day', '2027-02-02');
    expect(
      screen.getByText('These dates overlap unpaid leave: 1–3 February 2027.'),
    ).toBeOnTheScreen();
  });

  test('zero hours are refused', async () => {
    await renderNewForm();
    await selectOption('Leave type', 'Hourly leave');
    await typeText('Hours', '0');
    await press('Save');
    expect(screen.getByText('Enter a number from 0.25 to 75.')).toBeOnTheScreen();
  });

  test('a note above the limit is refused', async () => {
    await renderNewForm();
    await typeText('Note', 'a'.repeat(281));
    await press('Save');
    expect(screen.getByText('Use 280 characters or fewer.')).toBeOnTheScreen();
  });

  test('the record limit is shown before any input', async () => {
    await renderNewForm({ records: createLargeProfile(2000).leaveRecords });
    expect(screen.getByText(/^You can keep 2,000 leave records at most/)).toBeOnTheScreen();
  });
});

describe('a saved record', () => {
  const CANCELLED_LEAVE = { ...FEBRUARY_LEAVE, status: 'cancelled' };

  test('keeps its day count when the range is unchanged', async () => {
    const services = await renderSavedForm([{ ...FEBRUARY_LEAVE, days: 2 }]);
    await typeText('Note', 'Ski trip');
    await press('Save');
    expect(await readStoredLeave(services)).toMatchObject([{ days: 2, note: 'Ski trip' }]);
  });

  test('is recounted on request', async () => {
    const services = await renderSavedForm([{ ...FEBRUARY_LEAVE, days: 2 }]);
    await press('Recalculate: 3 days');
    await press('Save');
    expect(await readStoredLeave(services)).toMatchObject([{ days: 3 }]);
  });

  test('is cancelled through its status', async () => {
    const services = await renderSavedForm();
    await press('Cancelled', 'radio');
    await press('Save');
    expect(await readStoredLeave(services)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('is restored', async () => {
    const services = await renderSavedForm([CANCELLED_LEAVE]);
    await press('Restore leave');
    expect(await readStoredLeave(services)).toMatchObject([{ status: 'planned' }]);
  });

  test('is not restored over other annual leave', async () => {
    const services = await renderSavedForm([CANCELLED_LEAVE, { start: '2027-02-02' }]);
    await press('Restore leave');
    expect(
      screen.getByText('These dates overlap other annual leave: 2 February 2027.'),
    ).toBeOnTheScreen();
    expect((await readStoredLeave(services))[0].status).toBe('cancelled');
  });

  test('is deleted only after confirmation', async () => {
    const services = await renderSavedForm();
    await press('Delete record');
    expect(await readStoredLeave(services)).toHaveLength(1);
    await press('Delete');
    expect(await readStoredLeave(services)).toEqual([]);
  });

  test('stores pending changes before it opens the letter', async () => {
    const services = await renderSavedForm();
    await pickDate('Last day', '2027-02-05');
    await press('Make letter');
    expect(await readStoredLeave(services)).toMatchObject([{ end: '2027-02-05', days: 5 }]);
    expect(screen.queryByText('Edit leave')).toBeNull();
  });
});
