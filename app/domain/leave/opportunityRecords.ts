import { areRangesOverlapping } from '../../utils/isoDate';
import type { WorkCalendar } from '../calendar/workCalendar';
import type { Opportunity } from '../optimizer/opportunity';
import { findLeaveRange } from './leaveDays';
import { isHalfDayLeave } from './leaveDraft';
import { isActiveAnnualLeave, type LeaveRecord } from './leaveRecord';

/** Returns the fields of the annual leave record that books `opportunity`. */
export function toLeaveFields({
  leaveRange,
  leaveDays,
}: Opportunity): Omit<LeaveRecord, 'id' | 'createdAt'> {
  return {
    type: 'annual',
    ...leaveRange,
    days: leaveDays,
    status: 'planned',
    hours: null,
    excuseReason: null,
    note: null,
  };
}

/** Returns the annual leave whose first and last working day are those of `opportunity`. */
export function findOpportunityRecord(
  calendar: WorkCalendar,
  records: readonly LeaveRecord[],
  { leaveRange }: Opportunity,
): LeaveRecord | undefined {
  return records.find((record) => {
    if (!isActiveAnnualLeave(record) || !areRangesOverlapping(record, leaveRange)) return false;
    const recordRange = findLeaveRange(calendar, record);
    return (
      recordRange?.start === leaveRange.start &&
      recordRange.end === leaveRange.end &&
      !isHalfDayLeave(calendar, record)
    );
  });
}
