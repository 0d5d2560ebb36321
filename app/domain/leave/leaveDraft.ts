import { HOURS_PER_WORKING_DAY } from '../../data/leaveLaw';
import {
  addDays,
  countCalendarDays,
  type DateRange,
  getYear,
  type IsoDate,
} from '../../utils/isoDate';
import { hasHolidayTable } from '../calendar/holidays';
import type { WorkCalendar } from '../calendar/workCalendar';
import { calculateLeaveDays, type DayDeduction, findLeaveRange, listDeductions } from './leaveDays';
import {
  findConflictingLeave,
  type LeaveRecord,
  type LeaveStatus,
  MAXIMUM_SPAN_DAYS,
} from './leaveRecord';

export const HOURS_RANGE = { minimum: 0.25, maximum: 75 };
const HALF_DAY = 0.5;
const DEFAULT_DATE_SEARCH_DAYS = 31;

type LeaveSpan = Pick<LeaveRecord, 'type' | 'start' | 'end'>;

/** The fields of a record that decide its day count and whether it can be saved. */
export interface LeaveDraft extends LeaveSpan, Pick<LeaveRecord, 'id' | 'status' | 'hours'> {
  isHalfDay: boolean;
  /** Replaces the stored day count even when the type and the range are unchanged. */
  shouldRecount: boolean;
}

export type DraftProblem =
  | { cause: 'outsideHolidayTable'; field: keyof DateRange }
  | { cause: 'endBeforeStart' | 'tooLong' | 'noWorkingDay' | 'workedHolidayOnly'; field: 'end' }
  | { cause: 'overlap'; field: 'end'; otherRecord: LeaveRecord };

export type DraftResult = { days: number; problem?: never } | { problem: DraftProblem };

/** Returns the date at which a new record starts: the first working day from `today`. */
export function getDefaultLeaveDate(calendar: WorkCalendar, today: IsoDate): IsoDate {
  const searchRange = { start: today, end: addDays(today, DEFAULT_DATE_SEARCH_DAYS) };
  return findLeaveRange(calendar, searchRange)?.start ?? today;
}

/** Sick leave counts calendar days; the other types count working days. */
function countWholeDays(calendar: WorkCalendar, span: LeaveSpan): number {
  return span.type === 'sick'
    ? countCalendarDays(span)
    : calculateLeaveDays(calendar, span.start, span.end);
}

/** Only a single date that costs a whole day can be halved. */
export function canBeHalfDay(calendar: WorkCalendar, span: LeaveSpan): boolean {
  return span.type !== 'hourly' && span.start === span.end && countWholeDays(calendar, span) === 1;
}

/** Whether the user works the other half of the date, unlike with leave on an eve. */
export function isHalfDayLeave(
  calendar: WorkCalendar,
  leave: LeaveSpan & { days: number },
): boolean {
  return leave.days === HALF_DAY && canBeHalfDay(calendar, leave);
}

function isHalved(calendar: WorkCalendar, draft: LeaveDraft): boolean {
  return draft.isHalfDay && canBeHalfDay(calendar, draft);
}

/** Counts the days of `draft` with the current schedule. */
export function countDraftDays(calendar: WorkCalendar, draft: LeaveDraft): number {
  if (draft.type === 'hourly') return (draft.hours ?? 0) / HOURS_PER_WORKING_DAY;
  return isHalved(calendar, draft) ? HALF_DAY : countWholeDays(calendar, draft);
}

/** Lists what each date of `draft` costs. Sick and hourly leave do not depend on the calendar. */
export function listDraftDeductions(calendar: WorkCalendar, draft: LeaveDraft): DayDeduction[] {
  if (draft.type === 'sick' || draft.type === 'hourly') return [];
  const deductions = listDeductions(calendar, draft);
  return isHalved(calendar, draft)
    ? deductions.map((deduction) => ({ ...deduction, leaveDays: HALF_DAY }))
    : deductions;
}

function hasSameLength(calendar: WorkCalendar, draft: LeaveDraft, record: LeaveRecord): boolean {
  return (
    draft.type === record.type &&
    draft.start === record.start &&
    draft.end === record.end &&
    draft.hours === record.hours &&
    isHalved(calendar, draft) === isHalfDayLeave(calendar, record)
  );
}

function findRangeProblem(range: DateRange): DraftProblem | null {
  for (const field of ['start', 'end'] as const) {
    if (!hasHolidayTable(getYear(range[field]))) return { cause: 'outsideHolidayTable', field };
  }
  if (range.end < range.start) return { cause: 'endBeforeStart', field: 'end' };
  if (countCalendarDays(range) > MAXIMUM_SPAN_DAYS) return { cause: 'tooLong', field: 'end' };
  return null;
}

function getZeroCostProblem(calendar: WorkCalendar, range: DateRange): DraftProblem {
  const hasWorkedHoliday = listDeductions(calendar, range).some(
    ({ day }) => day.kind === 'workedHoliday',
  );
  return { cause: hasWorkedHoliday ? 'workedHolidayOnly' : 'noWorkingDay', field: 'end' };
}

/**
 * Returns the days that `draft` stores, or why it cannot be saved. When `records` holds the draft's
 * record with the same type and range, its stored count is kept unless `draft.shouldRecount`.
 */
export function evaluateLeaveDraft(
  calendar: WorkCalendar,
  records: readonly LeaveRecord[],
  draft: LeaveDraft,
): DraftResult {
  const savedRecord = records.find(({ id }) => id === draft.id);
  const keptDays =
    savedRecord && !draft.shouldRecount && hasSameLength(calendar, draft, savedRecord)
      ? savedRecord.days
      : null;

  const rangeProblem = keptDays === null ? findRangeProblem(draft) : null;
  if (rangeProblem) return { problem: rangeProblem };

  const days = keptDays ?? countDraftDays(calendar, draft);
  if (days === 0 && draft.type !== 'hourly')
    return { problem: getZeroCostProblem(calendar, draft) };

  const otherRecord = findConflictingLeave(records, draft);
  return otherRecord ? { problem: { cause: 'overlap', field: 'end', otherRecord } } : { days };
}

/** Leave that has ended cannot be planned, and leave that has not begun cannot be taken. */
export function listSelectableStatuses(
  { start, end }: DateRange,
  today: IsoDate,
): [LeaveStatus, ...LeaveStatus[]] {
  if (end < today) return ['taken', 'cancelled'];
  return start > today ? ['planned', 'cancelled'] : ['planned', 'taken', 'cancelled'];
}

/** Returns `status` when it is selectable for `range`, otherwise the status that the dates imply. */
export function resolveDraftStatus(
  status: LeaveStatus,
  range: DateRange,
  today: IsoDate,
): LeaveStatus {
  const statuses = listSelectableStatuses(range, today);
  return statuses.includes(status) ? status : statuses[0];
}

/** Returns the record of `draft`, without a reason, a note or a creation time. */
export function createDraftRecord(
  { id, type, start, end, hours, status }: LeaveDraft,
  days: number,
): LeaveRecord {
  return {
    id,
    type,
    start,
    end,
    hours,
    status,
    days,
    excuseReason: null,
    note: null,
    createdAt: '',
  };
}
