import { addDays, countCalendarDays, getYear, type IsoDate } from '../../utils/isoDate';
import type { WorkCalendar } from '../calendar/workCalendar';
import { createCandidates, createOpportunity } from '../optimizer/candidates';
import { toDayInterval } from '../optimizer/leaveSlots';
import type { Opportunity } from '../optimizer/opportunity';
import { createYearPlan, UNINTERRUPTED_LEAVE_DAYS, type YearPlan } from '../optimizer/yearPlan';
import { isHalfDayLeave } from './leaveDraft';
import { groupLeaveRecords, isActiveAnnualLeave, type LeaveRecord } from './leaveRecord';

function listAnnualLeave(records: readonly LeaveRecord[], year: number): LeaveRecord[] {
  return records.filter((record) => isActiveAnnualLeave(record) && getYear(record.start) === year);
}

/** Returns the annual leave, taken or planned, that meets the 10-day rule for `year`. */
export function findTenDayLeave(
  records: readonly LeaveRecord[],
  year: number,
): LeaveRecord | undefined {
  return listAnnualLeave(records, year).find(({ days }) => days >= UNINTERRUPTED_LEAVE_DAYS);
}

/** Days off that the run shares with `previous` count there only. Returns `null` without a working day. */
function toOpportunity(
  calendar: WorkCalendar,
  record: LeaveRecord,
  previous: Opportunity | undefined,
): Opportunity | null {
  const candidates = createCandidates(calendar, toDayInterval(record));
  const [first, last] = [candidates.slots[0], candidates.slots.at(-1)];
  if (!first || !last) return null;
  const run = createOpportunity(candidates, [first, last]);
  const start = previous && previous.end >= run.start ? addDays(previous.end, 1) : run.start;
  const daysOff = countCalendarDays({ start, end: run.end });
  return { ...run, start, daysOff, leaveDays: record.days, ratio: daysOff / record.days };
}

/** Returns the upcoming annual leave of `year` as a plan, or `null` without any. Half days are no breaks. */
export function createBookedPlan(
  calendar: WorkCalendar,
  records: readonly LeaveRecord[],
  { year, today }: { year: number; today: IsoDate },
): YearPlan | null {
  const opportunities: Opportunity[] = [];
  for (const record of groupLeaveRecords(listAnnualLeave(records, year), today).upcoming) {
    if (isHalfDayLeave(calendar, record)) continue;
    const opportunity = toOpportunity(calendar, record, opportunities.at(-1));
    if (opportunity) opportunities.push(opportunity);
  }
  return opportunities.length === 0 ? null : createYearPlan(opportunities);
}
