import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../app/App';
import type * as BrowserSetup from './browser/createBrowserSetup';
import type * as PhoneSetup from './createPhoneSetup';
import { DevMenu } from './DevMenu';

/* eslint-disable @typescript-eslint/no-require-imports -- Device modules throw on import in a browser. */
const { services, controls, initialOptions, initialNavigationState, showsMenu } =
  Platform.OS === 'web'
    ? (require('./browser/createBrowserSetup') as typeof BrowserSetup).createBrowserSetup()
    : (require('./createPhoneSetup') as typeof PhoneSetup).createPhoneSetup();
/* eslint-enable @typescript-eslint/no-require-imports */

function DevApp() {
  return (
    <>
      <App services={services} initialNavigationState={initialNavigationState} />
      {showsMenu && <DevMenu controls={controls} initialOptions={initialOptions} />}
    </>
  );
}

registerRootComponent(DevApp);
