import { View } from 'react-native';
import { CARD_SHADOW } from '../context/themeTokens';
import { Icon, type IconName } from './Icon';
import type { Option, SelectionProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabOption<Value> extends Option<Value> {
  icon?: IconName;
  selectedIcon?: IconName;
}

/** Switches between the views of a screen. It stands on the screen's background. */
export function PillTabs<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value, TabOption<Value>>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'gray-strong';
        const icon = isSelected ? (option.selectedIcon ?? option.icon) : option.icon;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            hasHaptic
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 flex-row items-center justify-center gap-1.5 rounded-xl px-2 py-1 ${isSelected ? 'bg-surface' : 'bg-track'}`}
            style={isSelected ? CARD_SHADOW : undefined}
          >
            {icon && <Icon name={icon} size={18} color={color} />}
            <Text weight="semibold" color={color} className="shrink text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
