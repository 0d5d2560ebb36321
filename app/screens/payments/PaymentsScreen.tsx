import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { NotificationNotice } from '../../components/NotificationNotice';
import { RowGroup } from '../../components/RowGroup';
import { ListScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { type CurrentPayment, listCurrentPayments } from '../../domain/payments/currentPayments';
import { calculateDueTotal } from '../../domain/payments/duePayments';
import { MAXIMUM_PENDING_COUNT } from '../../domain/payments/notificationPlan';
import type { ScreenProps } from '../../routes';
import { DueTotalCard } from './components/DueTotalCard';
import { PaymentRow } from './components/PaymentRow';
import { PaymentSheet } from './components/PaymentSheet';
import { useReminderActions } from './useReminderActions';

export function PaymentsScreen({ navigation }: ScreenProps<'Payments'>) {
  const { t } = useLocalizer();
  const today = useToday();
  const reminders = useUserData((userData) => userData.paymentReminders);
  const paydayRule = useUserData((userData) => userData.profile.paydayRule);
  const { openNewReminderForm } = useReminderActions();
  const payments = useMemo(() => listCurrentPayments(reminders, today), [reminders, today]);
  const total = useMemo(
    () => calculateDueTotal(reminders, paydayRule, today),
    [reminders, paydayRule, today],
  );
  // The payment outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ payment: CurrentPayment; isOpen: boolean } | null>(null);
  const openSheet = useCallback(
    (payment: CurrentPayment) => setSheet({ payment, isOpen: true }),
    [],
  );
  const hasReminders = reminders.length > 0;

  function getSection({ status, dueDate }: CurrentPayment) {
    if (status !== 'unpaid') return status;
    if (dueDate >= total.cutoffDate) return 'later';
    return paydayRule ? 'beforePayday' : 'upcoming';
  }

  function renderPayment({ item, index }: { item: CurrentPayment; index: number }) {
    const section = getSection(item);
    const isOtherSection = (other?: CurrentPayment) => !other || getSection(other) !== section;
    const isFirst = isOtherSection(payments[index - 1]);
    return (
      <View className="gap-2">
        {isFirst && <SectionTitle>{t(`payments.sections.${section}`)}</SectionTitle>}
        <CardSegment isFirst={isFirst} isLast={isOtherSection(payments[index + 1])}>
          <PaymentRow payment={item} onPress={openSheet} />
        </CardSegment>
      </View>
    );
  }

  const listHeader = (
    <View className="gap-3 pb-3">
      {hasReminders ? (
        <>
          <DueTotalCard total={total} hasPayday={paydayRule !== null} />
          <NotificationNotice message={t('payments.permission.noticeMessage')} />
        </>
      ) : (
        <EmptyState
          icon="notifications-outline"
          accent="amber"
          title={t('payments.empty.title')}
          message={t('payments.empty.message')}
        >
          <Button icon="add" label={t('payments.add')} onPress={openNewReminderForm} />
        </EmptyState>
      )}
      <RowGroup>
        <ListRow
          icon="sparkles-outline"
          title={t('payments.planner.title')}
          subtitle={t('payments.planner.subtitle')}
          onPress={() => navigation.navigate('CardDayPlanner')}
        />
      </RowGroup>
    </View>
  );

  const addButton = (
    <IconButton
      icon="add"
      variant="primary"
      label={t('payments.add')}
      onPress={openNewReminderForm}
    />
  );

  return (
    <>
      <ListScreen
        header={<ScreenHeader title={t('payments.title')} actions={hasReminders && addButton} />}
        data={payments}
        keyExtractor={({ reminder }) => reminder.id}
        renderItem={renderPayment}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          hasReminders ? (
            <Footnote>{t('payments.footnote', { count: MAXIMUM_PENDING_COUNT })}</Footnote>
          ) : null
        }
      />
      {sheet && <PaymentSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </>
  );
}
