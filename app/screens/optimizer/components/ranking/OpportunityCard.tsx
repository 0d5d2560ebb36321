import { memo, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Divider } from '../../../../components/DividedList';
import { SectionTitle } from '../../../../components/SectionTitle';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { useToday } from '../../../../context/TodayContext';
import type { WorkCalendar } from '../../../../domain/calendar/workCalendar';
import type { OpportunityGroup } from '../../../../domain/optimizer/opportunities';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';
import { getYear } from '../../../../utils/isoDate';
import { describeExchange, formatExchange, getBreakName } from '../../breakText';
import { OpportunityChips } from './OpportunityChips';
import { OpportunitySummary } from './OpportunitySummary';

interface OpportunityCardProps {
  group: OpportunityGroup;
  calendar: WorkCalendar;
}

/** Returns one opportunity for each cost: `selected` at its own cost, otherwise the earliest. */
function listOptions(opportunities: readonly Opportunity[], selected: Opportunity): Opportunity[] {
  return opportunities
    .filter(({ leaveDays }, index) => leaveDays !== opportunities[index - 1]?.leaveDays)
    .map((option) => (option.leaveDays === selected.leaveDays ? selected : option));
}

function OpportunityCardContent({ group, calendar }: OpportunityCardProps) {
  const localizer = useLocalizer();
  const currentYear = getYear(useToday());
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { t, formatDateRange } = localizer;
  const selected = group.opportunities.find(({ id }) => id === selectedId) ?? group.bestOpportunity;
  const options = listOptions(group.opportunities, selected);
  const alternatives = group.opportunities.filter(
    ({ leaveDays }) => leaveDays === selected.leaveDays,
  );
  const name = getBreakName(localizer, { ...group, daysOff: selected.daysOff });
  const formatDates = (opportunity: Opportunity) => formatDateRange(opportunity, { currentYear });
  const selection = {
    selectedId: selected.id,
    onSelect: ({ id }: Opportunity) => setSelectedId(id),
  };

  return (
    <View className="gap-2 pb-3">
      {group.kind === 'ordinary' && (
        <SectionTitle>{t('optimizer.ranking.ordinaryHeading')}</SectionTitle>
      )}
      <Card padding="none" className="pb-1.5">
        <OpportunitySummary
          name={name}
          dates={formatDates(selected)}
          opportunity={selected}
          calendar={calendar}
        />
        <OpportunityChips
          label={t('optimizer.ranking.options', { name })}
          opportunities={options}
          getText={(option) => formatExchange(localizer, option)}
          getAccessibilityLabel={(option) => describeExchange(localizer, option)}
          {...selection}
        />
        {alternatives.length > 1 && (
          <>
            <View className="px-4 py-1">
              <Divider />
            </View>
            <OpportunityChips
              label={t('optimizer.ranking.alternatives', { name })}
              opportunities={alternatives}
              getText={formatDates}
              {...selection}
            />
          </>
        )}
      </Card>
    </View>
  );
}

function getGroupKey({ bestOpportunity, opportunities }: OpportunityGroup): string {
  return [bestOpportunity, ...opportunities].map(({ id }) => id).join();
}

/** Each budget step yields new groups, most of them with the same opportunities. */
export const OpportunityCard = memo(
  OpportunityCardContent,
  (previous, next) =>
    previous.calendar === next.calendar &&
    (previous.group === next.group || getGroupKey(previous.group) === getGroupKey(next.group)),
);
