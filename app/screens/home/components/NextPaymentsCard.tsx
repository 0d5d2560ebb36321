import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/DividedList';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUserData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { listCurrentPayments } from '../../../domain/payments/currentPayments';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { PaymentRow } from '../../payments/components/PaymentRow';

const VISIBLE_PAYMENT_COUNT = 2;

export function NextPaymentsCard() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const reminders = useUserData((userData) => userData.paymentReminders);
  const permission = useNotificationPermission();
  const payments = useMemo(
    () =>
      listCurrentPayments(reminders, today)
        .filter(({ status }) => status === 'unpaid')
        .slice(0, VISIBLE_PAYMENT_COUNT),
    [reminders, today],
  );
  const openPayments = useCallback(() => navigation.navigate('Payments'), [navigation]);
  const areNotificationsOff = permission === 'denied' || permission === 'undetermined';

  return (
    <Card padding="rows">
      <View className="z-10 -mb-2 flex-row items-center">
        <Text role="heading" weight="semibold" className="flex-1">
          {t('payments.home.title')}
        </Text>
        <Button
          variant="plain"
          size="small"
          className="-mr-3 min-w-11"
          label={t('payments.home.showAll')}
          onPress={openPayments}
        />
      </View>
      <DividedList>
        {payments.map((payment) => (
          <PaymentRow key={payment.reminder.id} payment={payment} onPress={openPayments} />
        ))}
        {reminders.length === 0 && (
          <ListRow
            icon="add"
            title={t('payments.add')}
            subtitle={t('payments.home.emptyMessage')}
            onPress={() => navigation.navigate('ReminderForm')}
          />
        )}
        {reminders.length > 0 && payments.length === 0 && (
          <ListRow
            icon="checkmark-done"
            accent="green"
            title={t('payments.total.noPayments')}
            subtitle={t('payments.home.idleMessage')}
          />
        )}
        {payments.length > 0 && areNotificationsOff && (
          <ListRow
            icon="notifications-off-outline"
            accent="red"
            title={t('payments.permission.noticeTitle')}
            subtitle={t('payments.home.notificationsOff')}
            onPress={openPayments}
          />
        )}
      </DividedList>
    </Card>
  );
}
