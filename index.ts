import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './app/App';
import { createDeviceServices } from './app/services/deviceServices';
import { deleteExpiredShares } from './app/services/sharing/deviceFileSharer';

void preventAutoHideAsync();
deleteExpiredShares();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
