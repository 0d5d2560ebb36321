import { View } from 'react-native';
import { DividedList } from './DividedList';
import { Icon } from './Icon';
import type { Option, SelectionProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RadioOption<Value> extends Option<Value> {
  description?: string;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value, RadioOption<Value>>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <DividedList>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              hasHaptic
              onPress={() => onChange(option.value)}
              className="min-h-[52px] flex-row items-center gap-3 py-3"
            >
              <View className="flex-1">
                <Text weight={isSelected ? 'semibold' : 'medium'}>{option.label}</Text>
                {option.description !== undefined && (
                  <Text variant="footnote" color="muted">
                    {option.description}
                  </Text>
                )}
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'primary' : 'gray'}
              />
            </Touchable>
          );
        })}
      </DividedList>
    </View>
  );
}
