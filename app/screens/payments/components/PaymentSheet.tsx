import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/DividedList';
import { type QuickAction, QuickActions } from '../../../components/QuickActions';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import type { CurrentPayment } from '../../../domain/payments/currentPayments';
import { getNextNotification } from '../../../domain/payments/notificationPlan';
import { useNow } from '../../../hooks/useNow';
import { getMonth, getYear } from '../../../utils/isoDate';
import { useReminderActions } from '../useReminderActions';

function PaymentDetails({ payment: { reminder, status, dueDate } }: { payment: CurrentPayment }) {
  const { t, formatDate, formatMonth, formatMoney } = useLocalizer();
  const now = useNow();
  const dateOptions = { currentYear: getYear(useToday()), showsWeekday: true };
  const notification = getNextNotification(reminder, now);
  return (
    <DividedList>
      {status !== 'ended' && (
        <ValueRow label={t('payments.details.dueDate')} value={formatDate(dueDate, dateOptions)} />
      )}
      {reminder.amountKurus !== null && (
        <ValueRow label={t('payments.details.amount')} value={formatMoney(reminder.amountKurus)} />
      )}
      {reminder.lastMonth !== null && (
        <ValueRow
          label={t('payments.details.lastInstalment')}
          value={formatMonth(reminder.lastMonth)}
        />
      )}
      <ValueRow
        label={t('payments.details.nextNotification')}
        value={
          notification
            ? formatDate(notification.date, dateOptions)
            : t('payments.details.noNotification')
        }
      />
    </DividedList>
  );
}

interface PaymentSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  payment: CurrentPayment;
}

/** The details and actions of one reminder. Every action closes the sheet. */
export function PaymentSheet({ payment, isOpen, onClose }: PaymentSheetProps) {
  const { t, getMonthName } = useLocalizer();
  const navigation = useNavigation();
  const { setPaid, setActive, deleteReminder } = useReminderActions();
  const { reminder, status } = payment;
  const isUnpaid = status === 'unpaid';

  const closeBefore = (action: () => unknown) => () => {
    onClose();
    return action();
  };

  const editAction: QuickAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    accent: 'blue',
    onPress: closeBefore(() => navigation.navigate('ReminderForm', { reminderId: reminder.id })),
  };
  const pauseAction: QuickAction = {
    label: t(`payments.details.${reminder.isActive ? 'pause' : 'resume'}`),
    icon: reminder.isActive ? 'pause-outline' : 'play-outline',
    accent: 'amber',
    onPress: closeBefore(() => setActive(reminder, !reminder.isActive)),
  };
  const deleteAction: QuickAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    accent: 'red',
    onPress: closeBefore(() => deleteReminder(reminder)),
  };

  return (
    <Sheet isOpen={isOpen} title={reminder.label} onClose={onClose}>
      <PaymentDetails payment={payment} />
      <QuickActions
        actions={
          status === 'ended' ? [editAction, deleteAction] : [editAction, pauseAction, deleteAction]
        }
      />
      {(isUnpaid || status === 'paid') && (
        <Button
          variant={isUnpaid ? 'primary' : 'secondary'}
          icon={isUnpaid ? 'checkmark' : 'arrow-undo-outline'}
          label={t(`payments.details.${isUnpaid ? 'markPaid' : 'markUnpaid'}`, {
            month: getMonthName(getMonth(payment.dueDate)),
          })}
          onPress={closeBefore(() => setPaid(payment, isUnpaid))}
        />
      )}
    </Sheet>
  );
}
