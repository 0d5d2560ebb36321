import { screen } from '@testing-library/react-native';
import { DEFAULT_OPTIMIZER_SETTINGS } from '../app/domain/optimizer/optimizerSettings';
import { createUserData, renderApp } from './renderApp';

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
