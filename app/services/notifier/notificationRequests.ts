import type { PlannedNotification } from '../../domain/payments/notificationPlan';
import type { Localizer } from '../../i18n/localizer';
import { getYear, type IsoDate } from '../../utils/isoDate';

export interface NotificationRequest {
  /** Changes with the date and the text, so that equal ids mean equal notifications. */
  id: string;
  /** `date` and `hour` are Istanbul time. */
  date: IsoDate;
  hour: number;
  title: string;
  body: string;
}

const PAYDAY_SUMMARY_PREFIX = 'payday-summary';
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over the UTF-16 code units of `text`. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return (hash >>> 0).toString(36);
}

function formatReminderBody({ t, formatDate }: Localizer, offsetDays: number, dueDate: IsoDate) {
  if (offsetDays === 0) return t('payments.notification.dueToday');
  if (offsetDays === 1) return t('payments.notification.dueTomorrow');
  return t('payments.notification.dueLater', {
    count: offsetDays,
    date: formatDate(dueDate, { currentYear: getYear(dueDate) }),
  });
}

/** The text holds no amount, because it appears on the lock screen. */
export function createNotificationRequest(
  { date, hour, payment }: PlannedNotification,
  localizer: Localizer,
): NotificationRequest {
  const { prefix, title, body } = payment
    ? {
        prefix: `reminder:${payment.reminder.id}`,
        title: payment.reminder.label,
        body: formatReminderBody(localizer, payment.reminder.offsetDays, payment.dueDate),
      }
    : {
        prefix: PAYDAY_SUMMARY_PREFIX,
        title: localizer.t('payments.notification.summaryTitle'),
        body: localizer.t('payments.notification.summaryBody'),
      };
  return { id: `${prefix}:${date}:${hashText(`${title}\n${body}`)}`, date, hour, title, body };
}

export function isPaydaySummaryId(id: string): boolean {
  return id.startsWith(PAYDAY_SUMMARY_PREFIX);
}
