import { useLocalizer } from '../context/LocalizerContext';
import { useServices } from '../context/ServicesContext';
import { useAppState, useAppStore, useUserData } from '../context/StoreContext';
import type { LeaveRecord } from '../domain/leave/leaveRecord';
import { type EventLeave, findSavedEvent } from '../domain/leave/savedCalendarEvent';
import {
  type CalendarFailure,
  createLeaveEventWriter,
  type LeaveEventWriter,
} from '../store/leaveEventWriter';
import { useToast } from './useToast';
import { useWorkCalendar } from './useWorkCalendar';

interface LeaveEvents extends Pick<LeaveEventWriter, 'saveEvent'> {
  hasEvent(leave: EventLeave): boolean;
  /** Call after saving `record`: its event is linked, updated or, on cancellation, removed. */
  syncEvent(record: LeaveRecord, previous?: LeaveRecord): Promise<void>;
  /** Call after deleting `record`. */
  removeEvent(record: LeaveRecord): Promise<void>;
}

/** `syncEvent` and `removeEvent` report a failure in a toast, because they outlive the screen. */
export function useLeaveEvents(): LeaveEvents {
  const store = useAppStore();
  const { calendar: deviceCalendar, system } = useServices();
  const workCalendar = useWorkCalendar();
  const localizer = useLocalizer();
  const showToast = useToast();
  const events = useAppState(({ deviceData }) => deviceData.calendarEvents);
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  const writer = createLeaveEventWriter({ store, deviceCalendar, workCalendar, localizer });
  const { t } = localizer;

  async function runAndReport(
    operation: 'update' | 'remove',
    task: () => Promise<CalendarFailure | null>,
  ) {
    const failure = await task();
    if (failure === null) return;
    const isDenied = failure === 'denied';
    showToast({
      tone: 'error',
      message: t(`calendarEvents.syncFailures.${operation}.${isDenied ? 'denied' : 'failed'}`),
      action: isDenied
        ? { label: t('common.openSettings'), onPress: system.openSettings }
        : { label: t('common.retry'), onPress: () => runAndReport(operation, task) },
    });
  }

  const removeEvent = (record: LeaveRecord) =>
    runAndReport('remove', () => writer.removeEvent(record));

  return {
    hasEvent: (leave) => findSavedEvent(workCalendar, { events, records }, leave) !== undefined,
    saveEvent: writer.saveEvent,
    syncEvent: (record, previous = record) =>
      record.status === 'cancelled'
        ? removeEvent(previous)
        : runAndReport('update', () => writer.updateEvent(previous, record)),
    removeEvent,
  };
}
