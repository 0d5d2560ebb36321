import { ASSET_ICONS } from '../../components/assetIcons';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { RateNotice } from '../../components/RateNotice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../context/LocalizerContext';
import { useServices } from '../../context/ServicesContext';
import { type BundledTableName, listBundledTables } from '../../domain/bundledTables';
import { ASSETS, findRate, type RateSnapshot } from '../../domain/rates/rateSnapshot';
import { useRateSnapshot, useRateState } from '../../hooks/useRates';
import { useToast } from '../../hooks/useToast';
import { useWidthClass } from '../../hooks/useWidthClass';
import { formatRate } from '../../i18n/assetFormatter';

const TABLE_ICONS: Record<BundledTableName, Pick<ListRowProps, 'icon' | 'accent'>> = {
  holidays: { icon: 'flag-outline', accent: 'red' },
  schoolBreaks: { icon: 'school-outline', accent: 'violet' },
  minimumWage: { icon: 'wallet-outline', accent: 'green' },
  payroll: { icon: 'receipt-outline', accent: 'blue' },
  severanceCap: { icon: 'briefcase-outline', accent: 'amber' },
  priceIndex: { icon: 'trending-up', accent: 'red' },
  priceGroups: { icon: 'cart-outline', accent: 'violet' },
  rateHistory: ASSET_ICONS.usd,
  goldHistory: ASSET_ICONS.gold,
};

function RateRows({ snapshot }: { snapshot: RateSnapshot }) {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const { rateSource } = useServices();
  const hasIcon = useWidthClass() !== 'minimal';
  return (
    <RowGroup title={rateSource.getAttribution(localizer)}>
      {ASSETS.map((asset) => {
        const rate = findRate(snapshot, asset);
        return (
          <ListRow
            key={asset}
            {...(hasIcon && ASSET_ICONS[asset])}
            title={
              asset === 'gold' ? t('salary.referenceData.goldGram') : t(`salary.assets.${asset}`)
            }
            subtitle={rate ? formatDate(rate.date) : t('salary.rates.unavailable')}
            trailing={
              rate && (
                <Text weight="bold" isTabular>
                  {formatRate(localizer, rate.liraPerUnit)}
                </Text>
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}

export function ReferenceDataScreen() {
  const { t, formatMonth } = useLocalizer();
  const showToast = useToast();
  const snapshot = useRateSnapshot();
  const { status, refreshRates } = useRateState((state) => state);

  async function handleRefresh() {
    if (await refreshRates()) showToast({ message: t('salary.referenceData.refreshed') });
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.links.referenceData.title')} />}>
      {snapshot && <RateRows snapshot={snapshot} />}
      <RateNotice hasRetry={false} />
      <Button
        label={t('salary.rates.refresh')}
        icon="refresh"
        isLoading={status === 'loading'}
        onPress={handleRefresh}
      />
      <RowGroup title={t('salary.referenceData.tables')}>
        {listBundledTables().map(({ name, lastMonth }) => (
          <ListRow
            key={name}
            {...TABLE_ICONS[name]}
            title={t(`salary.referenceData.names.${name}`)}
            subtitle={`${t(`salary.referenceData.sources.${name}`)}\n${t('salary.referenceData.lastPeriod', { period: formatMonth(lastMonth) })}`}
          />
        ))}
      </RowGroup>
      <Footnote>{t('salary.referenceData.tablesNote')}</Footnote>
    </Screen>
  );
}
