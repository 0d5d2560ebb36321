import type { PropsWithChildren } from 'react';
import { RowGroup } from '../../../components/RowGroup';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { calculatePercentChange } from '../../../domain/kurusArithmetic';
import { summarizeSeries } from '../../../domain/monthlyValue';
import type { Measure, PurchasingPower } from '../../../domain/salary/purchasingPower';
import { getTrend } from '../../../domain/salary/trend';
import { formatAssetAmount } from '../../../i18n/assetFormatter';
import { FindingCard } from './FindingCard';
import { MonthlyChart } from './MonthlyChart';
import { SeriesSummaryRows } from './SeriesSummaryRows';
import { ShortHistoryNotice } from './ShortHistoryNotice';

interface PurchasingPowerResultProps extends PropsWithChildren {
  measure: Measure;
  power: PurchasingPower;
}

/** `children` are the caveats, which stand under the chart. */
export function PurchasingPowerResult({ measure, power, children }: PurchasingPowerResultProps) {
  const localizer = useLocalizer();
  const { t, formatMoney, formatMonth, formatPercent, formatSignedPercent } = localizer;
  const subject = t(`insights.purchasingPower.subjects.${measure}`);
  const formatLira = (kurus: number) => formatMoney(kurus, 'lira');
  const formatValue = (value: number) =>
    measure === 'lira' ? formatLira(value) : formatAssetAmount(localizer, measure, value);

  const [earliest] = power.yearlyEquivalents;
  const yearlyEquivalents = earliest && (
    <RowGroup title={t('insights.purchasingPower.yearlyEquivalentsTitle')}>
      {power.yearlyEquivalents.map(({ year, kurus }) => (
        <ValueRow key={year} label={`${year}`} value={formatLira(kurus)} />
      ))}
    </RowGroup>
  );

  const summary = summarizeSeries(power.values);
  if (!summary) {
    return (
      <>
        {earliest && (
          <FindingCard
            period={`${earliest.year}`}
            figure={formatLira(earliest.kurus)}
            sentence={t('insights.purchasingPower.equivalentFinding', {
              subject,
              year: earliest.year,
              amount: formatLira(earliest.kurus),
            })}
          />
        )}
        <ShortHistoryNotice message={t('insights.purchasingPower.tooLittleHistory')} />
        <MonthlyChart
          title={t('insights.purchasingPower.equivalentsTitle')}
          series={power.equivalents}
          formatValue={formatLira}
        />
        {children}
        {yearlyEquivalents}
      </>
    );
  }

  const { first, last } = summary;
  const changePercent = calculatePercentChange(first.value, last.value);
  return (
    <>
      <FindingCard
        period={`${formatMonth(first.month)} – ${formatMonth(last.month)}`}
        figure={formatSignedPercent(changePercent)}
        sentence={t(`insights.purchasingPower.findings.${getTrend(changePercent)}`, {
          subject,
          month: formatMonth(first.month),
          percent: formatPercent(Math.abs(changePercent)),
        })}
      />
      <MonthlyChart
        title={t(`insights.salaryIn.${measure}`)}
        series={power.values}
        formatValue={formatValue}
      />
      {children}
      <SeriesSummaryRows summary={summary} formatValue={formatValue} />
      {yearlyEquivalents}
    </>
  );
}
