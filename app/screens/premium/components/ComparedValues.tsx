import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useUnscaledWidth } from '../../../hooks/useUnscaledWidth';

interface ComparedValue {
  value: string;
  caption: string;
}

/** The average advance of a character of a value, in points. */
const CHARACTER_WIDTH = 10.5;

/** The screen's and the card's padding, and the arrow with its gaps. */
const HORIZONTAL_SPACING = 32 + 32 + 26;

interface CaptionedValueProps extends ComparedValue {
  className?: string;
  textClassName?: string;
}

function CaptionedValue({ value, caption, className, textClassName }: CaptionedValueProps) {
  return (
    <View accessible className={className}>
      <Text variant="heading" weight="bold" isTabular className={textClassName}>
        {value}
      </Text>
      <Text variant="caption" color="muted" className={textClassName}>
        {caption}
      </Text>
    </View>
  );
}

/** Two values side by side, or one above the other when either is too long for half of a card. */
export function ComparedValues({ start, end }: { start: ComparedValue; end: ComparedValue }) {
  const availableWidth = useUnscaledWidth(HORIZONTAL_SPACING);
  const valueWidth = Math.max(start.value.length, end.value.length) * CHARACTER_WIDTH;

  if (valueWidth > availableWidth / 2) {
    return (
      <View className="items-start gap-1">
        <CaptionedValue {...start} />
        <Icon name="arrow-down" size={18} color="muted" />
        <CaptionedValue {...end} />
      </View>
    );
  }

  return (
    <View className="flex-row gap-1">
      <CaptionedValue {...start} className="flex-1" />
      <Icon name="arrow-forward" size={18} color="muted" />
      <CaptionedValue {...end} className="flex-1" textClassName="text-right" />
    </View>
  );
}
