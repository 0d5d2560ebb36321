import { useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Notice } from '../../../components/Notice';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import { getCurrentPayment } from '../../../domain/payments/currentPayments';
import { getNextNotification } from '../../../domain/payments/notificationPlan';
import type { PaymentReminder } from '../../../domain/payments/paymentReminder';
import { useNow } from '../../../hooks/useNow';
import { getYear } from '../../../utils/isoDate';
import {
  applyFormValues,
  createTimingSchema,
  type ReminderFormInput,
  type ReminderFormOutput,
} from '../reminderFormSchema';

interface NextNotificationPreviewProps {
  /** The reminder that the form's values apply to. */
  reminder: PaymentReminder;
  control: Control<ReminderFormInput, unknown, ReminderFormOutput>;
}

/** Shows when the reminder would next fire, as the user types. */
export function NextNotificationPreview({ reminder, control }: NextNotificationPreviewProps) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const now = useNow();
  const today = useToday();
  const dateOptions = { currentYear: getYear(today) };
  const timingSchema = useMemo(() => createTimingSchema(localizer), [localizer]);
  const timing = timingSchema.safeParse(useWatch({ control })).data;

  if (!reminder.isActive)
    return <Notice tone="warning" icon="pause-circle" message={t('payments.form.previewPaused')} />;
  if (!timing) return null;

  const editedReminder = applyFormValues(reminder, timing);
  const notification = getNextNotification(editedReminder, now);
  if (!notification?.payment)
    return <Notice tone="warning" message={t('payments.form.previewEnded')} />;

  const { dueDate } = notification.payment;
  const sentences = [t('payments.form.previewDueDate', { date: formatDate(dueDate, dateOptions) })];
  const currentPayment = getCurrentPayment(editedReminder, today);
  if (currentPayment.status === 'unpaid' && currentPayment.dueDate < dueDate)
    sentences.push(
      t('payments.form.previewPassed', { date: formatDate(currentPayment.dueDate, dateOptions) }),
    );
  return (
    <Notice
      tone="info"
      icon="notifications"
      title={t('payments.form.nextNotification', {
        date: formatDate(notification.date, dateOptions),
      })}
      message={sentences.join('\n')}
    />
  );
}
