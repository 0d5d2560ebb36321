import { z } from 'zod';
import type { WorkCalendar } from '../../../domain/calendar/workCalendar';
import {
  getDefaultLeaveDate,
  HOURS_RANGE,
  isHalfDayLeave,
  type LeaveDraft,
  resolveDraftStatus,
} from '../../../domain/leave/leaveDraft';
import {
  EXCUSE_REASONS,
  LEAVE_STATUSES,
  LEAVE_TYPES,
  type LeaveRecord,
} from '../../../domain/leave/leaveRecord';
import { LIMITS } from '../../../domain/limits';
import { allowBlank, createNumberSchema, createTextSchema } from '../../../i18n/fieldSchemas';
import type { Localizer } from '../../../i18n/localizer';
import type { IsoDate } from '../../../utils/isoDate';
import { parseDecimal } from '../../../utils/money';

/** Validates the typed fields. `evaluateLeaveDraft` checks the dates, live. */
export function createLeaveFormSchema(localizer: Localizer) {
  const hoursSchema = createNumberSchema(localizer, HOURS_RANGE);
  return z
    .object({
      type: z.enum(LEAVE_TYPES),
      excuseReason: z.enum(EXCUSE_REASONS),
      start: z.string(),
      end: z.string(),
      isHalfDay: z.boolean(),
      shouldRecount: z.boolean(),
      hours: z.string(),
      status: z.enum(LEAVE_STATUSES),
      note: allowBlank(createTextSchema(localizer, LIMITS.noteLength)),
    })
    .superRefine(({ type, hours }, context) => {
      const message = hoursSchema.safeParse(hours).error?.issues[0]?.message;
      if (type === 'hourly' && message)
        context.addIssue({ code: 'custom', path: ['hours'], message });
    });
}

type LeaveFormSchema = ReturnType<typeof createLeaveFormSchema>;
export type LeaveFormValues = z.input<LeaveFormSchema>;
export type ParsedLeaveFormValues = z.output<LeaveFormSchema>;

export function createNewFormValues(calendar: WorkCalendar, today: IsoDate): LeaveFormValues {
  const date = getDefaultLeaveDate(calendar, today);
  return {
    type: 'annual',
    excuseReason: 'other',
    start: date,
    end: date,
    isHalfDay: false,
    shouldRecount: false,
    hours: '',
    status: 'planned',
    note: '',
  };
}

export function toFormValues(
  { formatNumber }: Localizer,
  calendar: WorkCalendar,
  record: LeaveRecord,
): LeaveFormValues {
  return {
    type: record.type,
    excuseReason: record.excuseReason ?? 'other',
    start: record.start,
    end: record.end,
    isHalfDay: isHalfDayLeave(calendar, record),
    shouldRecount: false,
    hours: record.hours === null ? '' : formatNumber(record.hours),
    status: record.status,
    note: record.note ?? '',
  };
}

/** Drops the values of the fields that the form hides for `values.type`. */
export function toLeaveDraft(
  id: string,
  values: Omit<LeaveFormValues, 'note' | 'excuseReason'>,
  today: IsoDate,
): LeaveDraft {
  const isHourly = values.type === 'hourly';
  const range = { start: values.start, end: isHourly ? values.start : values.end };
  return {
    id,
    type: values.type,
    ...range,
    hours: isHourly ? parseDecimal(values.hours) : null,
    isHalfDay: values.isHalfDay,
    shouldRecount: values.shouldRecount,
    status: resolveDraftStatus(values.status, range, today),
  };
}
