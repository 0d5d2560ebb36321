import {
  EntityTypes,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { SavedCalendarEvent } from '../../domain/leave/savedCalendarEvent';
import { addDays, type IsoDate, toLocalNoon } from '../../utils/isoDate';
import type { AllDayEvent, DeviceCalendar } from './DeviceCalendar';

/** An event that the user has moved by up to this many days is still found. */
const SEARCH_MARGIN_DAYS = 31;

const toUtcMidnight = (date: IsoDate) => new Date(`${date}T00:00:00Z`);

/** Android takes UTC midnights and an exclusive end; iOS takes local dates and an inclusive last day. */
function toEventDetails({ title, notes, start, end }: AllDayEvent) {
  const dates =
    Platform.OS === 'android'
      ? {
          startDate: toUtcMidnight(start),
          endDate: toUtcMidnight(addDays(end, 1)),
          timeZone: 'UTC',
          endTimeZone: 'UTC',
        }
      : { startDate: toLocalNoon(start), endDate: toLocalNoon(end) };
  return { title, notes, allDay: true, ...dates };
}

/** Requests full access, which updating and deleting need. Returns `null` when it is denied. */
async function listWritableCalendars(): Promise<ExpoCalendar[] | null> {
  const { granted } = await requestCalendarPermissions();
  if (!granted) return null;
  const calendars = await getCalendars(EntityTypes.EVENT);
  // `isVisible` exists on Android only, where the events of a hidden calendar are not listed.
  return calendars.filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible !== false,
  );
}

function selectCalendar(calendars: ExpoCalendar[]): ExpoCalendar | undefined {
  if (calendars.length > 0 && Platform.OS === 'ios') return getDefaultCalendarSync();
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

/**
 * Avoids `ExpoCalendarEvent.get`. On iOS it looks up an `eventIdentifier` although `id` is a
 * `calendarItemIdentifier`, and on Android it throws a `TypeError` for a deleted event.
 */
async function findEvent(
  calendars: ExpoCalendar[],
  { eventId, start }: SavedCalendarEvent,
): Promise<ExpoCalendarEvent | undefined> {
  const searchStart = toLocalNoon(addDays(start, -SEARCH_MARGIN_DAYS));
  const searchEnd = toLocalNoon(addDays(start, SEARCH_MARGIN_DAYS));
  // The module's own `listEvents` returns native objects whose `update` does not accept a `Date`.
  const eventLists = await Promise.all(
    calendars.map((calendar) => calendar.listEvents(searchStart, searchEnd)),
  );
  return eventLists.flat().find(({ id }) => id === eventId);
}

export const deviceCalendar: DeviceCalendar = {
  async saveEvent(event, savedEvent) {
    const calendars = await listWritableCalendars();
    if (calendars === null) return { status: 'denied' };
    const details = toEventDetails(event);

    const existingEvent = savedEvent && (await findEvent(calendars, savedEvent));
    if (existingEvent) {
      await existingEvent.update(details);
      return { status: 'saved', eventId: existingEvent.id };
    }

    const calendar = selectCalendar(calendars);
    if (!calendar) return { status: 'noWritableCalendar' };
    const { id } = await calendar.createEvent(details);
    return { status: 'saved', eventId: id };
  },

  async deleteEvent(savedEvent) {
    const calendars = await listWritableCalendars();
    if (calendars === null) return 'denied';
    await (await findEvent(calendars, savedEvent))?.delete();
    return 'deleted';
  },
};
