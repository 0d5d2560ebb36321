import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../context/themeTokens';

interface ProgressBarProps {
  /** 0 to 1. */
  progress: number;
  color: ColorName;
}

/** Decorative: the figure that it illustrates stands beside it as text. */
export function ProgressBar({ progress, color }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colors[color]}
        unfilledColor={colors.border}
      />
    </View>
  );
}
