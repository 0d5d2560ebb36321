import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import type { Accent } from '../../../context/themeTokens';

interface StatHeadingProps {
  icon: IconName;
  accent: Accent;
  title: string;
}

interface StatCardProps extends StatHeadingProps {
  value: string;
  unit?: string;
  /** 0 to 1. */
  progress: number;
  caption: string;
  onPress(): unknown;
}

function StatHeading({ icon, accent, title }: StatHeadingProps) {
  return (
    <View className="flex-row items-center gap-2">
      <IconCircle icon={icon} accent={accent} size={36} />
      <Text variant="footnote" color="muted" className="flex-1">
        {title}
      </Text>
    </View>
  );
}

/** One of two cards that share a row of Home. */
export function StatCard({ value, unit, progress, caption, onPress, ...heading }: StatCardProps) {
  return (
    <Card className="flex-1 gap-2" onPress={onPress}>
      <StatHeading {...heading} />
      <Figure value={value} unit={unit} size="figure" />
      <ProgressBar progress={progress} color={heading.accent} />
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Card>
  );
}

/** A `StatCard` whose input is missing, with the button that leads to it. */
export function EmptyStatCard({
  actionLabel,
  onPress,
  ...heading
}: StatHeadingProps & { actionLabel: string; onPress(): unknown }) {
  return (
    <Card className="flex-1 gap-3">
      <StatHeading {...heading} />
      <Button
        label={actionLabel}
        variant="secondary"
        size="small"
        className="grow"
        onPress={onPress}
      />
    </Card>
  );
}
