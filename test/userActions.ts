import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { flushPromises } from './renderApp';

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

export async function setSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await flushPromises();
}

/** A field that opens a picker is named `label: value`. */
function openPicker(label) {
  const field = screen
    .getAllByRole('button')
    .find(({ props }) => props.accessibilityLabel?.startsWith(`${label}: `));
  if (!field) throw new Error(`No picker field has the label "${label}".`);
  fireEvent.press(field);
}

async function closeIosPicker() {
  await (Platform.OS === 'ios' ? press(/^(Done|Tamam)$/) : flushPromises());
}

export async function pickDate(label, date) {
  openPicker(label);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  await closeIosPicker();
}

export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') openPicker(label);
  const picker = screen.UNSAFE_getAllByProps({ prompt: label })[0];
  const index = picker.props.children.findIndex(({ props }) => props.label === optionLabel);
  if (index === -1) throw new Error(`Field "${label}" has no option "${optionLabel}".`);
  act(() => void picker.props.onValueChange(picker.props.children[index].props.value, index));
  await closeIosPicker();
}

/** Calls the `AppState` listeners that are still subscribed. */
async function changeAppState(status) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(status)));
  await flushPromises();
}

export const moveAppToForeground = () => changeAppState('active');
export const moveAppToBackground = () => changeAppState('background');
