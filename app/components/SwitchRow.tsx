import { useState } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'accent'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  // A native switch jumps back unless `value` follows at once, and saving is asynchronous.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function handleChange(nextValue: boolean) {
    setPendingValue(nextValue);
    await onChange(nextValue);
    setPendingValue(null);
  }

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          className="self-center"
          value={pendingValue ?? value}
          onValueChange={handleChange}
          trackColor={{ false: colors['gray-soft'], true: colors.brand }}
          thumbColor={colors['on-brand']}
          ios_backgroundColor={colors['gray-soft']}
        />
      }
    />
  );
}
