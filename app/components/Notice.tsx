import { View } from 'react-native';
import { TINT_CLASSES } from './accentClasses';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { accent: 'blue', icon: 'information-circle' },
  success: { accent: 'green', icon: 'checkmark-circle' },
  warning: { accent: 'amber', icon: 'warning' },
  error: { accent: 'red', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
}

/** An inline message, with the next action when there is one. */
export function Notice({ tone, title, message, icon, action }: NoticeProps) {
  const { accent, icon: toneIcon } = TONES[tone];
  const color = `${accent}-strong` as const;
  return (
    <View aria-live="polite" className="flex-row gap-2.5 rounded-2xl bg-surface p-3.5">
      <View className={`absolute inset-0 rounded-2xl ${TINT_CLASSES[accent]}`} />
      <Icon name={icon ?? toneIcon} color={color} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <Text weight="semibold" color={color}>
            {title}
          </Text>
        )}
        <Text variant="footnote" color={color}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            className="-mb-3 -mt-1 min-h-11 flex-row items-center gap-0.5 self-start py-3"
          >
            <Text variant="footnote" weight="bold" color={color} className="shrink">
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={color} />
          </Touchable>
        )}
      </View>
    </View>
  );
}
