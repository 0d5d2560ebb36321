import type { InitialState } from '@react-navigation/native';
import type { Services } from '../app/services/Services';
import type { DevControl } from './devControl';

export interface DevSetup {
  services: Services;
  controls: DevControl[];
  showsMenu: boolean;
  initialOptions?: Record<string, string>;
  initialNavigationState?: InitialState;
}
