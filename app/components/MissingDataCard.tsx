import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface MissingDataCardProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** Names a reference figure that is not bundled. `children` let the user type it. */
export function MissingDataCard({ title, message, children }: MissingDataCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="hourglass-outline" accent="amber" />
        <Text role="heading" weight="semibold" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="footnote" color="muted">
        {message}
      </Text>
      {children}
    </Card>
  );
}
