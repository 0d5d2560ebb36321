import type { WorkCalendar } from '../domain/calendar/workCalendar';
import type { LeaveRecord } from '../domain/leave/leaveRecord';
import {
  type EventLeave,
  findSavedEvent,
  type SavedCalendarEvent,
} from '../domain/leave/savedCalendarEvent';
import { describeLeaveEvent } from '../i18n/leaveText';
import type { Localizer } from '../i18n/localizer';
import type { DeviceCalendar } from '../services/calendar/DeviceCalendar';
import { createTaskQueue, type EnqueueTask } from '../utils/taskQueue';
import type { AppStore } from './appStore';

export type CalendarFailure = 'denied' | 'noWritableCalendar' | 'failed';

/** Keeps the device calendar and `deviceData.calendarEvents` in step. A method resolves to `null` on success. */
export interface LeaveEventWriter {
  /** Creates the event of `leave`, or rewrites the one that it has. */
  saveEvent(leave: EventLeave): Promise<CalendarFailure | null>;
  /** Links the event of `previous`, if there is one, to `record`, and rewrites it if it has changed. */
  updateEvent(previous: EventLeave, record: LeaveRecord): Promise<CalendarFailure | null>;
  removeEvent(record: LeaveRecord): Promise<CalendarFailure | null>;
}

interface Dependencies {
  store: AppStore;
  deviceCalendar: DeviceCalendar;
  workCalendar: WorkCalendar;
  localizer: Localizer;
}

/** All writers of a store share one queue, so two screens cannot both create the same event. */
const queues = new WeakMap<AppStore, EnqueueTask>();

export function createLeaveEventWriter({
  store,
  deviceCalendar,
  workCalendar,
  localizer,
}: Dependencies): LeaveEventWriter {
  const enqueue = queues.get(store) ?? createTaskQueue();
  queues.set(store, enqueue);

  const describeEvent = (leave: EventLeave) =>
    describeLeaveEvent(localizer, workCalendar, store.getState().userData.leaveRecords, leave);

  /** Queues `task` and passes it the event that `leave` has when its turn comes. */
  function runTask(
    leave: EventLeave,
    task: (savedEvent: SavedCalendarEvent | undefined) => Promise<CalendarFailure | null>,
  ) {
    return enqueue(() => {
      const { deviceData, userData } = store.getState();
      const stored = { events: deviceData.calendarEvents, records: userData.leaveRecords };
      return task(findSavedEvent(workCalendar, stored, leave));
    }).catch(() => 'failed' as const);
  }

  async function replaceSavedEvent(
    oldEventId: string | undefined,
    newEvents: SavedCalendarEvent[],
  ) {
    await store
      .getState()
      .updateDeviceData('calendarEvents', (events) => [
        ...events.filter(({ eventId }) => eventId !== oldEventId),
        ...newEvents,
      ]);
    return null;
  }

  async function writeEvent(leave: EventLeave, savedEvent: SavedCalendarEvent | undefined) {
    const event = describeEvent(leave);
    const result = await deviceCalendar.saveEvent(event, savedEvent);
    if (result.status !== 'saved') return result.status;
    return replaceSavedEvent(savedEvent?.eventId, [
      { start: event.start, end: event.end, eventId: result.eventId, recordId: leave.id },
    ]);
  }

  return {
    saveEvent: (leave) => runTask(leave, (savedEvent) => writeEvent(leave, savedEvent)),

    updateEvent: (previous, record) =>
      runTask(previous, async (savedEvent) => {
        if (!savedEvent) return null;
        await replaceSavedEvent(savedEvent.eventId, [{ ...savedEvent, recordId: record.id }]);
        const [oldEvent, newEvent] = [describeEvent(previous), describeEvent(record)];
        // The notes hold the leave dates and the length.
        const isUnchanged = oldEvent.title === newEvent.title && oldEvent.notes === newEvent.notes;
        return isUnchanged ? null : writeEvent(record, savedEvent);
      }),

    removeEvent: (record) =>
      runTask(record, async (savedEvent) => {
        if (!savedEvent) return null;
        const result = await deviceCalendar.deleteEvent(savedEvent);
        return result === 'deleted' ? replaceSavedEvent(savedEvent.eventId, []) : result;
      }),
  };
}
