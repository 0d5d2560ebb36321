import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { findInflationPercent } from '../../../domain/inflation/inflationRate';
import { calculatePercentChange } from '../../../domain/kurusArithmetic';
import {
  compareWithInflation,
  type Pay,
  type PayPeriod,
  selectMainChange,
} from '../../../domain/salary/payPeriod';
import { getTrend } from '../../../domain/salary/trend';
import { usePayPeriodRates } from '../usePayPeriodRates';
import { useTypedInflation } from '../useTypedInflation';
import { AssetComparisons } from './AssetComparisons';
import { ComparedValues } from './ComparedValues';
import { ComparisonCard } from './ComparisonCard';
import { FindingCard } from './FindingCard';
import { MissingInflationCard } from './MissingInflationCard';
import { ShortHistoryNotice } from './ShortHistoryNotice';

function InflationComparison({
  period,
  label,
  percent,
}: {
  period: PayPeriod;
  label: string;
  percent: number;
}) {
  const { t, formatMoney, formatPercent } = useLocalizer();
  const { breakEvenKurus, changePercent } = compareWithInflation(period, percent);
  return (
    <ComparisonCard
      icon="pricetags-outline"
      accent="red"
      title={t('insights.payPeriod.inflation')}
      changePercent={changePercent}
    >
      <View className="-my-1.5">
        <ValueRow spacing="compact" label={label} value={formatPercent(percent)} />
        <ValueRow
          spacing="compact"
          label={t('insights.payPeriod.breakEven')}
          value={formatMoney(breakEvenKurus, 'lira')}
        />
      </View>
    </ComparisonCard>
  );
}

/** `children` stand under the finding. */
export function PayPeriodReport({ period, children }: PropsWithChildren<{ period: PayPeriod }>) {
  const {
    t,
    formatDate,
    formatDateRange,
    formatMoney,
    formatMonth,
    formatPercent,
    formatSignedPercent,
  } = useLocalizer();
  const { start, end, inflationMonth } = period;
  const rates = usePayPeriodRates(start.date, end.date);
  const typedInflation = useTypedInflation();

  const bundledPercent = findInflationPercent(inflationMonth, 1);
  const inflationPercent = bundledPercent ?? typedInflation.value;
  const { measure, changePercent } = selectMainChange(period, inflationPercent, rates.snapshots);
  const describePay = ({ netKurus, date }: Pay) => ({
    value: formatMoney(netKurus),
    caption: formatDate(date),
  });

  return (
    <>
      <FindingCard
        period={formatDateRange({ start: start.date, end: end.date })}
        figure={formatSignedPercent(changePercent)}
        sentence={t(`insights.payPeriod.findings.${measure}.${getTrend(changePercent)}`, {
          percent: formatPercent(Math.abs(changePercent)),
        })}
      />
      {children}
      {period.isSalaryAssumed && (
        <ShortHistoryNotice
          message={t('insights.payPeriod.assumedSalary', { date: formatDate(start.date) })}
        />
      )}
      <ComparisonCard
        icon="wallet-outline"
        accent="violet"
        title={t('insights.payPeriod.netSalary')}
        changePercent={calculatePercentChange(start.netKurus, end.netKurus)}
      >
        <ComparedValues start={describePay(start)} end={describePay(end)} />
      </ComparisonCard>
      <AssetComparisons period={period} rates={rates} />
      {bundledPercent === null && (
        <MissingInflationCard
          missingMonth={inflationMonth}
          message={t('insights.payPeriod.typeInflation')}
          fieldLabel={t('insights.payPeriod.inflationField')}
          typedInflation={typedInflation}
        />
      )}
      {inflationPercent !== null && (
        <InflationComparison
          period={period}
          percent={inflationPercent}
          label={t(`insights.payPeriod.${bundledPercent === null ? 'typed' : 'monthly'}Inflation`, {
            month: formatMonth(inflationMonth),
          })}
        />
      )}
    </>
  );
}
