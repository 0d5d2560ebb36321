import { View } from 'react-native';
import { Text, type TextColor } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  color?: TextColor;
  /** `compact` is for undivided rows inside a padded card. */
  spacing?: 'regular' | 'compact';
  isTotal?: boolean;
}

/** A label and its value. The value moves to its own line when the two do not fit. */
export function ValueRow({ label, value, color, spacing = 'regular', isTotal }: ValueRowProps) {
  return (
    <View
      accessible
      className={`flex-row flex-wrap items-center gap-x-3 ${spacing === 'regular' ? 'py-3' : 'py-1.5'}`}
    >
      <Text
        color={isTotal ? 'foreground' : 'muted'}
        weight={isTotal ? 'semibold' : 'regular'}
        className="shrink"
      >
        {label}
      </Text>
      <Text
        weight={isTotal ? 'bold' : 'semibold'}
        color={color}
        isTabular
        className="shrink grow text-right"
      >
        {value}
      </Text>
    </View>
  );
}
