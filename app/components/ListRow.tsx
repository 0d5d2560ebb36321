import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Accent } from '../context/themeTokens';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** For a subtitle that repeats a user's text, which the next screen shows in full. */
  subtitleLineLimit?: number;
  icon?: IconName;
  accent?: Accent;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): unknown;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineLimit,
  icon,
  accent = 'blue',
  trailing,
  isDestructive,
  onPress,
}: ListRowProps) {
  const props = {
    className: 'min-h-14 flex-row items-center gap-3 py-3',
    children: (
      <>
        {icon && <IconCircle icon={icon} accent={isDestructive ? 'red' : accent} />}
        <View className="flex-1">
          <Text weight="semibold" color={isDestructive ? 'danger' : 'foreground'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="footnote" color="muted" numberOfLines={subtitleLineLimit}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
      </>
    ),
  };
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}
