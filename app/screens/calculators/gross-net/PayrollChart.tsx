import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useTheme } from '../../../context/ThemeContext';
import { FONT_FAMILIES } from '../../../context/themeTokens';
import { MONTHS } from '../../../domain/payroll/payrollYear';
import { useChartTheme } from '../../../hooks/useChartTheme';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import type { MonthSelectionProps } from './monthSelection';

const CHART_HEIGHT = 168;
/** Below this width, three-letter month names overlap. */
const SHORT_NAME_MINIMUM_WIDTH = 320;

/** One bar a month. A month that enters a new tax bracket carries that bracket's rate. */
export function PayrollChart({
  payrollYear: { payslips, bracketChanges },
  resultBasis,
  selectedPayslip,
  onSelectMonth,
}: MonthSelectionProps) {
  const { t, formatMoney, formatPercent, getMonthName } = useLocalizer();
  const { colors } = useTheme();
  const theme = useChartTheme();
  const [width, handleLayout] = useLayoutWidth();

  const line = `${resultBasis}Kurus` as const;
  const amounts = payslips.map((payslip) => payslip[line]);
  const maximumKurus = Math.max(...amounts);
  const data = MONTHS.map((month) => ({
    month,
    kurus: payslips.find((payslip) => payslip.month === month)?.[line] ?? null,
  }));

  return (
    // The negative margins take back the padding that the library reserves for a value axis.
    <View className="-mb-2 -ml-3 -mr-4" style={{ height: CHART_HEIGHT }} onLayout={handleLayout}>
      {width > 0 && (
        <BarChart
          data={data}
          xKey="month"
          yKey="kurus"
          width={width}
          height={CHART_HEIGHT}
          theme={theme}
          yDomain={[0, maximumKurus]}
          barWidthRatio={0.94}
          barRadius={6}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          labelStrategy="show"
          formatYLabel={() => ''}
          formatXLabel={(month) =>
            getMonthName(Number(month), 'short').slice(0, width < SHORT_NAME_MINIMUM_WIDTH ? 1 : 3)
          }
          selectionAnimation={false}
          tooltip={false}
          interaction={{ mode: 'tap', onSelect: ({ x }) => onSelectMonth(Number(x)) }}
          accessibilityLabel={t(`calculators.grossNet.chartSummary.${resultBasis}`, {
            minimum: formatMoney(Math.min(...amounts)),
            maximum: formatMoney(maximumKurus),
          })}
          renderBar={({ bar: { x, y, width: barWidth, height, xValue }, radius }) => {
            const bracketChange = bracketChanges.find(({ month }) => month === xValue);
            const fill = xValue === selectedPayslip.month ? colors.primary : colors['blue-soft'];
            return (
              <G>
                <Rect x={x} y={y} width={barWidth} height={height} rx={radius} fill={fill} />
                {bracketChange && (
                  <SvgText
                    x={x + barWidth / 2}
                    y={y - 5}
                    textAnchor="middle"
                    fontSize={width < SHORT_NAME_MINIMUM_WIDTH ? 9 : 11}
                    fontFamily={FONT_FAMILIES.semibold}
                    fill={colors['amber-strong']}
                  >
                    {formatPercent(bracketChange.bracketPercent)}
                  </SvgText>
                )}
              </G>
            );
          }}
        />
      )}
    </View>
  );
}
