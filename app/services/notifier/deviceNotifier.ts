// Importing the package requests no push token: it contacts a server only after a call to
// `getExpoPushTokenAsync`, which this app never makes.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createLocalizer, resolveLanguage } from '../../i18n/localizer';
import type { PermissionStatus } from '../permission';
import type { SystemService } from '../system/SystemService';
import type { Notifier } from './Notifier';

const CHANNEL_ID = 'reminders';

/** Android 13 and later report `denied` before the first prompt, so `canAskAgain` decides. */
function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

function scheduleNotification(id: string, date: Date, title: string | null, body: string | null) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      ...(Platform.OS === 'android' && { channelId: CHANNEL_ID }),
    },
  });
}

/** A force stop on Android clears the app's alarms, while the library still lists them as pending. */
async function restoreAlarms(): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier, content, trigger } of requests) {
    // Android returns a date trigger's timestamp as `value`, which the library's types omit.
    if (trigger && 'value' in trigger && typeof trigger.value === 'number')
      await scheduleNotification(identifier, new Date(trigger.value), content.title, content.body);
  }
}

function addResponseListener(listener: (id: string) => void): () => void {
  function reportResponse({ notification }: Notifications.NotificationResponse) {
    // The library keeps the last response, and the next listener would receive it again.
    Notifications.clearLastNotificationResponse();
    listener(notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) reportResponse(lastResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(system: Pick<SystemService, 'getLanguageCode'>): Notifier {
  const permissionListeners = new Set<() => void>();
  let needsAndroidSetup = Platform.OS === 'android';

  /** Creates the channel, which the permission prompt needs too. A failure repeats on the next call. */
  async function setUpAndroid() {
    if (!needsAndroidSetup) return;
    // The name appears in the system settings, so it follows the device's language.
    const { t } = createLocalizer(resolveLanguage('system', system.getLanguageCode()));
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('payments.notification.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    await restoreAlarms();
    needsAndroidSetup = false;
  }

  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, date, title, body) {
      if ((await getPermission()) !== 'granted') return 'denied';
      await setUpAndroid();
      await scheduleNotification(id, date, title, body);
      return 'scheduled';
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    permission: getPermission,
    async requestPermission() {
      await setUpAndroid();
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      permissionListeners.forEach((listener) => listener());
      return toPermissionStatus(response);
    },
    async getPendingIds() {
      await setUpAndroid();
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    addPermissionListener(listener) {
      permissionListeners.add(listener);
      return () => void permissionListeners.delete(listener);
    },
    addResponseListener,
  };
}
