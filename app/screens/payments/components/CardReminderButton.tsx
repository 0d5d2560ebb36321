import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useServices } from '../../../context/ServicesContext';
import { useUserData } from '../../../context/StoreContext';
import { createCardReminder } from '../../../domain/payments/paymentReminder';
import { useReminderActions } from '../useReminderActions';

/** Creates a card reminder for `dueDay` and returns to the list, or opens the one that exists. */
export function CardReminderButton({
  dueDay,
  isDisabled,
}: {
  dueDay: number;
  isDisabled: boolean;
}) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { system } = useServices();
  const { saveReminder } = useReminderActions();
  const [newId] = useState(() => system.createUuid());
  const existingId = useUserData(
    ({ paymentReminders }) =>
      paymentReminders.find(
        (reminder) =>
          reminder.kind === 'card' && reminder.dueDay === dueDay && reminder.id !== newId,
      )?.id,
  );

  async function createReminder() {
    const reminder = createCardReminder({ id: newId, label: t('payments.kinds.card'), dueDay });
    if (await saveReminder(reminder)) navigation.dispatch(StackActions.popTo('Payments'));
  }

  return existingId === undefined ? (
    <Button
      icon="notifications-outline"
      label={t('payments.planner.createReminder')}
      isDisabled={isDisabled}
      onPress={createReminder}
    />
  ) : (
    <Button
      variant="success"
      icon="checkmark-circle"
      label={t('payments.planner.openReminder')}
      onPress={() => navigation.navigate('ReminderForm', { reminderId: existingId })}
    />
  );
}
