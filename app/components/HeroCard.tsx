import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Gradient } from './Gradient';

/** The gradient card that holds a screen's main figure. Its text uses the `on-brand` colours. */
export function HeroCard({ className = '', children }: PropsWithChildren<{ className?: string }>) {
  return (
    <View className={`overflow-hidden rounded-[20px] bg-brand p-[18px] ${className}`}>
      <Gradient from="brand" to="brand-end" direction="diagonal" />
      <View className="absolute -right-16 -top-28 h-56 w-56 rounded-full bg-on-brand-tint" />
      {children}
    </View>
  );
}
