import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChangePill } from '../../../components/ChangePill';
import { Icon, type IconName } from '../../../components/Icon';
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

interface ComparedValue {
  value: string;
  caption: string;
}

/** A longer value does not fit half of a narrow card at the heading size. */
const MAXIMUM_LARGE_VALUE_LENGTH = 9;

function ValueColumn({ value, caption, alignClass }: ComparedValue & { alignClass: string }) {
  return (
    <View accessible className="flex-1">
      <Text
        variant={value.length > MAXIMUM_LARGE_VALUE_LENGTH ? 'footnote' : 'heading'}
        weight="bold"
        isTabular
        className={alignClass}
      >
        {value}
      </Text>
      <Text variant="caption" color="muted" className={alignClass}>
        {caption}
      </Text>
    </View>
  );
}

export function ComparedValues({ start, end }: { start: ComparedValue; end: ComparedValue }) {
  return (
    <View className="flex-row gap-1">
      <ValueColumn {...start} alignClass="text-left" />
      <Icon name="arrow-forward" size={18} color="muted" />
      <ValueColumn {...end} alignClass="text-right" />
    </View>
  );
}
