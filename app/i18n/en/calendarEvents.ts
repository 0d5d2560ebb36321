import type { Translation } from '../translationTypes';
import type { calendarEvents as source } from '../tr/calendarEvents';

export const calendarEvents: Translation<typeof source> = {
  save: 'Save to Calendar',
  isSaved: 'In your calendar',
  saved: { one: 'Saved to your calendar.', other: '%{count} events saved to your calendar.' },
  leaveLine: 'Leave: %{dates} (%{length})',
  returnLine: 'Back at work: %{date}',
  denied: 'Calendar access is off. Allow full access in your phone’s settings to save your leave.',
  noWritableCalendar:
    'Your phone has no calendar that accepts events. Add an account in the calendar app and try again.',
  failed: 'Could not save to your calendar.',
  syncFailures: {
    update: {
      denied: 'Leave saved, but its event was not updated because calendar access is off.',
      failed: 'Leave saved, but its calendar event could not be updated.',
    },
    remove: {
      denied:
        'The event was not removed because calendar access is off. Delete it in your calendar.',
      failed: 'The calendar event could not be removed.',
    },
  },
};
