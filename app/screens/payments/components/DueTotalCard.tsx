import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Figure } from '../../../components/Figure';
import { HeroCard } from '../../../components/HeroCard';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { DEFAULT_PERIOD_DAYS, type DueTotal } from '../../../domain/payments/duePayments';
import { getYear } from '../../../utils/isoDate';

export function DueTotalCard({ total, hasPayday }: { total: DueTotal; hasPayday: boolean }) {
  const { t, formatDate, formatMoney, formatNumber } = useLocalizer();
  const navigation = useNavigation();
  const { cutoffDate, totalKurus, paymentCount, unknownAmountCount } = total;
  // A total of ₺0 would be wrong when no payment has an amount.
  const showsCountOnly = paymentCount > 0 && unknownAmountCount === paymentCount;

  function formatSummary() {
    if (paymentCount === 0) return t('payments.total.noPayments');
    if (showsCountOnly) return t('payments.total.noAmounts');
    const countText = t('payments.total.paymentCount', { count: paymentCount });
    if (unknownAmountCount === 0) return countText;
    return `${countText} · ${t('payments.total.unknownAmounts', { count: unknownAmountCount })}`;
  }

  return (
    <HeroCard className="gap-3">
      <View>
        <Text color="on-brand-muted">
          {hasPayday
            ? t('payments.total.beforePayday')
            : t('payments.total.nextDays', { count: DEFAULT_PERIOD_DAYS })}
        </Text>
        <Figure
          color="on-brand"
          value={showsCountOnly ? formatNumber(paymentCount) : formatMoney(totalKurus)}
          unit={
            showsCountOnly ? t('payments.total.paymentUnit', { count: paymentCount }) : undefined
          }
        />
        <Text weight="semibold" color="on-brand">
          {formatSummary()}
        </Text>
      </View>
      {hasPayday ? (
        <Pill
          accent="onBrand"
          icon="wallet-outline"
          className="self-start"
          label={t('payments.total.payday', {
            date: formatDate(cutoffDate, { currentYear: getYear(cutoffDate), showsWeekday: true }),
          })}
        />
      ) : (
        <Button
          variant="onBrand"
          size="small"
          icon="wallet-outline"
          label={t('payments.setPayday')}
          onPress={() => navigation.navigate('PaydaySettings')}
        />
      )}
    </HeroCard>
  );
}
