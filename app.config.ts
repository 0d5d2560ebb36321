import type { ExpoConfig } from 'expo/config';
import englishStrings from './locales/en.json';
import { version } from './package.json';

/** Permissions that the template or a library would merge into the manifest, and the app never uses. */
const BLOCKED_PERMISSIONS = [
  // Expo's template and expo-file-system.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // The rest come through expo-notifications. Firebase Messaging, for push:
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // The install referrer client of expo-application:
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, for counts on the launcher icon:
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Arife',
  slug: 'arife',
  scheme: 'arife',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  locales: { tr: './locales/tr.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: 'app.arife',
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    // AsyncStorage's default, stated so that an upgrade cannot put the data in iCloud backups.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: 'app.arife',
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#2563EB',
    },
    allowBackup: false,
    permissions: ['com.android.vending.BILLING'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    './plugins/withoutDeviceTransfer',
    ['./plugins/withAndroidAccentColor', { light: '#2563EB', dark: '#60A5FA' }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: '#2563EB' },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2563EB' }],
    [
      'expo-calendar',
      {
        calendarPermission: englishStrings.ios.NSCalendarsFullAccessUsageDescription,
        remindersPermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
  ],
};

export default config;
