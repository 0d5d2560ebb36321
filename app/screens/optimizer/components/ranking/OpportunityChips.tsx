import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import { Touchable, type TouchableProps } from '../../../../components/Touchable';
import { useLocalizer } from '../../../../context/LocalizerContext';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';

const COLLAPSED_CHIP_COUNT = 3;

function Chip({
  isSelected,
  children,
  ...props
}: PropsWithChildren<TouchableProps & { isSelected?: boolean }>) {
  return (
    <Touchable hasHaptic className="min-h-11 min-w-11 justify-center" {...props}>
      <View
        className={`items-center rounded-full border px-2.5 py-1.5 ${isSelected ? 'border-primary bg-blue-tint' : 'border-transparent bg-gray-tint'}`}
      >
        <Text
          variant="footnote"
          weight="semibold"
          color={isSelected ? 'blue-strong' : 'gray-strong'}
        >
          {children}
        </Text>
      </View>
    </Touchable>
  );
}

interface OpportunityChipsProps {
  label: string;
  opportunities: readonly Opportunity[];
  selectedId: string;
  getText(opportunity: Opportunity): string;
  getAccessibilityLabel?(opportunity: Opportunity): string;
  onSelect(opportunity: Opportunity): void;
}

/** Selects one of `opportunities`. A long list starts collapsed, with the selected chip visible. */
export function OpportunityChips({
  label,
  opportunities,
  selectedId,
  getText,
  getAccessibilityLabel,
  onSelect,
}: OpportunityChipsProps) {
  const { t } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOpportunities = opportunities.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || id === selectedId,
  );
  const hiddenCount = opportunities.length - visibleOpportunities.length;
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-x-1.5">
      {visibleOpportunities.map((opportunity) => (
        <Chip
          key={opportunity.id}
          role="radio"
          aria-label={getAccessibilityLabel?.(opportunity)}
          aria-checked={opportunity.id === selectedId}
          isSelected={opportunity.id === selectedId}
          onPress={() => onSelect(opportunity)}
        >
          {getText(opportunity)}
        </Chip>
      ))}
      {hiddenCount > 0 && (
        <Chip
          aria-label={t('optimizer.ranking.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        >
          +{hiddenCount}
        </Chip>
      )}
    </View>
  );
}
