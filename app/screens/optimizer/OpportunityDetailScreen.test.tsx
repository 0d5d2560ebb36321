import { screen } from '@testing-library/react-native';
import { findSampleOpportunity } from '../../../dev/sampleOpportunities';
import { createLeaveRecord } from '../../../dev/sampleProfiles';
import { createUserData, readStoredUserData, renderApp } from '../../../test/renderApp';
import { press } from '../../../test/userActions';
import { DEFAULT_EMPLOYER_POLICY } from '../../domain/calendar/employerPolicy';

const RAMADAN_BREAK = findSampleOpportunity('2027-03-06', '2027-03-14');

function renderDetail({ opportunity = RAMADAN_BREAK, userData = {}, ...options } = {}) {
  return renderApp({
    userData: createUserData(userData),
    route: 'OpportunityDetail',
    params: { opportunity },
    ...options,
  });
}

const listDayLabels = () =>
  screen.getAllByRole('img', { name: /day, \d+ \w+: / }).map(({ props }) => props['aria-label']);

const RAMADAN_DAY_LABELS = [
  'Saturday, 6 March: Rest day',
  'Sunday, 7 March: Rest day',
  'Monday, 8 March: Half day',
  'Tuesday, 9 March: Public holiday',
  'Wednesday, 10 March: Public holiday',
  'Thursday, 11 March: Public holiday',
  'Friday, 12 March: Leave',
  'Saturday, 13 March: Rest day',
  'Sunday, 14 March: Rest day',
  'Monday, 15 March: Back at work',
];

describe('calendar', () => {
  it('labels each day of the break and the return date', async () => {
    await renderDetail();

    expect(listDayLabels()).toEqual(RAMADAN_DAY_LABELS);
  });

  it('keeps its days after the opportunity is added', async () => {
    await renderDetail();

    await press('Add to My Leave');

    expect(listDayLabels()).toEqual(RAMADAN_DAY_LABELS);
  });

  it('ends with the break when other leave delays the return by months', async () => {
    const record = createLeaveRecord({ type: 'unpaid', start: '2027-03-15', end: '2027-09-30' });

    await renderDetail({ userData: { leaveRecords: [record] } });

    expect(screen.getAllByRole('heading', { name: /2027$/ })).toHaveLength(1);
  });

  it('shows each month of the break in the user’s language', async () => {
    await renderDetail({
      opportunity: findSampleOpportunity('2027-08-28', '2027-09-05'),
      language: 'tr',
    });

    const monthHeadings = screen.getAllByRole('heading', { name: /2027$/ });
    expect(monthHeadings.map(({ props }) => props.children)).toEqual([
      'Ağustos 2027',
      'Eylül 2027',
    ]);
  });
});

describe('dates', () => {
  it.each([
    ['leave dates', '8 March (half), 12 March'],
    ['return date', 'Monday, 15 March'],
    ['school break', 'Midterm break'],
  ])('shows the %s', async (_, expectedText) => {
    await renderDetail();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-08', '8 February'],
    ['2027-02-09', '8 February (passed)'],
  ])('shows the request deadline on %s as "%s"', async (today, expectedText) => {
    await renderDetail({ today });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that the Saturday after it can be deducted when it joins other leave', async () => {
    await renderDetail({
      userData: {
        employerPolicy: { ...DEFAULT_EMPLOYER_POLICY, countsSaturdayAsLeave: true },
        leaveRecords: [createLeaveRecord({ start: '2027-03-15' })],
      },
    });

    expect(screen.getByText(/the Saturday between may be deducted too/)).toBeOnTheScreen();
  });

  it('shows a return date after booked leave', async () => {
    await renderDetail({
      userData: { leaveRecords: [createLeaveRecord({ start: '2027-03-15' })] },
    });

    expect(screen.getByText('Tuesday, 16 March')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('stores a record of the leave dates', async () => {
    const services = await renderDetail();

    await press('Add to My Leave');

    expect((await readStoredUserData(services)).leaveRecords).toMatchObject([
      { start: '2027-03-08', end: '2027-03-12', days: 1.5 },
    ]);
  });

  it('shows the opportunity as added', async () => {
    await renderDetail();

    await press('Add to My Leave');

    expect(screen.getByText('In My Leave')).toBeOnTheScreen();
  });

  it('shows the opportunity as saved to the calendar', async () => {
    await renderDetail();

    await press('Save to Calendar');

    expect(screen.getByRole('button', { name: 'In your calendar' })).toBeOnTheScreen();
  });

  it('shows a notice when calendar access is denied', async () => {
    const { calendar } = await renderDetail();
    calendar.state = 'denied';

    await press('Save to Calendar');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('opens the letter', async () => {
    await renderDetail();

    await press('Make letter');

    expect(screen.getByRole('heading', { name: 'Leave letter' })).toBeOnTheScreen();
  });

  it('opens the story image', async () => {
    await renderDetail();

    await press('Share image');

    expect(
      screen.getByLabelText('Image preview: Ramadan Feast, 1.5 leave days for 9 days off'),
    ).toBeOnTheScreen();
  });
});
