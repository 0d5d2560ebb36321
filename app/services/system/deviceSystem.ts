import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';
import type { SystemService } from './SystemService';

export const deviceSystem: SystemService = {
  getLanguageCode: () => getLocales()[0].languageCode,
  setColorScheme: (colorScheme) =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
  hideSplashScreen: hide,
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  // A device without a vibration motor rejects; the press itself still works.
  triggerHaptic: () => void selectionAsync().catch(() => undefined),
  createUuid: randomUUID,
};
