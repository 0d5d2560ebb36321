import { View } from 'react-native';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { StatementDayScore } from '../../../domain/payments/cardDayPlanner';

function DayFigure({ day, label }: { day: number; label: string }) {
  return (
    <View accessible className="shrink">
      <Text variant="display" color="on-brand">
        {day}
      </Text>
      <Text color="on-brand-muted">{label}</Text>
    </View>
  );
}

interface SuggestionCardProps {
  score: StatementDayScore;
  dueDay: number;
  isBest: boolean;
}

export function SuggestionCard({ score, dueDay, isBest }: SuggestionCardProps) {
  const { t } = useLocalizer();
  return (
    <HeroCard>
      <Text color="on-brand-muted">
        {t(`payments.planner.${isBest ? 'suggestion' : 'alternative'}`)}
      </Text>
      <View className="flex-row gap-4">
        <DayFigure day={score.statementDay} label={t('payments.planner.statementDay')} />
        <View className="pt-4">
          <Icon name="arrow-forward" size={26} color="on-brand" />
        </View>
        <DayFigure day={dueDay} label={t('payments.planner.dueDay')} />
      </View>
      <View className="mt-3 flex-row items-center gap-2 rounded-xl bg-on-brand-shade px-3 py-2.5">
        <Icon name="sparkles" size={16} color="on-brand" />
        <Text variant="footnote" weight="semibold" color="on-brand" className="flex-1">
          {t('payments.planner.minimumHeld', { count: score.minimumDaysHeld })}
        </Text>
      </View>
    </HeroCard>
  );
}
