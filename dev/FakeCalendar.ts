import type { SavedCalendarEvent } from '../app/domain/leave/savedCalendarEvent';
import type {
  AllDayEvent,
  DeviceCalendar,
  SaveEventResult,
} from '../app/services/calendar/DeviceCalendar';
import type { DevControl } from './devControl';

const STATES = ['granted', 'denied', 'noWritableCalendar', 'failing'] as const;

/** Keeps events in memory. */
export class FakeCalendar implements DeviceCalendar {
  state: (typeof STATES)[number] = 'granted';
  /** By event id. Deleting an entry simulates the user deleting the event. */
  readonly events = new Map<string, AllDayEvent>();
  private createdCount = 0;

  readonly controls: DevControl[] = [
    {
      name: 'calendar',
      options: STATES,
      apply: (option) => {
        this.state = STATES.find((state) => state === option) ?? 'granted';
      },
    },
  ];

  async saveEvent(event: AllDayEvent, savedEvent?: SavedCalendarEvent): Promise<SaveEventResult> {
    if (this.state === 'failing') throw new Error('FakeCalendar.saveEvent: state is "failing".');
    if (this.state !== 'granted') return { status: this.state };
    const eventId =
      savedEvent && this.events.has(savedEvent.eventId)
        ? savedEvent.eventId
        : `event-${++this.createdCount}`;
    this.events.set(eventId, event);
    return { status: 'saved', eventId };
  }

  async deleteEvent({ eventId }: SavedCalendarEvent): Promise<'deleted' | 'denied'> {
    if (this.state === 'failing') throw new Error('FakeCalendar.deleteEvent: state is "failing".');
    if (this.state === 'denied') return 'denied';
    this.events.delete(eventId);
    return 'deleted';
  }
}
