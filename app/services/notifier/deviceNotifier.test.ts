import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATE = new Date('2027-02-26T06:00:00Z');
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const PENDING_REQUEST = {
  identifier: 'a',
  content: { title: 'Title', body: 'Body' },
  trigger: Platform.select({
    ios: { type: 'timeInterval', seconds: 4000, repeats: false },
    android: { type: 'date', value: DATE.getTime(), repeats: false, channelId: 'reminders' },
  }),
};
const EXPECTED_REQUEST = {
  identifier: 'a',
  content: { title: 'Title', body: 'Body', sound: true },
  trigger: Platform.select({
    ios: { type: 'date', date: DATE },
    android: { type: 'date', date: DATE, channelId: 'reminders' },
  }),
};
const RESPONSE = { notification: { request: { identifier: 'a' } } };

const createNotifier = () => createDeviceNotifier({ getLanguageCode: () => 'tr' });

beforeEach(() => {
  for (const value of Object.values(Notifications)) value.mockReset?.();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
});

describe('scheduling', () => {
  test('passes a date trigger, with the channel on Android', async () => {
    await createNotifier().schedule('a', DATE, 'Title', 'Body');
    expect(Notifications.scheduleNotificationAsync.mock.calls).toStrictEqual([[EXPECTED_REQUEST]]);
  });

  test('creates the channel once on Android, named in the device language', async () => {
    const notifier = createNotifier();
    await notifier.schedule('a', DATE, 'Title', 'Body');
    await notifier.schedule('b', DATE, 'Title', 'Body');
    const channel = { name: 'Hatırlatmalar', importance: Notifications.AndroidImportance.HIGH };
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['reminders', channel]] }),
    );
  });

  test('returns denied, and schedules nothing, without the permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(DENIED);
    expect(await createNotifier().schedule('a', DATE, 'Title', 'Body')).toBe('denied');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('cancels by id', async () => {
    await createNotifier().cancel('a');
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
  });

  test('lists the pending ids', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([PENDING_REQUEST]);
    expect(await createNotifier().getPendingIds()).toEqual(['a']);
  });

  test('restores the alarms once per start on Android', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([PENDING_REQUEST]);
    const notifier = createNotifier();
    await notifier.getPendingIds();
    await notifier.getPendingIds();
    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [[EXPECTED_REQUEST]] }),
    );
  });

  test('shows a notification that fires while the app is open', async () => {
    createNotifier();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });
});

describe('the permission', () => {
  test.each([
    ['a grant', 'granted', GRANTED],
    ['a final refusal', 'denied', DENIED],
    ['a new iOS install', 'undetermined', { ...DENIED, status: 'undetermined', canAskAgain: true }],
    ['a new Android 13 install', 'undetermined', { ...DENIED, canAskAgain: true }],
    ['a grant with notifications disabled', 'denied', { ...GRANTED, status: 'denied' }],
  ])('of %s is %s', async (_name, expectedStatus, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await createNotifier().permission()).toBe(expectedStatus);
  });

  test('is requested after the channel exists on Android', async () => {
    let channelCount;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
      return GRANTED;
    });
    await createNotifier().requestPermission();
    expect(channelCount).toBe(Platform.select({ ios: 0, android: 1 }));
  });

  test('request is reported to a listener', async () => {
    const notifier = createNotifier();
    const listener = jest.fn();
    notifier.addPermissionListener(listener);
    await notifier.requestPermission();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('a tap', () => {
  test('is reported with the id', () => {
    const listener = jest.fn();
    createNotifier().addResponseListener(listener);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);
    expect(listener.mock.calls).toEqual([['a']]);
  });

  test('that started the app is reported once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const notifier = createNotifier();
    const listener = jest.fn();
    notifier.addResponseListener(listener);
    notifier.addResponseListener(listener);
    expect(listener.mock.calls).toEqual([['a']]);
  });
});
