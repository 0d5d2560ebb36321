import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChangePill } from '../../../components/ChangePill';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import type { Accent } from '../../../context/themeTokens';

interface ComparisonCardProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  accent: Accent;
  changePercent: number;
}

/** How the salary moved in one measure. */
export function ComparisonCard({
  title,
  icon,
  accent,
  changePercent,
  children,
}: ComparisonCardProps) {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <IconCircle icon={icon} accent={accent} size={32} />
        <Text role="heading" weight="semibold" className="flex-1">
          {title}
        </Text>
        <ChangePill percent={changePercent} />
      </View>
      {children}
    </Card>
  );
}
