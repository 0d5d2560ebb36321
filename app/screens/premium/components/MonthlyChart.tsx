import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useTheme } from '../../../context/ThemeContext';
import { type MonthlyValue, summarizeSeries } from '../../../domain/monthlyValue';
import { useChartTheme } from '../../../hooks/useChartTheme';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { getMonth, getYear, type IsoMonth } from '../../../utils/isoDate';

const CHART_HEIGHT = 200;
/** A longer series has year labels instead of month labels. */
const MAXIMUM_MONTH_LABEL_COUNT = 24;

interface MonthlyChartProps {
  title: string;
  series: readonly MonthlyValue[];
  formatValue(value: number): string;
}

/** A line chart under the value of the touched month. Renders nothing for fewer than two points. */
export function MonthlyChart({ title, series, formatValue }: MonthlyChartProps) {
  const { t, formatMonth } = useLocalizer();
  const { colors } = useTheme();
  const theme = useChartTheme();
  const [width, handleLayout] = useLayoutWidth();
  const [touchedMonth, setTouchedMonth] = useState<IsoMonth | null>(null);
  // A numeric x keeps the distance between two points when months are missing between them.
  const data = useMemo(
    () => series.map(({ month, value }) => ({ x: getYear(month) * 12 + getMonth(month), value })),
    [series],
  );

  const summary = summarizeSeries(series);
  if (!summary) return null;
  const { first, last } = summary;
  const selectedPoint = series.find(({ month }) => month === touchedMonth) ?? last;

  function formatAxisMonth(_: unknown, index: number) {
    const { month } = series[index] ?? last;
    return series.length > MAXIMUM_MONTH_LABEL_COUNT
      ? `${getYear(month)}`
      : formatMonth(month, 'short');
  }

  return (
    <Card title={title} className="gap-1">
      <Figure
        size="figure"
        value={formatValue(selectedPoint.value)}
        unit={formatMonth(selectedPoint.month)}
        color="primary"
      />
      <View
        testID="monthly-chart"
        onLayout={handleLayout}
        className="-mx-2"
        style={{ height: CHART_HEIGHT }}
      >
        {width > 0 && (
          <LineChart
            data={data}
            xKey="x"
            yKey="value"
            width={width}
            height={CHART_HEIGHT}
            theme={theme}
            area
            showDots={false}
            showHorizontalGridLines
            legend={false}
            decimation={false}
            yDomain={{ includeZero: true, nice: true }}
            labelStrategy="skip"
            formatXLabel={formatAxisMonth}
            formatYLabel={formatValue}
            crosshair={{ color: colors.gray }}
            activeDot={{ radius: 5, fill: colors.primary, stroke: colors.surface, strokeWidth: 2 }}
            selectedIndex={series.indexOf(selectedPoint)}
            interaction={{
              mode: 'scrub',
              deselectOnOutsidePress: false,
              onSelect: ({ index }) => setTouchedMonth(series[index]?.month ?? null),
            }}
            accessibilityLabel={t('insights.chart.summary', {
              title,
              firstMonth: formatMonth(first.month),
              firstValue: formatValue(first.value),
              lastMonth: formatMonth(last.month),
              lastValue: formatValue(last.value),
            })}
          />
        )}
      </View>
      <Text variant="caption" color="muted">
        {t('insights.chart.hint')}
      </Text>
    </Card>
  );
}
