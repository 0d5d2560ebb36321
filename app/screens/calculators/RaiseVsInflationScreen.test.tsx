import { fireEvent, screen } from '@testing-library/react-native';
import { createSalaryEntry } from '../../../dev/sampleProfiles';
import { createUserData, renderApp } from '../../../test/renderApp';
import { selectOption, typeText } from '../../../test/userActions';

const SALARY_2025 = createSalaryEntry('2025-01-01', 47_000_00);
const SALARY_2026 = createSalaryEntry('2026-01-01', 58_000_00);
const SALARY_2035 = createSalaryEntry('2035-01-01', 72_500_00);

function openCalculator(salaryEntries, today = '2026-01-10') {
  return renderApp({
    userData: createUserData({ salaryEntries }),
    route: 'RaiseVsInflation',
    today,
  });
}

test('opens with the real change of the latest raise', async () => {
  await openCalculator([SALARY_2025, SALARY_2026]);
  expect(screen.getByText('−5.72%')).toBeVisible();
});

test('shows the monthly shortfall against the break-even salary', async () => {
  await openCalculator([SALARY_2025, SALARY_2026]);
  expect(screen.getByText('₺3,518.30')).toBeVisible();
});

test('shows the break-even salary before a raise is entered', async () => {
  await openCalculator([SALARY_2025]);
  expect(screen.getByText('₺61,518.30')).toBeVisible();
});

test("shows the last 12 months' inflation without a salary", async () => {
  await openCalculator([]);
  expect(screen.getByText('30.89%')).toBeVisible();
});

test('a typed percent sets the new salary', async () => {
  await openCalculator([SALARY_2025, SALARY_2026]);
  await typeText('Raise', '%32,5');
  expect(screen.getByLabelText('Salary after the raise')).toHaveDisplayValue('62,275');
});

test('a typed new salary sets the percent', async () => {
  await openCalculator([SALARY_2025]);
  await typeText('Raise', '10');
  await typeText('Salary after the raise', '70.500');
  expect(screen.getByLabelText('Raise')).toHaveDisplayValue('50');
});

test('leaving the derived salary unchanged keeps the typed percent', async () => {
  await openCalculator([SALARY_2025]);
  await typeText('Raise', '10');
  fireEvent(screen.getByLabelText('Salary after the raise'), 'blur');
  await typeText('Salary before the raise', '50.000');
  expect(screen.getByLabelText('Raise')).toHaveDisplayValue('10');
});

test('a percent alone is enough for a verdict', async () => {
  await openCalculator([]);
  await typeText('Raise', '40');
  expect(screen.getByText('Your raise beat inflation.')).toBeVisible();
});

test('a reversed period gets an inline message', async () => {
  await openCalculator([SALARY_2025, SALARY_2026]);
  await selectOption('New raise', 'Jun 2024');
  expect(screen.getByRole('alert')).toHaveTextContent(/must come after the previous one/);
});

describe('when the period ends after the latest index', () => {
  test('the result says which months it lacks', async () => {
    await openCalculator([SALARY_2026, SALARY_2035], '2035-01-10');
    expect(screen.getByText(/^Not final: inflation after \w+ \d{4} is not included/)).toBeVisible();
  });

  test('a typed inflation gives the result', async () => {
    await openCalculator([SALARY_2026, SALARY_2035], '2035-01-10');
    await typeText('Inflation, January 2026 – December 2034', '31');
    expect(screen.getByText('−4.58%')).toBeVisible();
  });

  test('a period without any index asks for the inflation', async () => {
    await openCalculator([], '2035-01-10');
    expect(screen.getByText('Type the period’s inflation below to see the result.')).toBeVisible();
  });
});
