import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../../../components/CardSegment';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useLocalizer } from '../../../../context/LocalizerContext';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';
import { getYear } from '../../../../utils/isoDate';
import { describeExchange, getBreakName } from '../../breakText';

interface BreakRowProps {
  opportunity: Opportunity;
  isFirst: boolean;
  isLast: boolean;
  /** Absent when the break cannot be removed from the plan. */
  onExclude?(opportunity: Opportunity): void;
}

export const BreakRow = memo(function BreakRow({
  opportunity,
  isFirst,
  isLast,
  onExclude,
}: BreakRowProps) {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { t, formatDateRange } = localizer;
  const name = getBreakName(localizer, opportunity);
  const dates = formatDateRange(opportunity, {
    currentYear: getYear(opportunity.leaveRange.start),
  });
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View className={`flex-row items-center ${onExclude ? '-mr-2' : ''}`}>
        <Touchable
          aria-label={[name, dates, describeExchange(localizer, opportunity)].join(', ')}
          onPress={() => navigation.navigate('OpportunityDetail', { opportunity })}
          className="flex-1 flex-row items-center gap-3 py-3"
        >
          <View className="min-h-11 min-w-11 items-center justify-center rounded-xl bg-blue-tint px-1 py-1">
            <Text variant="heading" weight="bold" color="blue-strong">
              {opportunity.daysOff}
            </Text>
            <Text variant="caption" color="blue-strong" className="-mt-1">
              {t('yearPlan.dayUnit', { count: opportunity.daysOff })}
            </Text>
          </View>
          <View className="flex-1">
            <Text weight="semibold">{dates}</Text>
            <Text variant="footnote" color="muted">
              {t('yearPlan.breakSummary', { name, count: opportunity.leaveDays })}
            </Text>
          </View>
        </Touchable>
        {onExclude && (
          <IconButton
            icon="close-circle-outline"
            variant="plain"
            label={t('yearPlan.exclude', { dates })}
            onPress={() => onExclude(opportunity)}
          />
        )}
      </View>
    </CardSegment>
  );
});
