import { screen } from '@testing-library/react-native';
import { createCorrectedTracking } from '../../../dev/sampleProfiles';
import { renderWithLeave } from '../../../test/leaveActions';
import { createLeaveTracking } from '../../domain/leave/leaveTracking';

test('lists the next credit and each tracked one', async () => {
  await renderWithLeave({
    route: 'BalanceExplanation',
    leaveTracking: createLeaveTracking('2026-01-15'),
  });
  expect(screen.getAllByText(/^Year \d+ ·/).map(({ props }) => props.children)).toEqual([
    'Year 8 · 2\u00A0September 2027',
    'Year 7 · 2\u00A0September 2026',
    'Year 6 · 2\u00A0September 2025',
  ]);
});

test('names the rule and the article of a credit', async () => {
  await renderWithLeave({
    route: 'BalanceExplanation',
    profile: { hireDate: '2024-03-01', birthDate: '1977-03-01' },
  });
  expect(screen.getByText('At least 20 days by age · Labour Law art. 53')).toBeOnTheScreen();
});

test('explains a negative correction that is carried over', async () => {
  await renderWithLeave({
    route: 'BalanceExplanation',
    leaveTracking: createCorrectedTracking('2026-01-15', -5),
  });
  expect(screen.getByText('Carried over includes your correction of −5.')).toBeOnTheScreen();
});
