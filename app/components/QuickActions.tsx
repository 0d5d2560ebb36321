import type { Accent } from '../context/themeTokens';
import { useUnscaledWidth } from '../hooks/useUnscaledWidth';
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

/** The screen width that one action with a one-word label needs, at a font scale of 1. */
const ACTION_WIDTH = 74;

/** One row of actions, or two columns when large text leaves the labels no room. */
export function QuickActions({ actions }: { actions: readonly QuickAction[] }) {
  const fitsOneRow = actions.length * ACTION_WIDTH <= useUnscaledWidth();
  return (
    <Card padding="none" className="flex-row flex-wrap px-1">
      {actions.map(({ label, icon, accent, onPress }) => (
        <Touchable
          key={icon}
          hasHaptic
          onPress={onPress}
          className={`items-center gap-1.5 px-0.5 py-3.5 ${fitsOneRow ? 'flex-1' : 'w-1/2'}`}
        >
          <IconCircle icon={icon} accent={accent} />
          <Text variant="caption" weight="semibold" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
