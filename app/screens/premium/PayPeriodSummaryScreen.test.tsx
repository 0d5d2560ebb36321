import { screen } from '@testing-library/react-native';
import { createSampleProfile } from '../../../dev/sampleProfiles';
import { createTestServices } from '../../../test/createTestServices';
import { createRateSnapshot } from '../../../test/FakeRateSource';
import { renderApp } from '../../../test/renderApp';
import { CURRENT_SALARY, renderInsight } from '../../../test/renderInsight';
import { press, typeText } from '../../../test/userActions';

const snapshotsByDate = new Map(
  [
    createRateSnapshot({ date: '2026-11-13', usdTry: 40, goldGramTry: null, goldDate: null }),
    createRateSnapshot({ date: '2026-12-15', usdTry: 50 }),
    createRateSnapshot({ date: '2027-01-15', usdTry: 58 }),
  ].map((snapshot) => [snapshot.date, snapshot]),
);

function renderSummary({ rateSource, ...options } = {}) {
  return renderInsight('PayPeriodSummary', {
    profile: { paydayRule: { type: 'day', day: 15 } },
    rateSource: { snapshotsByDate, ...rateSource },
    ...options,
  });
}

it('leads with the change against inflation', async () => {
  await renderSummary();
  expect(
    screen.getByText('Since the previous payday, your salary has lost 1.1% against inflation.'),
  ).toBeOnTheScreen();
});

it('leads with the dollar when the inflation is not bundled', async () => {
  await renderSummary({ today: '2027-01-15' });
  expect(screen.getByText(/has gained 7.76% against the dollar/)).toBeOnTheScreen();
});

it('applies a typed inflation', async () => {
  await renderSummary({ today: '2027-01-15' });
  await typeText('Monthly inflation', '2,0');
  expect(screen.getByText(/has gained 22.55% against inflation/)).toBeOnTheScreen();
});

it('shows each rate with its date', async () => {
  await renderSummary();
  expect(screen.getByText('Rate: ₺40.00 13 November 2026')).toBeOnTheScreen();
});

it('explains gold that one payday lacks', async () => {
  await renderSummary();
  expect(screen.getByText(/gold price is unavailable/)).toBeOnTheScreen();
});

it('shows a loading state', async () => {
  await renderSummary({ rateSource: { delayMs: 5000 } });
  expect(screen.getByText('Loading rates…')).toBeOnTheScreen();
});

it('loads the rates on retry after an offline start', async () => {
  const { rateSource } = await renderSummary({ rateSource: { isOffline: true } });
  rateSource.isOffline = false;
  await press('Try again');
  expect(screen.getByText('$1,160')).toBeOnTheScreen();
});

it('says when the earlier salary is assumed', async () => {
  await renderSummary({ salaryEntries: [CURRENT_SALARY] });
  expect(screen.getByText(/no salary recorded for 13 November 2026/)).toBeOnTheScreen();
});

it('asks for a payday when there is none', async () => {
  await renderSummary({ profile: {} });
  expect(screen.getByText('Choose your payday')).toBeOnTheScreen();
});

it('schedules the payday notification once the user allows notifications', async () => {
  const services = createTestServices();
  const { billing, notifier } = services;
  billing.grantLifetime();
  notifier.status = 'undetermined';
  await renderApp({ services, userData: createSampleProfile(), route: 'PayPeriodSummary' });
  await press('Allow notifications');
  expect([...notifier.pending.values()].map(({ date }) => date.toISOString())).toContain(
    '2027-01-15T16:00:00.000Z',
  );
});
