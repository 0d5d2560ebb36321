import { screen } from '@testing-library/react-native';
import { createLeaveRecord } from '../../../../../dev/sampleProfiles';
import { listEventDates } from '../../../../../test/leaveActions';
import {
  createEmployee,
  getBudgetText,
  listBreakLabels,
  renderYearPlan,
} from '../../../../../test/optimizerActions';
import { readStoredUserData, restartApp } from '../../../../../test/renderApp';
import { press } from '../../../../../test/userActions';

describe('adding the plan', () => {
  it('stores one record for each break', async () => {
    const services = await renderYearPlan({ budgetDays: 1 });

    await press('Add all to My Leave');

    expect((await readStoredUserData(services)).leaveRecords).toMatchObject([
      { start: '2027-03-08', days: 0.5 },
      { start: '2027-10-28', days: 0.5 },
    ]);
  });

  it('shows a confirmation', async () => {
    await renderYearPlan({ budgetDays: 1 });

    await press('Add all to My Leave');

    expect(
      screen.getByText('2 breaks are in My Leave. You can make their letters there.'),
    ).toBeOnTheScreen();
  });

  it('does not name an accrual that comes after the excess', async () => {
    await renderYearPlan({}, { userData: createEmployee('2026-09-01') });

    await press('Add all to My Leave');

    expect(screen.getByText(/Your balance goes 14 days below zero\.$/)).toBeOnTheScreen();
  });

  it('keeps showing the added breaks', async () => {
    await renderYearPlan({ budgetDays: 1 });

    await press('Add all to My Leave');

    expect(listBreakLabels()).toEqual([
      'Ramadan Feast, 6–11 March, 0.5 leave days for 6 days off',
      'Republic Day, 28–31 October, 0.5 leave days for 4 days off',
    ]);
  });

  it('offers the plan again after an undo', async () => {
    await renderYearPlan({ budgetDays: 1 });

    await press('Add all to My Leave');
    await press('Undo');

    expect(screen.getByRole('button', { name: 'Add all to My Leave' })).toBeOnTheScreen();
  });

  it('shows no confirmation when storing fails', async () => {
    const { storage } = await renderYearPlan({ budgetDays: 1 });
    storage.rejectsWrites = true;

    await press('Add all to My Leave');

    expect(screen.queryByText('Your plan is set')).toBeNull();
  });

  it('starts another plan with the budget that is left over', async () => {
    await renderYearPlan({ budgetDays: 2, strategy: 'longBreaks' });

    await press('Add all to My Leave');
    await press('Make another plan');

    expect(getBudgetText()).toBe('0.5');
  });
});

describe('after a restart with the whole balance booked', () => {
  async function addPlanAndRestart() {
    const services = await renderYearPlan({}, { userData: createEmployee('2024-09-02') });
    await press('Add all to My Leave');
    await restartApp(services, { route: 'Optimizer' });
    await press('Year plan', 'tab');
    return services;
  }

  it('shows the bookings as the added plan', async () => {
    await addPlanAndRestart();

    expect(screen.getByText('Your plan is set')).toBeOnTheScreen();
  });

  it('opens the story of the bookings', async () => {
    await addPlanAndRestart();

    await press('Share the plan as an image');

    expect(
      screen.getByLabelText('Image preview: My 2027 holiday plan, 14 leave days for 45 days off'),
    ).toBeOnTheScreen();
  });

  it('saves the bookings to the calendar', async () => {
    const services = await addPlanAndRestart();

    await press('Save to Calendar');

    expect(listEventDates(services)).toContain('2027-03-06/2027-03-14');
  });

  it('returns to planning on request', async () => {
    await addPlanAndRestart();

    await press('Make another plan');

    expect(getBudgetText()).toBe('0.5');
  });
});

it('shows the bookings as the added plan when half a day of the balance is left', async () => {
  const leaveRecords = [createLeaveRecord({ start: '2027-10-18', end: '2027-11-05', days: 13.5 })];
  await renderYearPlan({}, { userData: { ...createEmployee('2024-09-02'), leaveRecords } });
  expect(screen.getByText('Your plan is set')).toBeOnTheScreen();
});
