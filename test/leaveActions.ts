import { screen, within } from '@testing-library/react-native';
import { createLeaveTracking } from '../app/domain/leave/leaveTracking';
import { findOpportunities } from '../app/domain/optimizer/opportunities';
import { createLeaveRecord } from '../dev/sampleProfiles';
import { createCalendar } from './createCalendar';
import { createUserData, readStoredUserData, renderApp } from './renderApp';
import { pickDate } from './userActions';

export const FEBRUARY_LEAVE = { id: 'february', start: '2027-02-01', end: '2027-02-03', days: 3 };

/** Leave from 8 to 12 March 2027, 1.5 days, for days off from 6 to 14 March. */
const RAMADAN_OPPORTUNITY = findOpportunities(createCalendar(), {
  year: 2027,
  today: '2027-01-10',
  budgetDays: 2,
})
  .flatMap(({ opportunities }) => opportunities)
  .find(({ start, end }) => start === '2027-03-06' && end === '2027-03-14');

/** Starts the app for a user with 20 days credited on 2026-09-02 and the leave in `records`. */
export function renderWithLeave({
  route = 'MyLeave',
  params,
  today,
  records = [],
  profile,
  ...userData
} = {}) {
  return renderApp({
    route,
    params,
    today,
    userData: createUserData({
      profile: { hireDate: '2019-09-02', ...profile },
      leaveTracking: createLeaveTracking('2027-01-10'),
      leaveRecords: records.map(createLeaveRecord),
      ...userData,
    }),
  });
}

export function renderRamadanOpportunity(options) {
  return renderWithLeave({
    route: 'OpportunityDetail',
    params: { opportunity: RAMADAN_OPPORTUNITY },
    ...options,
  });
}

export async function pickLeaveDates(start, end) {
  await pickDate('First day', start);
  await pickDate('Last day', end);
}

/** Returns the text of the accessible element that contains `label`, as a screen reader reads it. */
export function readLine(label) {
  let element = screen.getByText(label).parent;
  while (!(element.type === 'View' && element.props.accessible)) element = element.parent;
  return within(element)
    .getAllByText(/./)
    .map(({ props }) => props.children)
    .join(' ');
}

export async function readStoredLeave(services) {
  return (await readStoredUserData(services)).leaveRecords;
}

export function listEventDates({ calendar }) {
  return [...calendar.events.values()].map(({ start, end }) => `${start}/${end}`);
}
