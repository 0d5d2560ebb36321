import { useNavigation } from '@react-navigation/native';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUpdateUserData, useUserData } from '../../context/StoreContext';
import { LIMITS } from '../../domain/limits';
import { type CurrentPayment, getPaidThroughMonth } from '../../domain/payments/currentPayments';
import type { PaymentReminder } from '../../domain/payments/paymentReminder';
import { removeRecord, upsertRecord } from '../../domain/records';
import { useRequestNotificationPermission } from '../../hooks/useNotificationPermission';
import { useToast } from '../../hooks/useToast';
import { getMonth } from '../../utils/isoDate';

/** The changes that a user makes to reminders, each with its toast. */
export function useReminderActions() {
  const { t, getMonthName } = useLocalizer();
  const navigation = useNavigation();
  const showToast = useToast();
  const updateUserData = useUpdateUserData();
  const requestPermission = useRequestNotificationPermission();
  const reminders = useUserData((userData) => userData.paymentReminders);
  const isAtLimit = reminders.length >= LIMITS.paymentReminderCount;

  function showLimitMessage() {
    const message = t('payments.limitReached', { count: LIMITS.paymentReminderCount });
    showToast({ tone: 'error', message });
  }

  function showUndoToast(message: string, undoChange: () => unknown) {
    showToast({ message, action: { label: t('common.undo'), onPress: undoChange } });
  }

  function storeReminder(reminder: PaymentReminder) {
    return updateUserData((data) => ({
      paymentReminders: upsertRecord(data.paymentReminders, reminder),
    }));
  }

  /** Changes only `fields`, so that an undo keeps any edit made in between. */
  function patchReminder(id: string, fields: Partial<PaymentReminder>) {
    return updateUserData((data) => ({
      paymentReminders: data.paymentReminders.map((reminder) =>
        reminder.id === id ? { ...reminder, ...fields } : reminder,
      ),
    }));
  }

  return {
    openNewReminderForm() {
      if (isAtLimit) showLimitMessage();
      else navigation.navigate('ReminderForm');
    },

    /** Resolves to `false` when `reminder` was not stored. A new one asks for permission to notify. */
    async saveReminder(reminder: PaymentReminder): Promise<boolean> {
      const isNew = !reminders.some(({ id }) => id === reminder.id);
      if (isNew && isAtLimit) {
        showLimitMessage();
        return false;
      }
      if (!(await storeReminder(reminder))) return false;
      showToast({ message: t('payments.toasts.saved') });
      if (isNew) void requestPermission();
      return true;
    },

    async setPaid(payment: CurrentPayment, isPaid: boolean) {
      const { id, paidThroughMonth } = payment.reminder;
      const fields = { paidThroughMonth: getPaidThroughMonth(payment, isPaid) };
      if (!(await patchReminder(id, fields))) return;
      const month = getMonthName(getMonth(payment.dueDate));
      showUndoToast(t(`payments.toasts.${isPaid ? 'paid' : 'unpaid'}`, { month }), () =>
        patchReminder(id, { paidThroughMonth }),
      );
    },

    async setActive({ id }: PaymentReminder, isActive: boolean) {
      if (await patchReminder(id, { isActive }))
        showToast({ message: t(`payments.toasts.${isActive ? 'resumed' : 'paused'}`) });
    },

    async deleteReminder(reminder: PaymentReminder) {
      const isDeleted = await updateUserData((data) => ({
        paymentReminders: removeRecord(data.paymentReminders, reminder.id),
      }));
      if (isDeleted) showUndoToast(t('payments.toasts.deleted'), () => storeReminder(reminder));
    },
  };
}
