import { areRangesOverlapping, type DateRange, type IsoDate } from '../../utils/isoDate';

export const LEAVE_TYPES = ['annual', 'unpaid', 'sick', 'excuse', 'hourly'] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

export const LEAVE_STATUSES = ['planned', 'taken', 'cancelled'] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

export const EXCUSE_REASONS = [
  'marriage',
  'adoption',
  'bereavement',
  'paternity',
  'other',
] as const;
export type ExcuseReason = (typeof EXCUSE_REASONS)[number];

/** The most calendar days that one record may span. */
export const MAXIMUM_SPAN_DAYS = 730;

export interface LeaveRecord extends DateRange {
  id: string;
  type: LeaveType;
  /** Set for hourly leave only. */
  hours: number | null;
  /** Set for excuse leave only. */
  excuseReason: ExcuseReason | null;
  /** Counted when the record is saved, so a later schedule change does not alter it. */
  days: number;
  /** As saved; a planned record counts as taken once `end` has passed. */
  status: LeaveStatus;
  note: string | null;
  createdAt: string;
}

/** Whether `record` occupies its dates, so that the optimizer plans around them. */
export function isBookingDates(record: LeaveRecord): boolean {
  return record.status !== 'cancelled' && record.type !== 'hourly';
}

/** Returns the status on `today`: planned leave becomes taken once its last day has passed. */
export function getLeaveStatus(record: LeaveRecord, today: IsoDate): LeaveStatus {
  return record.status === 'planned' && record.end < today ? 'taken' : record.status;
}

/** Whether `record` is of the kind that the annual leave balance deducts. */
export function isActiveAnnualLeave({
  type,
  status,
}: Pick<LeaveRecord, 'type' | 'status'>): boolean {
  return type === 'annual' && status !== 'cancelled';
}

/** Sick, excuse and hourly leave can fall inside other leave; annual and unpaid leave cannot. */
function isExclusiveLeave({ type, status }: Pick<LeaveRecord, 'type' | 'status'>): boolean {
  return (type === 'annual' || type === 'unpaid') && status !== 'cancelled';
}

/** Returns the first record, other than `leave.id`, that shares a date with `leave` and may not. */
export function findConflictingLeave(
  records: readonly LeaveRecord[],
  leave: Pick<LeaveRecord, 'id' | 'type' | 'status' | 'start' | 'end'>,
): LeaveRecord | undefined {
  if (!isExclusiveLeave(leave)) return undefined;
  return records.find(
    (record) =>
      record.id !== leave.id && isExclusiveLeave(record) && areRangesOverlapping(record, leave),
  );
}

function compareStartDates(first: DateRange, second: DateRange): number {
  if (first.start === second.start) return 0;
  return first.start < second.start ? -1 : 1;
}

/** Splits `records` at `today`, each group with the nearest first. Leave in progress is upcoming. */
export function groupLeaveRecords(
  records: readonly LeaveRecord[],
  today: IsoDate,
): Record<'upcoming' | 'past', LeaveRecord[]> {
  const sortedRecords = [...records].sort(compareStartDates);
  return {
    upcoming: sortedRecords.filter(({ end }) => end >= today),
    past: sortedRecords.filter(({ end }) => end < today).reverse(),
  };
}
