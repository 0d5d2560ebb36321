import { View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { Text, type TextColor } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import type { ColorName } from '../../../context/themeTokens';
import { useChartTheme } from '../../../hooks/useChartTheme';

interface BalanceRingProps {
  slices: { size: number; color: ColorName }[];
  value: string;
  unit: string;
  valueColor?: TextColor;
}

/** Includes the chart's own margin of 8 points on each side. */
const CHART_SIZE = 136;
const EMPTY_SLICES: BalanceRingProps['slices'] = [{ size: 1, color: 'gray-soft' }];

/** A figure inside a ring. The ring is decorative: its parts stand beside it as text. */
export function BalanceRing({ slices, value, unit, valueColor }: BalanceRingProps) {
  const { colors } = useTheme();
  const theme = useChartTheme();
  const filledSlices = slices.filter(({ size }) => size > 0);
  const visibleSlices = filledSlices.length > 0 ? filledSlices : EMPTY_SLICES;
  return (
    <View className="-m-2">
      <View aria-hidden pointerEvents="none">
        <DonutChart
          data={visibleSlices.map(({ size, color }) => ({ size, color: colors[color] }))}
          valueKey="size"
          colorKey="color"
          width={CHART_SIZE}
          height={CHART_SIZE}
          innerRadiusRatio={0.78}
          legend={false}
          sliceSeparator={visibleSlices.length > 1 && { color: colors.surface, width: 2 }}
          theme={theme}
        />
      </View>
      <View accessible className="absolute inset-0 items-center justify-center">
        <Text
          variant={value.length > 5 ? 'heading' : 'title'}
          weight="bold"
          color={valueColor}
          maxFontSizeMultiplier={1.1}
        >
          {value}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
          {unit}
        </Text>
      </View>
    </View>
  );
}
