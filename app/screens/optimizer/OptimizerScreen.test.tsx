import { screen } from '@testing-library/react-native';
import { getBudgetText, listBreakLabels, renderOptimizer } from '../../../test/optimizerActions';
import { press, setSwitch, typeText } from '../../../test/userActions';

describe('ranked cards', () => {
  it('opens the detail of the selected option', async () => {
    await renderOptimizer({ budgetDays: 4 });

    await press('1.5 leave days for 9 days off', 'radio');
    await press(/^Ramadan Feast, 6–14 March/);

    expect(screen.getByText('8 March (half), 12 March')).toBeOnTheScreen();
  });

  it('switches to a tied alternative', async () => {
    await renderOptimizer({ budgetDays: 4 });

    await press('15–20 May', 'radio');

    expect(listBreakLabels()[2]).toMatch('15–20 May, 1 leave day for 6 days off');
  });

  it('returns to the best option when the budget drops below the selected one', async () => {
    await renderOptimizer({ budgetDays: 4 });
    await press('1.5 leave days for 9 days off', 'radio');

    await typeText('Leave days', '1');

    expect(listBreakLabels()[0]).toMatch('6–11 March');
  });

  it('drops the dates of an added opportunity', async () => {
    await renderOptimizer({ budgetDays: 4 });

    await press(/^Ramadan Feast, 6–11 March/);
    await press('Add to My Leave');
    await press('Back');

    expect(screen.queryByRole('button', { name: /6–11 March/ })).toBeNull();
  });

  it('shows the ordinary card under its own heading', async () => {
    await renderOptimizer({ budgetDays: 4 }, { today: '2027-10-01' });

    expect(screen.getByRole('heading', { name: 'Without a holiday' })).toBeOnTheScreen();
  });
});

describe('options', () => {
  it('places no leave on an eve when bridging is off', async () => {
    await renderOptimizer({ budgetDays: 4 });

    await press('Options');
    await setSwitch('Bridge eves', false);

    expect(listBreakLabels()[0]).toMatch('Ramadan Feast, 9–14 March');
  });

  it('ranks breaks in school holidays first when asked', async () => {
    await renderOptimizer({ budgetDays: 4 });

    await press('Options');
    await setSwitch('School holidays', true);

    expect(listBreakLabels()[1]).toMatch('Democracy Day');
  });

  it('names a school break once on its own card', async () => {
    await renderOptimizer(
      { budgetDays: 4, prefersSchoolBreaks: true },
      { userData: { blockedDates: ['2027-03-08', '2027-03-12'] } },
    );
    expect(screen.getAllByText('Semester break')).toHaveLength(1);
  });

  it.each(['Employer rules', 'Company days off', 'Blocked dates'])('links to %s', async (name) => {
    await renderOptimizer();

    await press('Options');
    await press(new RegExp(name));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('year', () => {
  it('plans the selected year', async () => {
    await renderOptimizer({ budgetDays: 4 });

    await press('Year: 2027');
    await press('2028', 'radio');

    expect(listBreakLabels()[0]).toMatch(' 2028, ');
  });

  it('replaces a stored past year with the current one', async () => {
    await renderOptimizer({ year: 2026 });

    expect(screen.getByRole('button', { name: 'Year: 2027' })).toBeOnTheScreen();
  });

  it('says where the school calendar ends', async () => {
    await renderOptimizer({ year: 2028, prefersSchoolBreaks: true });

    expect(screen.getByText(/school calendar is known up to 31 August 2027/)).toBeOnTheScreen();
  });

  it('names a year that has no holiday table', async () => {
    await renderOptimizer({}, { today: '2036-01-10' });

    expect(screen.getByText('No holidays for 2036 yet')).toBeOnTheScreen();
  });
});

describe('without a holiday card', () => {
  it('offers the next year after the last holiday', async () => {
    await renderOptimizer({}, { today: '2027-11-08' });

    await press('Plan 2028');

    expect(screen.getByRole('button', { name: 'Year: 2028' })).toBeOnTheScreen();
  });

  it('offers the smallest budget that fits', async () => {
    await renderOptimizer({ budgetDays: 0.5, bridgesEves: false });

    await press('Try 1 day');

    expect(getBudgetText()).toBe('1');
  });
});
