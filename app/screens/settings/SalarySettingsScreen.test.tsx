import { screen } from '@testing-library/react-native';
import { createSalaryEntry } from '../../../dev/sampleProfiles';
import { createUserData, readStoredUserData, renderApp } from '../../../test/renderApp';
import { press, typeText } from '../../../test/userActions';
import { addDays } from '../../utils/isoDate';

const LABEL = 'Net monthly salary';

function openForm(salaryEntries = [createSalaryEntry('2026-07-01', 6_000_000)]) {
  return renderApp({ userData: createUserData({ salaryEntries }), route: 'SalarySettings' });
}

test('adds an entry effective on the first of the month', async () => {
  const services = await openForm();
  await typeText(LABEL, '72.500,50');
  await press('Save');

  expect((await readStoredUserData(services)).salaryEntries).toMatchObject([
    { effectiveDate: '2026-07-01', netKurus: 6_000_000 },
    { effectiveDate: '2027-01-01', netKurus: 7_250_050 },
  ]);
});

test('previews the multiple of the minimum wage', async () => {
  await openForm();
  await typeText(LABEL, '72500');

  expect(screen.getByText('1.99')).toBeOnTheScreen();
});

test('refuses to blank an existing salary', async () => {
  await openForm();
  await typeText(LABEL, '');
  await press('Save');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

test('names the limit when 600 entries exist', async () => {
  await openForm(
    Array.from({ length: 600 }, (_, index) =>
      createSalaryEntry(addDays('2026-12-01', -index), 6_000_000),
    ),
  );
  await typeText(LABEL, '72500');
  await press('Save');

  expect(screen.getByText(/600 salary entries at most/)).toBeOnTheScreen();
});

describe('after the current entry is deleted in the salary history', () => {
  const entries = [
    createSalaryEntry('2026-07-01', 6_000_000),
    createSalaryEntry('2027-01-01', 7_000_000),
  ];

  async function deleteCurrentEntry() {
    await press(/^Salary history/);
    await press(/₺70,000/);
    await press('Delete salary');
    await press('Back');
  }

  test('shows the salary that is now in effect', async () => {
    await openForm(entries);
    await deleteCurrentEntry();

    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('60,000');
  });

  test('still saves an amount typed before', async () => {
    const services = await openForm(entries);
    await typeText(LABEL, '72500');
    await deleteCurrentEntry();
    await press('Save');

    expect((await readStoredUserData(services)).salaryEntries.at(-1).netKurus).toBe(7_250_000);
  });
});
