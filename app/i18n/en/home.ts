import type { Translation } from '../translationTypes';
import type { home as source } from '../tr/home';

export const home: Translation<typeof source> = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
    night: 'Hello',
  },
  settings: 'Settings',
  daysLeft: { one: 'day to go', other: 'days to go' },
  holiday: {
    next: 'Next holiday',
    greeting: 'Enjoy the holiday!',
    bridge: '%{daysOff} off for %{leave} of leave',
    browse: 'See all breaks',
    missingTitle: 'The holiday calendar is out of date',
    missingMessage: 'This version has holidays up to %{year}. Update the app for later dates.',
  },
  payday: {
    title: 'Payday',
    set: 'Set your payday',
    moved: 'Moved earlier: %{date} is not a working day',
  },
  actions: { addLeave: 'Add leave', letter: 'Letter', grossNet: 'Gross–net', payments: 'Payments' },
};
