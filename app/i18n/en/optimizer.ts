import type { Translation } from '../translationTypes';
import type { optimizer as source } from '../tr/optimizer';

export const optimizer: Translation<typeof source> = {
  title: 'Best breaks',
  year: 'Year',
  views: { label: 'View', ranking: 'Ranking', yearPlan: 'Year plan' },
  leaveUnit: { one: 'leave day', other: 'leave days' },
  daysOffUnit: { one: 'day off', other: 'days off' },
  withLeave: { one: 'With %{count} leave day', other: 'With %{count} leave days' },
  exchange: {
    one: '%{count} leave day for %{daysOff} %{unit}',
    other: '%{count} leave days for %{daysOff} %{unit}',
  },
  ratio: '%{ratio}× value',
  planYear: 'Plan %{year}',
  names: {
    shortBreak: 'Short break',
    longBreak: 'Long break',
    manyHolidays: '%{name} and %{count} more holidays',
  },
  budget: {
    title: 'How many days?',
    field: 'Leave days',
    remaining: { one: '%{count} day left', other: '%{count} days left' },
    noBalance: 'Half days count too',
    followBalance: {
      one: 'Use my balance: %{count} day left',
      other: 'Use my balance: %{count} days left',
    },
    offStep: 'Enter whole or half days, such as 4 or 4.5.',
  },
  options: {
    title: 'Options',
    bridgesEves: 'Bridge eves',
    bridgesEvesHint: 'Take leave on half-day holiday eves too',
    schoolBreaks: 'School holidays',
    schoolBreaksHint: 'Breaks in school holidays rank first',
    employerHint: 'Saturdays, eves and holiday work',
    companyDaysOffHint: 'Days that cost no leave',
    blockedDatesHint: 'No leave is suggested on these days',
  },
  ranking: {
    options: 'Options: %{name}',
    alternatives: 'Dates for the same leave: %{name}',
    ordinaryHeading: 'Without a holiday',
    schoolCalendarEnd:
      'The school calendar is known up to %{date}. Later school holidays are not in the app yet.',
    noHolidayTitle: 'No holiday left to bridge in %{year}',
    noHolidayMessage: 'You can still extend your rest days with leave.',
    budgetTooSmallTitle: 'That is not enough leave',
    holidayBudgetMessage: {
      one: 'Extending a holiday takes at least %{count} leave day.',
      other: 'Extending a holiday takes at least %{count} leave days.',
    },
    anyBudgetMessage: {
      one: 'The cheapest break takes %{count} leave day.',
      other: 'The cheapest break takes %{count} leave days.',
    },
    raiseBudget: { one: 'Try %{count} day', other: 'Try %{count} days' },
    noDayTitle: 'No day left to plan in %{year}',
    noDayMessage: 'No working day is free for leave this year.',
  },
  missingYear: {
    title: 'No holidays for %{year} yet',
    message: 'The holiday calendar in this version ends with %{lastYear}. Update the app to plan.',
    action: 'See the included data',
  },
  days: {
    leave: 'Leave',
    halfLeave: 'Half day',
    holiday: 'Public holiday',
    companyDayOff: 'Company day off',
    rest: 'Rest day',
    booked: 'Booked leave',
    returnDay: 'Back at work',
  },
  detail: {
    leaveDates: 'Your leave dates',
    halfDay: '%{dates} (half)',
    requestDeadline: 'Request by',
    deadlinePassed: '%{date} (passed)',
    deadlinePassedMessage:
      'Annual leave is requested in writing at least a month ahead. Your employer may still agree, so send your letter soon.',
    schoolBreak: 'School holiday',
    add: 'Add to My Leave',
    added: 'In My Leave',
    openMyLeave: 'Open My Leave',
    makeLetter: 'Make letter',
    shareImage: 'Share image',
  },
};
