import type { DateRange } from '../../utils/isoDate';

/** An event that the app created in the device calendar. It can exist before its leave record. */
export interface SavedCalendarEvent extends DateRange {
  eventId: string;
}
