import { screen } from '@testing-library/react-native';
import { readLine, renderWithLeave } from '../../../test/leaveActions';
import { createUserData, readStoredUserData, renderApp } from '../../../test/renderApp';
import { press, setSwitch, typeText } from '../../../test/userActions';
import { DEFAULT_EMPLOYER_POLICY } from '../../domain/calendar/employerPolicy';
import { createLeaveTracking } from '../../domain/leave/leaveTracking';

const DAYS_LABEL = 'Annual leave in your contract';

function openForm(policy = {}) {
  const employerPolicy = { ...DEFAULT_EMPLOYER_POLICY, ...policy };
  return renderApp({ userData: createUserData({ employerPolicy }), route: 'EmployerSettings' });
}

test.each([
  ['Saturday counts as leave', 'countsSaturdayAsLeave'],
  ['An eve costs a full day', 'countsEveAsFullDay'],
  ['I work on public holidays', 'worksOnPublicHolidays'],
])('saves "%s" as %s', async (label, field) => {
  const services = await openForm();
  await setSwitch(label, true);
  await press('Save');

  expect((await readStoredUserData(services)).employerPolicy).toEqual({
    ...DEFAULT_EMPLOYER_POLICY,
    [field]: true,
  });
});

test.each([
  ['22', 22],
  ['', null],
])('saves contractual days "%s" as %s', async (text, expectedDays) => {
  const services = await openForm({ contractualLeaveDays: 18 });
  await typeText(DAYS_LABEL, text);
  await press('Save');

  expect((await readStoredUserData(services)).employerPolicy.contractualLeaveDays).toBe(
    expectedDays,
  );
});

test.each(['0', '366', '20,5', 'abc'])('refuses contractual days "%s"', async (text) => {
  await openForm();
  await typeText(DAYS_LABEL, text);
  await press('Save');

  expect(screen.getByText('Enter a whole number from 1 to 365.')).toBeOnTheScreen();
});

test('new contractual days do not change the days carried over', async () => {
  await renderWithLeave({
    route: 'BalanceExplanation',
    leaveTracking: createLeaveTracking('2026-01-15'),
  });
  await press('Leave days in your contract');
  await typeText(DAYS_LABEL, '24');
  await press('Save');

  expect(['Entitlement', 'Carried over'].map(readLine)).toEqual([
    'Entitlement 24',
    'Carried over +20',
  ]);
});
