import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../context/themeTokens';

interface GradientProps {
  from: ColorName;
  to: ColorName;
  direction?: 'vertical' | 'diagonal';
}

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ from, to, direction = 'vertical' }: GradientProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors[from], colors[to]]}
      style={StyleSheet.absoluteFill}
      {...(direction === 'diagonal' && DIAGONAL)}
    />
  );
}
