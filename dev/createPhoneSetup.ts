import { preventAutoHideAsync } from 'expo-splash-screen';
import { createDeviceServices } from '../app/services/deviceServices';
import type { DevSetup } from './devSetup';
import { FakeBilling } from './FakeBilling';

/** A development build uses the real device, except for the store. */
export function createPhoneSetup(): DevSetup {
  void preventAutoHideAsync();
  const deviceServices = createDeviceServices();
  const billing = new FakeBilling(deviceServices.clock, deviceServices.storage);
  return { services: { ...deviceServices, billing }, controls: billing.controls, showsMenu: true };
}
