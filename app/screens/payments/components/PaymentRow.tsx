import { memo } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { Accent } from '../../../context/themeTokens';
import { useToday } from '../../../context/TodayContext';
import type { CurrentPayment } from '../../../domain/payments/currentPayments';
import type { PaymentKind } from '../../../domain/payments/paymentReminder';
import { useWidthClass } from '../../../hooks/useWidthClass';
import { countDaysBetween, getYear } from '../../../utils/isoDate';

const KIND_STYLES: Record<PaymentKind, { icon: IconName; accent: Accent }> = {
  card: { icon: 'card-outline', accent: 'amber' },
  loan: { icon: 'cash-outline', accent: 'blue' },
  rent: { icon: 'home-outline', accent: 'violet' },
  bill: { icon: 'receipt-outline', accent: 'green' },
};

const STATUS_STYLES = {
  paid: { icon: 'checkmark', accent: 'green' },
  paused: { icon: 'pause', accent: 'gray' },
  ended: { icon: 'flag', accent: 'gray' },
} as const;

const DUE_SOON_DAYS = 3;

function StatusPill({ payment: { status, dueDate } }: { payment: CurrentPayment }) {
  const { t } = useLocalizer();
  const today = useToday();
  if (status !== 'unpaid')
    return <Pill label={t(`payments.statuses.${status}`)} accent={STATUS_STYLES[status].accent} />;

  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) return <Pill label={t('common.today')} accent="red" />;
  return (
    <Pill
      label={dayCount === 1 ? t('common.tomorrow') : t('common.dayCount', { count: dayCount })}
      accent={dayCount <= DUE_SOON_DAYS ? 'amber' : 'gray'}
    />
  );
}

interface PaymentRowProps {
  payment: CurrentPayment;
  onPress(payment: CurrentPayment): void;
}

export const PaymentRow = memo(function PaymentRow({ payment, onPress }: PaymentRowProps) {
  const { t, formatDate, formatMonth, formatMoney } = useLocalizer();
  const today = useToday();
  const hasStatusColumn = useWidthClass() !== 'minimal';
  const { reminder, status, dueDate } = payment;

  function formatSchedule() {
    if (status === 'ended') return t('payments.lastInstalment', { month: formatMonth(dueDate) });
    const dayText =
      status === 'paused'
        ? t('payments.monthlyDay', { day: reminder.dueDay })
        : formatDate(dueDate, { currentYear: getYear(today) });
    if (reminder.amountKurus === null) return dayText;
    return `${dayText} · ${formatMoney(reminder.amountKurus)}`;
  }

  return (
    <Touchable onPress={() => onPress(payment)} className="flex-row items-center gap-3 py-3">
      <IconCircle {...(status === 'unpaid' ? KIND_STYLES[reminder.kind] : STATUS_STYLES[status])} />
      <View className="flex-1">
        <Text
          weight="semibold"
          color={status === 'paused' || status === 'ended' ? 'muted' : 'foreground'}
          numberOfLines={2}
        >
          {reminder.label}
        </Text>
        <Text variant="footnote" color="muted">
          {formatSchedule()}
        </Text>
        {!hasStatusColumn && (
          <View className="items-start pt-1">
            <StatusPill payment={payment} />
          </View>
        )}
      </View>
      {hasStatusColumn && <StatusPill payment={payment} />}
    </Touchable>
  );
});
