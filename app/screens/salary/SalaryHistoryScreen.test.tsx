import { screen } from '@testing-library/react-native';
import { createLargeProfile, createSalaryEntry } from '../../../dev/sampleProfiles';
import { createUserData, readStoredUserData, renderApp } from '../../../test/renderApp';
import { pickDate, press, typeText } from '../../../test/userActions';

const entry = createSalaryEntry('2026-01-01', 5_800_000);

function renderHistory(salaryEntries = [entry]) {
  return renderApp({ userData: createUserData({ salaryEntries }), route: 'SalaryHistory' });
}

async function openNewEntry(netText, salaryEntries) {
  const services = await renderHistory(salaryEntries);
  await press('Add a salary');
  await typeText('Net monthly salary', netText);
  return services;
}

const readEntries = async (services) => (await readStoredUserData(services)).salaryEntries;

describe('the list', () => {
  it('shows a saved raise in percent', async () => {
    await openNewEntry('72.500');
    await pickDate('Start date', '2027-01-01');
    await press('Save');
    expect(screen.getByRole('button', { name: /₺72,500/ })).toHaveTextContent(/\+25%/);
  });

  it('marks an entry that has not started', async () => {
    await renderHistory([entry, createSalaryEntry('2027-07-01', 8_000_000)]);
    expect(screen.getByText('1 July 2027 · Upcoming')).toBeOnTheScreen();
  });

  it('offers an earlier salary beside a single entry', async () => {
    await renderHistory();
    await press('Add an earlier salary');
    expect(screen.getByLabelText('Net monthly salary')).toBeOnTheScreen();
  });

  it('renders only the first rows of 600 entries', async () => {
    await renderHistory(createLargeProfile(0).salaryEntries);
    expect(screen.getAllByRole('button', { name: /₺/ }).length).toBeLessThan(50);
  });
});

describe('the form', () => {
  it('dates a first salary on the first of the month', async () => {
    const services = await openNewEntry('72.500,50', []);
    await press('Save');
    expect(await readEntries(services)).toEqual([
      {
        id: expect.any(String),
        effectiveDate: '2027-01-01',
        netKurus: 7_250_050,
        grossKurus: null,
      },
    ]);
  });

  it('asks for a date when there is a current salary', async () => {
    await openNewEntry('50000');
    await press('Save');
    expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
  });

  it('refuses a second entry on one date', async () => {
    await openNewEntry('50000');
    await pickDate('Start date', '2026-01-01');
    await press('Save');
    expect(screen.getByText(/already have a salary on this date/)).toBeOnTheScreen();
  });

  it('refuses an unreadable amount', async () => {
    await openNewEntry('1.2.3');
    await press('Save');
    expect(screen.getByText(/could not read this amount/)).toBeOnTheScreen();
  });

  it('refuses a gross below the net', async () => {
    await openNewEntry('50000', []);
    await typeText('Gross monthly salary', '40000');
    await press('Save');
    expect(screen.getByText('The gross salary cannot be less than the net.')).toBeOnTheScreen();
  });

  it('explains the limit of 600 entries', async () => {
    await openNewEntry('50000', createLargeProfile(0).salaryEntries);
    expect(screen.getByText(/600 salaries at most/)).toBeOnTheScreen();
  });

  it('keeps the input when the write fails', async () => {
    const { storage } = await openNewEntry('50000', []);
    storage.rejectsWrites = true;
    await press('Save');
    expect(screen.getByDisplayValue('50000')).toBeOnTheScreen();
  });

  it('edits an entry', async () => {
    const services = await renderHistory();
    await press(/₺58,000/);
    await typeText('Net monthly salary', '60000');
    await press('Save');
    expect(await readEntries(services)).toEqual([{ ...entry, netKurus: 6_000_000 }]);
  });

  it('deletes an entry', async () => {
    await renderHistory();
    await press(/₺58,000/);
    await press('Delete salary');
    expect(screen.getByText('No salary yet')).toBeOnTheScreen();
  });

  it('restores a deleted entry on undo', async () => {
    const services = await renderHistory();
    await press(/₺58,000/);
    await press('Delete salary');
    await press('Undo');
    expect(await readEntries(services)).toEqual([entry]);
  });
});
