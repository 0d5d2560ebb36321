import { View } from 'react-native';
import { useUnscaledWidth } from '../hooks/useUnscaledWidth';
import { Text, type TextColor } from './Text';

interface FigureProps {
  value: string;
  unit?: string;
  /** The largest size to use. A long `value` steps down until it fits a full-width card. */
  size?: (typeof SIZES)[number]['variant'];
  color?: TextColor;
}

/** `digitWidth` is the average advance of a digit or separator in Inter Bold, in points. */
const SIZES = [
  { variant: 'display', digitWidth: 30 },
  { variant: 'amount', digitWidth: 21 },
  { variant: 'figure', digitWidth: 15 },
] as const;

/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 72;

/** A large number with its unit on the same baseline. */
export function Figure({ value, unit, size = 'display', color = 'foreground' }: FigureProps) {
  const availableWidth = useUnscaledWidth(HORIZONTAL_PADDING);
  const allowedSizes = SIZES.slice(SIZES.findIndex(({ variant }) => variant === size));
  const fittingSize = allowedSizes.find(
    ({ digitWidth }) => value.length * digitWidth <= availableWidth,
  );
  return (
    <View
      className={`flex-row flex-wrap items-baseline ${size === 'figure' ? 'gap-x-1' : 'gap-x-2'}`}
    >
      <Text variant={fittingSize?.variant ?? 'heading'} weight="bold" color={color}>
        {value}
      </Text>
      {unit !== undefined && (
        <Text variant={size === 'figure' ? 'footnote' : 'heading'} weight="semibold" color={color}>
          {unit}
        </Text>
      )}
    </View>
  );
}
