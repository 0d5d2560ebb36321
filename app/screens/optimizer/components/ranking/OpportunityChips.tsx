import { ScrollView, View } from 'react-native';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';

interface OpportunityChipsProps {
  label: string;
  opportunities: readonly Opportunity[];
  selectedId: string;
  getText(opportunity: Opportunity): string;
  getAccessibilityLabel?(opportunity: Opportunity): string;
  onSelect(opportunity: Opportunity): void;
}

/** Selects one of `opportunities`. It is quieter than a `ChipGroup`, whose fill means leave here. */
export function OpportunityChips({
  label,
  opportunities,
  selectedId,
  getText,
  getAccessibilityLabel,
  onSelect,
}: OpportunityChipsProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-1.5 px-4">
        {opportunities.map((opportunity) => {
          const isSelected = opportunity.id === selectedId;
          return (
            <Touchable
              key={opportunity.id}
              role="radio"
              aria-label={getAccessibilityLabel?.(opportunity)}
              aria-checked={isSelected}
              hasHaptic
              onPress={() => onSelect(opportunity)}
              className="min-h-11 justify-center py-1"
            >
              <View
                className={`rounded-full border px-2.5 py-1.5 ${isSelected ? 'border-primary bg-blue-tint' : 'border-transparent bg-gray-tint'}`}
              >
                <Text
                  variant="footnote"
                  weight="semibold"
                  color={isSelected ? 'blue-strong' : 'gray-strong'}
                >
                  {getText(opportunity)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
