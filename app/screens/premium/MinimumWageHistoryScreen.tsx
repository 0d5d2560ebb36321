import { useMemo } from 'react';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { MissingMinimumWageNotice } from '../../components/MissingMinimumWageNotice';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { type MonthlyValue, summarizeSeries } from '../../domain/monthlyValue';
import {
  areMultiplesEqual,
  calculateMinimumWageHistory,
} from '../../domain/salary/minimumWageHistory';
import { useCurrentSalary } from '../../hooks/useCurrentSalary';
import { FindingCard } from './components/FindingCard';
import { MonthlyChart } from './components/MonthlyChart';
import { NoSalaryInsight } from './components/NoSalaryInsight';
import { SeriesSummaryRows } from './components/SeriesSummaryRows';
import { ShortHistoryNotice } from './components/ShortHistoryNotice';

function MultipleFinding({ multiples }: { multiples: readonly MonthlyValue[] }) {
  const { t, formatMonth, formatNumber } = useLocalizer();
  const [first] = multiples;
  const last = multiples[multiples.length - 1];
  if (!first || !last) return null;

  const lastMonth = formatMonth(last.month);
  const lastMultiple = formatNumber(last.value);
  const isUnchanged = areMultiplesEqual(first.value, last.value);
  const unchangedKey = areMultiplesEqual(last.value, 1) ? 'atMinimumWageFinding' : 'singleFinding';
  const sentence = isUnchanged
    ? t(`insights.minimumWage.${unchangedKey}`, { month: lastMonth, multiple: lastMultiple })
    : t('insights.minimumWage.finding', {
        firstMonth: formatMonth(first.month),
        firstMultiple: formatNumber(first.value),
        lastMonth,
        lastMultiple,
      });
  return (
    <FindingCard
      period={lastMonth}
      figure={t('insights.minimumWage.multiple', { multiple: lastMultiple })}
      sentence={sentence}
    />
  );
}

export function MinimumWageHistoryScreen() {
  const { t, formatMoney, formatMonth, formatNumber } = useLocalizer();
  const today = useToday();
  const salary = useCurrentSalary();
  const entries = useUserData((userData) => userData.salaryEntries);
  const { multiples, periods, peakSalary } = useMemo(
    () => calculateMinimumWageHistory(entries, today),
    [entries, today],
  );

  const header = <ScreenHeader title={t('insights.titles.MinimumWageHistory')} />;
  if (!salary) {
    return (
      <Screen header={header}>
        <NoSalaryInsight />
      </Screen>
    );
  }

  const summary = summarizeSeries(multiples);
  const formatMultiple = (multiple: number) =>
    t('insights.minimumWage.multiple', { multiple: formatNumber(multiple) });

  return (
    <Screen header={header}>
      <MultipleFinding multiples={multiples} />
      <MissingMinimumWageNotice />
      <MonthlyChart
        title={t('insights.minimumWage.chartTitle')}
        series={multiples}
        formatValue={formatMultiple}
      />
      {peakSalary && (
        <Notice
          tone="info"
          icon="flag"
          message={t('insights.minimumWage.peakSalary', {
            month: formatMonth(peakSalary.month),
            amount: formatMoney(peakSalary.netKurus, 'lira'),
          })}
        />
      )}
      {summary ? (
        <SeriesSummaryRows summary={summary} formatValue={formatMultiple} />
      ) : (
        <ShortHistoryNotice message={t('insights.minimumWage.tooLittleHistory')} />
      )}
      <RowGroup title={t('insights.minimumWage.periods')}>
        {periods.map(({ minimumWage: { start, end, netKurus }, multiple }) => (
          <ListRow
            key={start}
            title={formatMoney(netKurus, 'kurus')}
            subtitle={`${formatMonth(start, 'short')} – ${formatMonth(end, 'short')}`}
            trailing={multiple !== null && <Pill accent="blue" label={formatMultiple(multiple)} />}
          />
        ))}
      </RowGroup>
      <Footnote>{`${t('insights.minimumWage.source')} ${t('insights.informational')}`}</Footnote>
    </Screen>
  );
}
