import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { hasHolidayTable } from '../../../../domain/calendar/holidays';
import type { OptimizerSettings } from '../../../../domain/optimizer/optimizerSettings';
import type { OptimizerQuery } from '../../hooks/useOptimizerQuery';
import type { UpdateSettings } from '../../hooks/useOptimizerSettings';

interface NoPlanStateProps {
  query: OptimizerQuery;
  updateSettings: UpdateSettings;
}

/** Offers to relax the strictest rule in force, and the next year when none is left. */
export function NoPlanState({
  query: { year, strategy, requiresTenDayLeave },
  updateSettings,
}: NoPlanStateProps) {
  const { t } = useLocalizer();

  function findRemedy(): { label: string; change: Partial<OptimizerSettings> } | null {
    if (requiresTenDayLeave)
      return {
        label: t('yearPlan.noPlan.dropTenDayLeave'),
        change: { requiresTenDayLeave: false },
      };
    if (strategy !== 'mostDaysOff')
      return { label: t('yearPlan.tryMostDaysOff'), change: { strategy: 'mostDaysOff' } };
    if (!hasHolidayTable(year + 1)) return null;
    return { label: t('optimizer.planYear', { year: year + 1 }), change: { year: year + 1 } };
  }

  const remedy = findRemedy();
  return (
    <EmptyState
      icon="extension-puzzle-outline"
      accent="amber"
      title={t('yearPlan.noPlan.title')}
      message={t(`yearPlan.noPlan.${requiresTenDayLeave ? 'tenDayMessage' : 'message'}`)}
    >
      {remedy && <Button label={remedy.label} onPress={() => updateSettings(remedy.change)} />}
    </EmptyState>
  );
}
