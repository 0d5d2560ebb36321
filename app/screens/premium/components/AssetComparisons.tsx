import { ActivityIndicator } from 'react-native';
import { ASSET_ICONS } from '../../../components/assetIcons';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useTheme } from '../../../context/ThemeContext';
import { type Asset, ASSETS } from '../../../domain/rates/rateSnapshot';
import {
  type AssetValue,
  compareWithAsset,
  type PayPeriod,
} from '../../../domain/salary/payPeriod';
import { formatAssetAmount, formatRate } from '../../../i18n/assetFormatter';
import type { PayPeriodRates } from '../usePayPeriodRates';
import { ComparedValues } from './ComparedValues';
import { ComparisonCard } from './ComparisonCard';

/** The salary of both paydays in dollars, euros and gold, or the state of their rates. */
export function AssetComparisons({ period, rates }: { period: PayPeriod; rates: PayPeriodRates }) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { colors } = useTheme();
  const { isLoading, snapshots } = rates;
  const action = { label: t('common.retry'), onPress: rates.retry };

  if (isLoading) {
    return (
      <Card padding="none" className="items-center gap-2 px-4 py-10">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="muted">{t('salary.rates.loading')}</Text>
      </Card>
    );
  }
  if (!snapshots) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={t('insights.payPeriod.ratesFailedTitle')}
        message={t('salary.rates.notLoadedMessage')}
        action={action}
      />
    );
  }

  const describeValue = (asset: Asset, { unitCount, liraPerUnit, date }: AssetValue) => ({
    value: formatAssetAmount(localizer, asset, unitCount),
    caption: `${t('insights.payPeriod.rate', { rate: formatRate(localizer, liraPerUnit) })}\n${formatDate(date)}`,
  });

  return ASSETS.map((asset) => {
    const comparison = compareWithAsset(period, snapshots, asset);
    if (!comparison) {
      return (
        <Notice
          key={asset}
          tone="info"
          message={t('salary.rates.goldUnavailable')}
          action={action}
        />
      );
    }
    return (
      <ComparisonCard
        key={asset}
        {...ASSET_ICONS[asset]}
        title={t(`insights.salaryIn.${asset}`)}
        changePercent={comparison.changePercent}
      >
        <ComparedValues
          start={describeValue(asset, comparison.start)}
          end={describeValue(asset, comparison.end)}
        />
      </ComparisonCard>
    );
  });
}
