import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

/** The key to a calendar. Screen readers get the same facts from the calendar's own labels. */
export function Legend({ items }: { items: readonly { label: string; swatch: ReactNode }[] }) {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1.5">
      {items.map(({ label, swatch }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          {swatch}
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
