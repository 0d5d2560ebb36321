import { View } from 'react-native';
import type { Accent } from '../context/themeTokens';
import { TINT_CLASSES } from './accentClasses';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  accent: Accent;
  size?: number;
}

export function IconCircle({ icon, accent, size = 40 }: IconCircleProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TINT_CLASSES[accent]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={accent} />
    </View>
  );
}
