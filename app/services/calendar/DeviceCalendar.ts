import type { DateRange } from '../../utils/isoDate';

export interface AllDayEvent extends DateRange {
  title: string;
  notes: string;
}

export type SaveEventResult =
  { status: 'saved'; eventId: string } | { status: 'denied' | 'noWritableCalendar' };

export interface DeviceCalendar {
  /** Updates the event `eventId`, or creates one when `eventId` is absent or no longer exists. */
  saveEvent(event: AllDayEvent, eventId?: string): Promise<SaveEventResult>;
  /** An event that no longer exists counts as deleted. */
  deleteEvent(eventId: string): Promise<'deleted' | 'denied'>;
}
