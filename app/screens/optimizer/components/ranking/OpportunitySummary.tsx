import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DayStrip } from '../../../../components/DayStrip';
import { Figure } from '../../../../components/Figure';
import { Icon } from '../../../../components/Icon';
import { Pill } from '../../../../components/Pill';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useLocalizer } from '../../../../context/LocalizerContext';
import type { WorkCalendar } from '../../../../domain/calendar/workCalendar';
import { categorizeDays } from '../../../../domain/optimizer/dayCategory';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';
import { describeExchange } from '../../breakText';

interface OpportunitySummaryProps {
  name: string;
  dates: string;
  opportunity: Opportunity;
  calendar: WorkCalendar;
}

/** The part of a ranked card that opens Opportunity Detail. */
export function OpportunitySummary({
  name,
  dates,
  opportunity,
  calendar,
}: OpportunitySummaryProps) {
  const localizer = useLocalizer();
  const navigation = useNavigation();
  const { t, formatNumber } = localizer;
  const { leaveDays, daysOff, ratio, leaveRange, schoolBreak } = opportunity;
  const ratioText = t('optimizer.ratio', { ratio: formatNumber(ratio, 1) });
  const schoolBreakName = schoolBreak && t(`holidays.schoolBreaks.${schoolBreak.kind}`);
  // A school break's own card already has its name as the title.
  const tagText = schoolBreakName === name ? null : schoolBreakName;
  const labelParts = [name, dates, describeExchange(localizer, opportunity), ratioText, tagText];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('OpportunityDetail', { opportunity })}
      className="gap-2 px-4 pb-1 pt-4"
    >
      <View>
        <View className="flex-row items-start gap-2">
          <Text variant="heading" className="flex-1">
            {name}
          </Text>
          <Pill accent="green" label={ratioText} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="footnote" color="muted">
            {dates}
          </Text>
          {tagText !== null && (
            <Pill accent="violet" className="mt-1" icon="school-outline" label={tagText} />
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Figure
          size="figure"
          value={formatNumber(leaveDays)}
          unit={t('optimizer.leaveUnit', { count: leaveDays })}
        />
        <Icon name="arrow-forward" size={18} color="muted" />
        <Figure
          size="figure"
          color="primary"
          value={String(daysOff)}
          unit={t('optimizer.daysOffUnit', { count: daysOff })}
        />
      </View>
      <DayStrip days={categorizeDays(calendar, opportunity, leaveRange)} />
    </Touchable>
  );
}
