import type { SavedCalendarEvent } from '../../domain/leave/savedCalendarEvent';
import type { DateRange } from '../../utils/isoDate';

export interface AllDayEvent extends DateRange {
  title: string;
  notes: string;
}

export type SaveEventResult =
  { status: 'saved'; eventId: string } | { status: 'denied' | 'noWritableCalendar' };

export interface DeviceCalendar {
  /** Updates `savedEvent`, or creates an event when `savedEvent` is absent or no longer exists. */
  saveEvent(event: AllDayEvent, savedEvent?: SavedCalendarEvent): Promise<SaveEventResult>;
  /** An event that no longer exists counts as deleted. */
  deleteEvent(savedEvent: SavedCalendarEvent): Promise<'deleted' | 'denied'>;
}
