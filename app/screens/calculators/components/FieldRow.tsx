import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The width that keeps a field's value on one line at font scale 1. */
const MINIMUM_FIELD_WIDTH = 144;

/** Lays two short fields side by side, or one above the other on a narrow screen. */
export function FieldRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => (
        <View className="shrink grow" style={{ flexBasis: MINIMUM_FIELD_WIDTH * fontScale }}>
          {child}
        </View>
      ))}
    </View>
  );
}
