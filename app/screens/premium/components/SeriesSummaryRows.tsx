import { RowGroup } from '../../../components/RowGroup';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { SeriesSummary } from '../../../domain/monthlyValue';

const POINT_NAMES = ['first', 'highest', 'lowest', 'last'] as const;

interface SeriesSummaryRowsProps {
  summary: SeriesSummary;
  formatValue(value: number): string;
}

export function SeriesSummaryRows({ summary, formatValue }: SeriesSummaryRowsProps) {
  const { t, formatMonth } = useLocalizer();
  return (
    <RowGroup>
      {POINT_NAMES.map((name) => (
        <ValueRow
          key={name}
          label={`${t(`insights.chart.${name}`)} · ${formatMonth(summary[name].month, 'short')}`}
          value={formatValue(summary[name].value)}
        />
      ))}
    </RowGroup>
  );
}
