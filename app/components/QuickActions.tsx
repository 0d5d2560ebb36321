import type { Accent } from '../context/themeTokens';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface QuickAction {
  label: string;
  icon: IconName;
  accent: Accent;
  onPress(): unknown;
}

export function QuickActions({ actions }: { actions: readonly QuickAction[] }) {
  return (
    <Card padding="none" className="flex-row px-1">
      {actions.map(({ label, icon, accent, onPress }) => (
        <Touchable
          key={icon}
          hasHaptic
          onPress={onPress}
          className="flex-1 items-center gap-1.5 px-0.5 py-3.5"
        >
          <IconCircle icon={icon} accent={accent} />
          <Text
            variant="caption"
            weight="semibold"
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
