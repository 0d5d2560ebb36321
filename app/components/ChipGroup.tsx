import { ScrollView, View } from 'react-native';
import type { SelectionProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** `scroll` is one edge-to-edge row on the screen's background; `wrap` is for a card or a sheet. */
  layout?: 'scroll' | 'wrap';
}

/** Filter pills with one selected. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
}: ChipGroupProps<Value>) {
  const idleClass = layout === 'scroll' ? 'bg-surface' : 'bg-gray-tint';
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${layout === 'wrap' ? 'flex-wrap' : 'px-4'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hasHaptic
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 justify-center py-1"
          >
            <View
              className={`items-center rounded-full px-3.5 py-2 ${isSelected ? 'bg-brand' : idleClass}`}
            >
              <Text
                variant="footnote"
                weight="semibold"
                color={isSelected ? 'on-brand' : 'foreground'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (layout === 'wrap') return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
    >
      {chips}
    </ScrollView>
  );
}
