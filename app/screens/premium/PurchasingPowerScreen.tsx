import { useMemo, useState } from 'react';
import { ChipGroup } from '../../components/ChipGroup';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useServices } from '../../context/ServicesContext';
import { useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { findFirstMissingMonth } from '../../domain/inflation/inflationRate';
import {
  calculatePurchasingPower,
  type Measure,
  MEASURES,
} from '../../domain/salary/purchasingPower';
import { useRateSnapshot, useRateState } from '../../hooks/useRates';
import { MissingInflationCard } from './components/MissingInflationCard';
import { NoSalaryInsight } from './components/NoSalaryInsight';
import { PurchasingPowerResult } from './components/PurchasingPowerResult';
import { useTypedInflation } from './useTypedInflation';

export function PurchasingPowerScreen() {
  const localizer = useLocalizer();
  const { t, formatDate, formatMonth } = localizer;
  const { rateSource } = useServices();
  const today = useToday();
  const entries = useUserData((userData) => userData.salaryEntries);
  const snapshot = useRateSnapshot();
  const { status, refreshRates } = useRateState((state) => state);
  const [measure, setMeasure] = useState<Measure>('lira');
  const typedInflation = useTypedInflation();

  const unbundledInflationPercent = typedInflation.value ?? 0;
  const power = useMemo(
    () =>
      calculatePurchasingPower({ entries, measure, today, snapshot, unbundledInflationPercent }),
    [entries, measure, today, snapshot, unbundledInflationPercent],
  );

  const header = <ScreenHeader title={t('insights.titles.PurchasingPower')} />;
  if (!power) {
    return (
      <Screen header={header}>
        <NoSalaryInsight />
      </Screen>
    );
  }

  const month = formatMonth(power.lastBundledMonth);
  const missingMonth = findFirstMissingMonth(power.lastBundledMonth, today);
  const sources = [
    t(`insights.purchasingPower.sources.${measure}`, { month }),
    power.currentRateDate &&
      t('insights.purchasingPower.currentRate', {
        attribution: rateSource.getAttribution(localizer),
        date: formatDate(power.currentRateDate),
      }),
    t('insights.informational'),
  ];

  return (
    <Screen header={header}>
      <ChipGroup
        label={t('insights.purchasingPower.measure')}
        options={MEASURES.map((value) => ({
          value,
          label:
            value === 'lira' ? t('insights.purchasingPower.lira') : t(`salary.assets.${value}`),
        }))}
        value={measure}
        onChange={setMeasure}
      />
      <PurchasingPowerResult measure={measure} power={power}>
        {measure === 'lira' && missingMonth !== null && (
          <MissingInflationCard
            missingMonth={missingMonth}
            message={t('insights.purchasingPower.typeInflation')}
            fieldLabel={t('insights.purchasingPower.inflationField', { month })}
            typedInflation={typedInflation}
          />
        )}
        {measure !== 'lira' && power.currentRateDate === null && (
          <Notice
            tone="warning"
            icon="cloud-offline"
            title={status === 'loading' ? t('salary.rates.loading') : undefined}
            message={t('insights.purchasingPower.noCurrentRate', { month })}
            action={{ label: t('salary.rates.refresh'), onPress: refreshRates }}
          />
        )}
      </PurchasingPowerResult>
      <Footnote>{sources.filter(Boolean).join(' ')}</Footnote>
    </Screen>
  );
}
