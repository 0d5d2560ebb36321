import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createSalaryEntry } from '../../../dev/sampleProfiles';
import { createTestServices } from '../../../test/createTestServices';
import { createRateSnapshot } from '../../../test/FakeRateSource';
import { advanceTime, createUserData, flushPromises, renderApp } from '../../../test/renderApp';
import { moveAppToForeground, press, typeText } from '../../../test/userActions';
import { toIstanbulInstant } from '../../utils/isoDate';

const NO_GOLD = { goldGramTry: null, goldDate: null };

function renderSalary({
  rateSource = {},
  today,
  salaryEntries = [createSalaryEntry('2027-01-01', 7_250_000)],
} = {}) {
  const services = createTestServices({ today });
  Object.assign(services.rateSource, rateSource);
  return renderApp({ services, userData: createUserData({ salaryEntries }), route: 'Salary' });
}

describe('the salary', () => {
  it('shows the minimum-wage multiple', async () => {
    await renderSalary();
    expect(screen.getByText('1.99 times the minimum wage')).toBeOnTheScreen();
  });

  it('says when it is the minimum wage', async () => {
    await renderSalary({ salaryEntries: [createSalaryEntry('2027-01-01', 3_652_100)] });
    expect(screen.getByText('At the minimum wage')).toBeOnTheScreen();
  });

  it('names a minimum wage that is not bundled', async () => {
    await renderSalary({ today: '2028-01-10' });
    expect(screen.getByText(/not have the 2028 minimum wage.*₺36,521.10/)).toBeOnTheScreen();
  });

  it('converts a first salary as soon as it is saved', async () => {
    await renderSalary({ salaryEntries: [] });
    await press('Add a salary');
    await typeText('Net monthly salary', '50.000');
    await press('Save');
    expect(screen.getByText('$1,000')).toBeOnTheScreen();
  });

  it('says that the only salary has not started', async () => {
    await renderSalary({ salaryEntries: [createSalaryEntry('2027-02-01', 7_250_000)] });
    expect(screen.getByText(/has not started yet/)).toBeOnTheScreen();
  });
});

describe('the rates', () => {
  it('shows the attribution of the source with the rate date', async () => {
    await renderSalary();
    expect(screen.getByText('Test rates · 8 January 2027')).toBeOnTheScreen();
  });

  it('shows a loading state during the first fetch', async () => {
    await renderSalary({ rateSource: { delayMs: 5000 } });
    expect(screen.getByText('Loading rates…')).toBeOnTheScreen();
  });

  it('says that rates are not loaded when the first fetch fails', async () => {
    await renderSalary({ rateSource: { isOffline: true } });
    expect(screen.getByText('Rates not loaded yet')).toBeOnTheScreen();
  });

  it('loads the rates on retry', async () => {
    const { rateSource } = await renderSalary({ rateSource: { isOffline: true } });
    rateSource.isOffline = false;
    await press('Try again');
    expect(screen.getByText('$1,450')).toBeOnTheScreen();
  });

  it('explains unavailable gold', async () => {
    await renderSalary({ rateSource: { latestSnapshot: createRateSnapshot(NO_GOLD) } });
    expect(screen.getByText(/gold price is unavailable/)).toBeOnTheScreen();
  });

  it('keeps the last gold, with its own date, when a refresh has none', async () => {
    const { rateSource } = await renderSalary();
    rateSource.latestSnapshot = createRateSnapshot({ date: '2027-01-11', ...NO_GOLD });
    await press(/Refresh rates/);
    expect(screen.getByText('Test rates · 11 January 2027 Gold: 8 January 2027')).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  it('fetches on pull', async () => {
    const { rateSource } = await renderSalary();
    rateSource.latestSnapshot = createRateSnapshot({ usdTry: 100 });
    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await flushPromises();
    expect(screen.getByText('$725')).toBeOnTheScreen();
  });

  it('fetches on foreground when the rates are stale', async () => {
    const { rateSource, clock } = await renderSalary();
    clock.now = toIstanbulInstant('2027-01-10', 11);
    await moveAppToForeground();
    expect(rateSource.requestedDates).toHaveLength(2);
  });

  it('does not fetch on foreground when the rates are fresh', async () => {
    const { rateSource } = await renderSalary();
    await moveAppToForeground();
    expect(rateSource.requestedDates).toHaveLength(1);
  });

  it('does not fetch without a salary', async () => {
    const { rateSource } = await renderSalary({ salaryEntries: [] });
    expect(rateSource.requestedDates).toEqual([]);
  });

  it('shares a pending fetch with a second refresh', async () => {
    const { rateSource } = await renderSalary({ rateSource: { delayMs: 5000 } });
    await press(/Refresh rates/);
    await advanceTime(5000);
    expect(rateSource.requestedDates).toHaveLength(1);
  });
});

it('labels each Premium card as locked for a free user', async () => {
  await renderSalary();
  expect(screen.getAllByRole('button', { name: /\(Premium\)/ })).toHaveLength(4);
});
