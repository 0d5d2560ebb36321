import { View } from 'react-native';
import type { Accent } from '../context/themeTokens';
import { TINT_CLASSES } from './accentClasses';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  /** `onBrand` is for a `HeroCard`. */
  accent: Accent | 'onBrand';
  icon?: IconName;
  className?: string;
}

/** A status or tag. It is not a control. */
export function Pill({ label, accent, icon, className = '' }: PillProps) {
  const color = accent === 'onBrand' ? 'on-brand' : (`${accent}-strong` as const);
  const backgroundClass = accent === 'onBrand' ? 'bg-on-brand-shade' : TINT_CLASSES[accent];
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClass} ${className}`}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
