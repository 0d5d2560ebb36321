import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Lays two short fields side by side, or one above the other on a narrow screen. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => (
        <View className="grow basis-36">{child}</View>
      ))}
    </View>
  );
}
