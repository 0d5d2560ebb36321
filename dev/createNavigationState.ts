import type { InitialState } from '@react-navigation/native';

const TAB_NAMES = ['Home', 'Optimizer', 'MyLeave', 'Salary'];

/** Returns a navigation state that starts on the tab or stack screen `name`. */
export function createNavigationState(name: string, params?: object): InitialState {
  if (TAB_NAMES.includes(name))
    return { routes: [{ name: 'Tabs', state: { routes: [{ name }] } }] };
  return { routes: [{ name: 'Tabs' }, { name, params }] };
}
