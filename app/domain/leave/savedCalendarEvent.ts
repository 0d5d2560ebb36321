import type { DateRange } from '../../utils/isoDate';
import type { WorkCalendar } from '../calendar/workCalendar';
import { findLeaveRange, getDaysOffRange } from './leaveDays';
import { isHalfDayLeave } from './leaveDraft';
import { isActiveAnnualLeave, type LeaveRecord } from './leaveRecord';

/** An event that the app created in the device calendar. It can exist before its leave record. */
export interface SavedCalendarEvent extends DateRange {
  eventId: string;
  recordId?: string;
}

/** The leave that an event describes: a record or, without `id`, an opportunity that has none yet. */
export type EventLeave = Pick<
  LeaveRecord,
  'type' | 'status' | 'start' | 'end' | 'days' | 'hours'
> & {
  id?: string;
};

/** Whether the days off around `leave` join it in one run, unlike with sick leave or part of a day. */
export function isRunOfDaysOff(calendar: WorkCalendar, leave: EventLeave): boolean {
  return leave.type !== 'sick' && leave.type !== 'hourly' && !isHalfDayLeave(calendar, leave);
}

export function getEventRange(calendar: WorkCalendar, leave: EventLeave): DateRange {
  const leaveRange = isRunOfDaysOff(calendar, leave) && findLeaveRange(calendar, leave);
  return leaveRange
    ? getDaysOffRange(calendar, leaveRange)
    : { start: leave.start, end: leave.end };
}

/**
 * Returns the event that is linked to `leave`. Failing that, annual leave takes an event on the same
 * dates, unless that event belongs to other leave in `records`.
 */
export function findSavedEvent(
  calendar: WorkCalendar,
  { events, records }: { events: readonly SavedCalendarEvent[]; records: readonly LeaveRecord[] },
  leave: EventLeave,
): SavedCalendarEvent | undefined {
  const linkedEvent = events.find(
    ({ recordId }) => recordId !== undefined && recordId === leave.id,
  );
  if (linkedEvent || !isActiveAnnualLeave(leave)) return linkedEvent;
  const { start, end } = getEventRange(calendar, leave);
  return events.find((event) => {
    if (event.start !== start || event.end !== end) return false;
    const owner = records.find(({ id, status }) => id === event.recordId && status !== 'cancelled');
    // An opportunity can get its record while its event is waiting to be saved.
    return !owner || (leave.id === undefined && owner.type === 'annual');
  });
}
