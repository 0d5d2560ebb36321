import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';
import { deviceCalendar } from './expoCalendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const EVENT = {
  title: 'Annual leave',
  notes: 'Back on Monday',
  start: '2027-03-06',
  end: '2027-03-14',
};
const SAVED_EVENT = { start: '2027-03-06', end: '2027-03-11', eventId: 'old-event' };

const EXPECTED_DETAILS = {
  title: 'Annual leave',
  notes: 'Back on Monday',
  allDay: true,
  ...Platform.select({
    ios: { startDate: new Date(2027, 2, 6, 12), endDate: new Date(2027, 2, 14, 12) },
    android: {
      startDate: new Date('2027-03-06T00:00:00.000Z'),
      endDate: new Date('2027-03-15T00:00:00.000Z'),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    },
  }),
};

const createMockEvent = (id) => ({ id, update: jest.fn(), delete: jest.fn() });

function createMockCalendar({ events = [], ...fields } = {}) {
  return {
    allowsModifications: true,
    createEvent: jest.fn(async () => ({ id: 'new-event' })),
    listEvents: jest.fn(async () => events),
    ...fields,
  };
}

/** The last calendar is the default one of iOS. */
function mockDevice(calendars, { granted = true } = {}) {
  requestCalendarPermissions.mockResolvedValue({ granted });
  getCalendars.mockResolvedValue(calendars);
  getDefaultCalendarSync.mockImplementation(() => {
    if (Platform.OS === 'android') throw new Error('getDefaultCalendar is unavailable on Android.');
    return calendars.at(-1);
  });
}

beforeEach(() => jest.clearAllMocks());

describe('saveEvent', () => {
  test('creates an all-day event with the dates that the platform expects', async () => {
    const calendar = createMockCalendar();
    mockDevice([calendar]);
    await deviceCalendar.saveEvent(EVENT);
    expect(calendar.createEvent.mock.calls).toStrictEqual([[EXPECTED_DETAILS]]);
  });

  test('lists event calendars only, which needs no reminders permission', async () => {
    mockDevice([createMockCalendar()]);
    await deviceCalendar.saveEvent(EVENT);
    expect(getCalendars).toHaveBeenCalledWith('event');
  });

  test('uses the default calendar of iOS or the visible primary calendar of Android', async () => {
    const expectedCalendar = createMockCalendar({ isPrimary: true });
    mockDevice([
      createMockCalendar(),
      createMockCalendar({ isPrimary: true, isVisible: false }),
      expectedCalendar,
    ]);
    await deviceCalendar.saveEvent(EVENT);
    expect(expectedCalendar.createEvent).toHaveBeenCalledTimes(1);
  });

  test('updates an event that exists', async () => {
    const event = createMockEvent('old-event');
    mockDevice([
      createMockCalendar({ events: [createMockEvent('other-event'), event] }),
      createMockCalendar(),
    ]);
    expect(await deviceCalendar.saveEvent(EVENT, SAVED_EVENT)).toEqual({
      status: 'saved',
      eventId: 'old-event',
    });
    expect(event.update.mock.calls).toStrictEqual([[EXPECTED_DETAILS]]);
  });

  test('creates an event when the user has deleted the saved one', async () => {
    mockDevice([createMockCalendar()]);
    expect(await deviceCalendar.saveEvent(EVENT, SAVED_EVENT)).toEqual({
      status: 'saved',
      eventId: 'new-event',
    });
  });

  test('creates no duplicate when the search for the saved event fails', async () => {
    const calendar = createMockCalendar({
      listEvents: jest.fn().mockRejectedValue(new Error('Query failed.')),
    });
    mockDevice([calendar]);
    await expect(deviceCalendar.saveEvent(EVENT, SAVED_EVENT)).rejects.toThrow('Query failed.');
    expect(calendar.createEvent).not.toHaveBeenCalled();
  });

  test('reports a denied permission', async () => {
    mockDevice([createMockCalendar()], { granted: false });
    expect(await deviceCalendar.saveEvent(EVENT)).toEqual({ status: 'denied' });
  });

  test('reports that no calendar is writable', async () => {
    mockDevice([createMockCalendar({ allowsModifications: false })]);
    expect(await deviceCalendar.saveEvent(EVENT)).toEqual({ status: 'noWritableCalendar' });
  });
});

describe('deleteEvent', () => {
  test('deletes the saved event only', async () => {
    const events = [createMockEvent('other-event'), createMockEvent('old-event')];
    mockDevice([createMockCalendar({ events })]);
    await deviceCalendar.deleteEvent(SAVED_EVENT);
    expect(events.map((event) => event.delete.mock.calls.length)).toEqual([0, 1]);
  });

  test('searches 31 days around the saved start', async () => {
    const calendar = createMockCalendar();
    mockDevice([calendar]);
    await deviceCalendar.deleteEvent(SAVED_EVENT);
    expect(calendar.listEvents).toHaveBeenCalledWith(
      new Date(2027, 1, 3, 12),
      new Date(2027, 3, 6, 12),
    );
  });

  test('treats an event that no longer exists as deleted', async () => {
    mockDevice([createMockCalendar()]);
    expect(await deviceCalendar.deleteEvent(SAVED_EVENT)).toBe('deleted');
  });

  test('reports a denied permission', async () => {
    mockDevice([], { granted: false });
    expect(await deviceCalendar.deleteEvent(SAVED_EVENT)).toBe('denied');
  });
});
