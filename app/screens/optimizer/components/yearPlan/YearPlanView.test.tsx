import { screen } from '@testing-library/react-native';
import { createLeaveRecord } from '../../../../../dev/sampleProfiles';
import {
  createEmployee,
  queryRamadanBreak,
  renderYearPlan,
} from '../../../../../test/optimizerActions';
import { press, setSwitch } from '../../../../../test/userActions';
import { createLeaveTracking } from '../../../../domain/leave/leaveTracking';
import { LIMITS } from '../../../../domain/limits';
import { addDays } from '../../../../utils/isoDate';

describe('plan', () => {
  it('shows the total days off', async () => {
    await renderYearPlan({ budgetDays: 14 });

    expect(screen.getByText('45')).toBeOnTheScreen();
  });

  it('plans again for another strategy', async () => {
    await renderYearPlan({ budgetDays: 14 });

    await press('Most days', 'radio');

    expect(screen.getByText('55')).toBeOnTheScreen();
  });

  it('plans again with a 10-day leave', async () => {
    await renderYearPlan({ budgetDays: 14 });

    await setSwitch('Include a 10-day leave', true);

    expect(screen.getByText('41')).toBeOnTheScreen();
  });

  it('uses the singular for a single day off', async () => {
    await renderYearPlan(
      { budgetDays: 1, strategy: 'mostDaysOff' },
      { today: '2027-12-28', userData: { blockedDates: ['2027-12-30', '2027-12-31'] } },
    );
    expect(screen.getByText('day off')).toBeOnTheScreen();
  });

  it('has no school holiday option', async () => {
    await renderYearPlan();

    await press('Options');

    expect(screen.getByText('Bridge eves')).toBeOnTheScreen();
    expect(screen.queryByText('School holidays')).toBeNull();
  });

  it('summarizes the overview for screen readers', async () => {
    await renderYearPlan({ budgetDays: 1 });

    expect(
      screen.getByLabelText('Calendar for 2027. Months with a break: March, October'),
    ).toBeOnTheScreen();
  });

  it('opens the detail of a break', async () => {
    await renderYearPlan({ budgetDays: 14 });

    await press(/^Ramadan Feast, 6–14 March/);

    expect(screen.getByText('Monday, 15 March')).toBeOnTheScreen();
  });

  it('saves one calendar event for each break', async () => {
    const { calendar } = await renderYearPlan({ budgetDays: 1 });

    await press('Save to Calendar');

    expect([...calendar.events.values()].map(({ start }) => start)).toEqual([
      '2027-03-06',
      '2027-10-28',
    ]);
  });

  it('opens the story of the whole plan', async () => {
    await renderYearPlan({ budgetDays: 14 });

    await press('Share the plan as an image');

    expect(
      screen.getByLabelText('Image preview: My 2027 holiday plan, 14 leave days for 45 days off'),
    ).toBeOnTheScreen();
  });
});

describe('with a booked 10-day leave', () => {
  const userData = {
    leaveRecords: [createLeaveRecord({ start: '2027-08-02', end: '2027-08-13', days: 10 })],
  };

  it('plans without a second one', async () => {
    await renderYearPlan({ budgetDays: 5, requiresTenDayLeave: true }, { userData });

    expect(screen.getByText('28')).toBeOnTheScreen();
  });

  it('names that leave under the switch', async () => {
    await renderYearPlan({}, { userData });

    expect(screen.getByText('Your booked leave meets this: 2–13 August')).toBeOnTheScreen();
  });
});

describe('notes', () => {
  it('offers to drop the 10-day leave when no plan fits', async () => {
    await renderYearPlan({ budgetDays: 5, requiresTenDayLeave: true });

    await press('Drop the 10-day leave');

    expect(screen.getByText('28')).toBeOnTheScreen();
  });

  it('shows the budget that is left over', async () => {
    await renderYearPlan({ budgetDays: 2, strategy: 'longBreaks' });

    expect(screen.getByText('0.5 leave days are left over')).toBeOnTheScreen();
  });

  it('warns when the plan exceeds the leave balance', async () => {
    const userData = {
      profile: { hireDate: '2024-09-02' },
      leaveTracking: createLeaveTracking('2026-09-05'),
    };

    await renderYearPlan({ budgetDays: 20 }, { userData });

    expect(screen.getByText('This plan takes 6 days more than you have left.')).toBeOnTheScreen();
  });

  it('names an accrual that covers the excess', async () => {
    await renderYearPlan({ budgetDays: 20 }, { userData: createEmployee('2021-03-01') });

    expect(
      screen.getByText(
        'This plan takes 6 days more than you have left. 20 new days arrive on 1 March 2027 and cover the difference.',
      ),
    ).toBeOnTheScreen();
  });

  it('says that leave before the first accrual is an advance', async () => {
    await renderYearPlan({}, { userData: createEmployee('2026-09-01') });

    expect(
      screen.getByText(
        'Your first leave arrives on 1 September 2027. Earlier leave counts as an advance.',
      ),
    ).toBeOnTheScreen();
  });

  it('says that the plan comes on top of booked leave', async () => {
    await renderYearPlan(
      {},
      { userData: { leaveRecords: [createLeaveRecord({ start: '2027-06-11' })] } },
    );

    expect(screen.getByText('This plan comes on top of your booked leave.')).toBeOnTheScreen();
  });
});

describe('exclusions', () => {
  it('plans again without a removed break', async () => {
    await renderYearPlan({ budgetDays: 14 });

    await press('Remove from the plan: 6–14 March');

    expect(queryRamadanBreak()).toBeNull();
  });

  it('undoes a removal', async () => {
    await renderYearPlan({ budgetDays: 14 });

    await press('Remove from the plan: 6–14 March');
    await press('Undo');

    expect(queryRamadanBreak()).toBeOnTheScreen();
  });

  it('restores a stored exclusion', async () => {
    await renderYearPlan({
      budgetDays: 14,
      excludedRanges: [{ start: '2027-03-08', end: '2027-03-12' }],
    });

    await press('Restore: 8–12 March');

    expect(queryRamadanBreak()).toBeOnTheScreen();
  });

  it('names the limit of exclusions', async () => {
    const excludedRanges = Array.from({ length: LIMITS.excludedRangeCount }, (_, offset) => {
      const date = addDays('2029-01-01', offset);
      return { start: date, end: date };
    });
    await renderYearPlan({ budgetDays: 14, excludedRanges });

    await press('Remove from the plan: 6–14 March');

    expect(
      screen.getByText('You can remove 366 breaks at most. Restore a few first.'),
    ).toBeOnTheScreen();
  });
});
