import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The source, date or caveat of the figures above it. */
export function Footnote({
  icon = 'information-circle-outline',
  children,
}: {
  icon?: IconName;
  children: string;
}) {
  return (
    <View className="flex-row gap-1.5 px-1">
      <Icon name={icon} size={16} color="muted" />
      <Text variant="caption" color="muted" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
