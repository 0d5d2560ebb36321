import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { Notice } from '../../../../components/Notice';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { hasHolidayTable } from '../../../../domain/calendar/holidays';
import type { RankingShortfall } from '../../../../domain/optimizer/rankingShortfall';
import type { UpdateSettings } from '../../hooks/useOptimizerSettings';

interface ShortfallMessageProps {
  shortfall: RankingShortfall;
  year: number;
  updateSettings: UpdateSettings;
}

/** A notice above the remaining cards, or the empty state when there is no card. */
export function ShortfallMessage({
  shortfall: { missing, minimumBudgetDays },
  year,
  updateSettings,
}: ShortfallMessageProps) {
  const { t } = useLocalizer();
  const isListEmpty = missing === 'anyBreak';

  function describeSmallBudget(count: number) {
    return {
      title: t('optimizer.ranking.budgetTooSmallTitle'),
      message: t(`optimizer.ranking.${isListEmpty ? 'any' : 'holiday'}BudgetMessage`, { count }),
      action: {
        label: t('optimizer.ranking.raiseBudget', { count }),
        onPress: () => updateSettings({ budgetDays: count }),
      },
    };
  }

  function describeYearEnd() {
    const reason = isListEmpty ? 'noDay' : 'noHoliday';
    const nextYear = year + 1;
    return {
      title: t(`optimizer.ranking.${reason}Title`, { year }),
      message: t(`optimizer.ranking.${reason}Message`),
      action: hasHolidayTable(nextYear)
        ? {
            label: t('optimizer.planYear', { year: nextYear }),
            onPress: () => updateSettings({ year: nextYear }),
          }
        : undefined,
    };
  }

  const { action, ...text } =
    minimumBudgetDays === null ? describeYearEnd() : describeSmallBudget(minimumBudgetDays);
  if (!isListEmpty) return <Notice tone="info" {...text} action={action} />;
  return (
    <EmptyState icon="hourglass-outline" accent="amber" {...text}>
      {action && <Button {...action} />}
    </EmptyState>
  );
}
