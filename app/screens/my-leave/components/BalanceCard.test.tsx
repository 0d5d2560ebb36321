import { screen } from '@testing-library/react-native';
import { createCorrectedTracking } from '../../../../dev/sampleProfiles';
import { renderWithLeave } from '../../../../test/leaveActions';
import { press } from '../../../../test/userActions';
import { createLeaveTracking } from '../../../domain/leave/leaveTracking';

const CARRY_OVER_TITLE = 'Any leave carried over?';

test('the carry-over row opens the correction form', async () => {
  await renderWithLeave();
  await press(CARRY_OVER_TITLE);
  expect(screen.getByLabelText('Remaining leave according to HR')).toBeOnTheScreen();
});

test.each([
  ['after a correction of 0 days', { leaveTracking: createCorrectedTracking('2027-01-10', 0) }],
  ['with days carried over', { leaveTracking: createLeaveTracking('2026-01-15') }],
  ['in the first year', { profile: { hireDate: '2026-05-04' } }],
])('the carry-over row is absent %s', async (_title, options) => {
  await renderWithLeave(options);
  expect(screen.queryByText(CARRY_OVER_TITLE)).toBeNull();
});
