import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Accent } from '../context/themeTokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
}

/** `children` are the buttons of the next action. */
export function EmptyState({ icon, accent = 'blue', title, message, children }: EmptyStateProps) {
  return (
    <Card padding="none" className="items-center gap-1.5 px-5 pb-5 pt-7">
      <IconCircle icon={icon} accent={accent} size={72} />
      <Text role="heading" variant="heading" className="pt-2 text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
      <View className="gap-1 self-stretch pt-3">{children}</View>
    </Card>
  );
}
