import { useMemo } from 'react';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useTheme } from '../context/ThemeContext';
import { FONT_FAMILIES } from '../context/themeTokens';

/** Returns the `theme` of a chart that stands on a card. */
export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();
  return useMemo(
    () => ({
      background: colors.surface,
      plotBackground: colors.surface,
      grid: colors.border,
      axis: colors.border,
      text: colors.foreground,
      mutedText: colors.muted,
      series: [colors.primary, colors.violet, colors.green, colors.amber],
      typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize: 11 },
      tooltip: {
        background: colors.inverse,
        border: colors.inverse,
        text: colors['on-inverse'],
        mutedText: colors['on-inverse'],
      },
    }),
    [colors],
  );
}
