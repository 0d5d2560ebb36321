import { randomUUID } from 'expo-crypto';
import type { SystemService } from '../../app/services/system/SystemService';

export function createBrowserSystem(languageCode: string): SystemService {
  document.documentElement.lang = languageCode;
  return {
    getLanguageCode: () => languageCode,
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme =
        colorScheme === 'system' ? 'light dark' : colorScheme;
    },
    hideSplashScreen() {
      document.body.dataset.ready = 'true';
    },
    openSettings: async () => window.alert('A phone opens the system settings here.'),
    openUrl: async (url) => window.alert(`A phone opens ${url} here.`),
    triggerHaptic: () => undefined,
    createUuid: randomUUID,
  };
}
