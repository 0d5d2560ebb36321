import type { Translation } from '../translationTypes';
import type { yearPlan as source } from '../tr/yearPlan';

export const yearPlan: Translation<typeof source> = {
  strategy: 'Plan type',
  strategies: {
    holidayBridges: 'Holiday bridges',
    mostDaysOff: 'Most days',
    longBreaks: 'Long breaks',
  },
  strategyHints: {
    holidayBridges: 'Every break includes a public holiday that falls on a working day.',
    mostDaysOff: 'The most days off in total, with or without a public holiday.',
    longBreaks: 'Every break lasts 9 days or more.',
  },
  tenDayLeave: 'Include a 10-day leave',
  tenDayLeaveHint: 'As Labour Law art.\u00A056 requires',
  tenDayLeaveBooked: 'Your booked leave meets this: %{dates}',
  summary: {
    one: '%{count} break of %{longest}',
    other: '%{count} breaks · longest %{longest}',
  },
  share: 'Share the plan as an image',
  plannedAround: 'This plan comes on top of your booked leave.',
  overBalance: {
    one: 'This plan takes %{count} day more than you have left.',
    other: 'This plan takes %{count} days more than you have left.',
  },
  advanceLeave: 'Your first leave arrives on %{date}. Earlier leave counts as an advance.',
  overview: 'Calendar for %{year}. Months with a break: %{months}',
  restInBreak: 'Part of a break',
  breaks: 'Your breaks',
  dayUnit: { one: 'day', other: 'days' },
  breakSummary: {
    one: '%{name} · %{count} leave\u00A0day',
    other: '%{name} · %{count} leave\u00A0days',
  },
  addAll: 'Add all to My Leave',
  exclude: 'Remove from the plan: %{dates}',
  excludedToast: 'Removed from the plan: %{dates}',
  exclusionLimit: 'You can remove %{count} breaks at most. Restore a few first.',
  excluded: 'Leave dates that you removed',
  restore: 'Restore: %{dates}',
  leftover: {
    title: { one: '%{count} leave day is left over', other: '%{count} leave days are left over' },
    message: 'Using it in this plan adds no days off. You can keep it for later.',
  },
  tryMostDaysOff: 'Try “Most days”',
  noPlan: {
    title: 'No plan fits',
    tenDayMessage:
      'A single leave of 10 days does not fit this plan. Add leave days or drop that rule.',
    message: 'No break in the rest of the year fits this much leave. Try adding leave days.',
    dropTenDayLeave: 'Drop the 10-day leave',
  },
  added: {
    title: 'Your plan is set',
    message: {
      one: '%{count} break is in My Leave. You can make its letter there.',
      other: '%{count} breaks are in My Leave. You can make their letters there.',
    },
    planAgain: 'Make another plan',
  },
};
