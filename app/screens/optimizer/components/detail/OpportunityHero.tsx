import { View } from 'react-native';
import { HeroCard } from '../../../../components/HeroCard';
import { Icon } from '../../../../components/Icon';
import { Pill } from '../../../../components/Pill';
import { Text } from '../../../../components/Text';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { useToday } from '../../../../context/TodayContext';
import type { Opportunity } from '../../../../domain/optimizer/opportunity';
import { getYear } from '../../../../utils/isoDate';
import { describeExchange } from '../../breakText';

function HeroFigure({ value, unit }: { value: string; unit: string }) {
  return (
    <View className="items-center">
      <Text variant="display" color="on-brand">
        {value}
      </Text>
      <Text variant="footnote" color="on-brand-muted">
        {unit}
      </Text>
    </View>
  );
}

export function OpportunityHero({ opportunity }: { opportunity: Opportunity }) {
  const localizer = useLocalizer();
  const currentYear = getYear(useToday());
  const { t, formatNumber, formatDateRange } = localizer;
  const { leaveDays, daysOff } = opportunity;
  return (
    <HeroCard className="flex-row flex-wrap items-center justify-between gap-3">
      <View
        accessible
        role="img"
        aria-label={describeExchange(localizer, opportunity)}
        className="flex-row gap-3"
      >
        <HeroFigure
          value={formatNumber(leaveDays)}
          unit={t('optimizer.leaveUnit', { count: leaveDays })}
        />
        <View className="h-14 justify-center">
          <Icon name="arrow-forward" size={24} color="on-brand" />
        </View>
        <HeroFigure value={String(daysOff)} unit={t('optimizer.daysOffUnit', { count: daysOff })} />
      </View>
      <Pill
        accent="onBrand"
        className="shrink"
        label={formatDateRange(opportunity, { currentYear })}
      />
    </HeroCard>
  );
}
