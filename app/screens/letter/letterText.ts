import type { LeaveRequest } from '../../domain/letter/leaveRequest';
import { formatLeaveLength } from '../../i18n/leaveText';
import type { Localizer } from '../../i18n/localizer';

const BLANK_HOURS = '…… : ……  –  …… : ……';

function formatPeriod({ t, formatDate }: Localizer, { start, end, days }: LeaveRequest): string {
  if (start !== end)
    return t('letter.document.dateRange', { start: formatDate(start), end: formatDate(end) });
  // Hourly leave has one date even when its hours fill several days.
  return t(`letter.document.${days > 1 ? 'startDate' : 'singleDate'}`, { date: formatDate(start) });
}

/** Returns the paragraph that asks for the leave. */
export function composeRequest(localizer: Localizer, request: LeaveRequest, jobTitle: string) {
  const { t } = localizer;
  const { type, days, hours } = request;
  const period = formatPeriod(localizer, request);
  const isHalfDay = hours === null && days === 0.5;
  const duration = isHalfDay ? t('letter.document.halfDay') : formatLeaveLength(localizer, request);
  const reason = t(`letter.document.reasons.${request.excuseReason ?? 'other'}`);
  return [
    t('letter.document.introduction', { jobTitle }),
    t(`letter.document.requests.${type}`, { period, duration, reason }),
    ...(request.hasUncountedDays ? [t('letter.document.uncountedDays')] : []),
  ].join(' ');
}

/** Returns the rows of the table that HR copies into its records. */
export function listLeaveFacts(localizer: Localizer, request: LeaveRequest) {
  const { t, formatDate } = localizer;
  const formatFullDate = (date: string) => formatDate(date, { showsWeekday: true });
  const dateFacts =
    request.start === request.end
      ? [{ label: t('letter.document.date'), value: formatFullDate(request.start) }]
      : [
          { label: t('letter.document.firstDate'), value: formatFullDate(request.start) },
          { label: t('letter.document.lastDate'), value: formatFullDate(request.end) },
        ];
  return [
    ...dateFacts,
    { label: t('letter.document.duration'), value: formatLeaveLength(localizer, request) },
    request.returnDate === null
      ? { label: t('letter.document.hours'), value: BLANK_HOURS }
      : { label: t('letter.document.returnDate'), value: formatFullDate(request.returnDate) },
  ];
}

export function createLetterFileName(
  { t }: Localizer,
  { type, start }: LeaveRequest,
  fullName: string | null,
): string {
  const parts = [t(`letter.document.titles.${type}`), start, fullName];
  return `${parts.filter((part) => part !== null).join(' - ')}.pdf`;
}

/** `8–12 Mart · 1,5 gün`. */
export function summarizeLeave(
  localizer: Localizer,
  leave: Pick<LeaveRequest, 'start' | 'end' | 'days' | 'hours'>,
  currentYear: number,
): string {
  return `${localizer.formatDateRange(leave, { currentYear })} · ${formatLeaveLength(localizer, leave)}`;
}
