import type { DateRange, IsoDate } from '../../utils/isoDate';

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

/** The inputs of the annual leave balance that are not records. */
export interface LeaveTracking {
  /** The day on which the hire date was entered. Tracking starts at the anniversary before it. */
  enteredOn: IsoDate | null;
  /** The difference between the balance that HR shows and the calculated one. */
  correctionDays: number;
}

/** Whether `record` occupies its dates, so that the optimizer plans around them. */
export function isBookingDates(record: LeaveRecord): boolean {
  return record.status !== 'cancelled' && record.type !== 'hourly';
}
