import { screen } from '@testing-library/react-native';
import { createLeaveTracking } from '../app/domain/leave/leaveTracking';
import { DEFAULT_OPTIMIZER_SETTINGS } from '../app/domain/optimizer/optimizerSettings';
import { createUserData, renderApp } from './renderApp';
import { press } from './userActions';

/** Opens the optimizer tab. `settings` replace the default optimizer settings. */
export function renderOptimizer(settings = {}, { userData = {}, ...options } = {}) {
  const optimizerSettings = { ...DEFAULT_OPTIMIZER_SETTINGS, ...settings };
  return renderApp({
    userData: createUserData({ ...userData, optimizerSettings }),
    route: 'Optimizer',
    ...options,
  });
}

export function getBudgetText() {
  return screen.getByLabelText('Leave days').props.value;
}

/** Returns the accessibility label of each rendered ranked card or year plan break, in order. */
export function listBreakLabels() {
  return screen
    .getAllByRole('button', { name: /, [\d.]+ leave days? for \d+ days off/ })
    .map(({ props }) => props.accessibilityLabel);
}

export async function renderYearPlan(settings, options) {
  const services = await renderOptimizer(settings, options);
  await press('Year plan', 'tab');
  return services;
}

export function createEmployee(hireDate) {
  return { profile: { hireDate }, leaveTracking: createLeaveTracking('2027-01-10') };
}

export const queryRamadanBreak = () =>
  screen.queryByRole('button', { name: /^Ramadan Feast, 6–14 March/ });
