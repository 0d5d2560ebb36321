import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { CalendarNotice } from '../../../../components/CalendarNotice';
import { SectionTitle } from '../../../../components/SectionTitle';
import { useLocalizer } from '../../../../context/LocalizerContext';
import type { YearPlan } from '../../../../domain/optimizer/yearPlan';
import { useCalendarSaving } from '../../../../hooks/useCalendarSaving';
import { useOpportunityRecords } from '../../../../hooks/useOpportunityRecords';
import type { OptimizerQuery } from '../../hooks/useOptimizerQuery';
import type { UpdateSettings } from '../../hooks/useOptimizerSettings';
import { PlanHero } from './PlanHero';
import { PlanNotes } from './PlanNotes';
import { YearOverview } from './YearOverview';

interface PlanSummaryProps {
  plan: YearPlan;
  query: OptimizerQuery;
  updateSettings: UpdateSettings;
  /** Called before the records of `plan` are stored. */
  onAdd(plan: YearPlan): void;
}

/** The total, the overview and the actions of a plan, down to the heading of its breaks. */
export const PlanSummary = memo(function PlanSummary({
  plan,
  query,
  updateSettings,
  onAdd,
}: PlanSummaryProps) {
  const { t } = useLocalizer();
  const { isAdded, addToMyLeave } = useOpportunityRecords(plan.opportunities);
  const calendarSaving = useCalendarSaving(plan.opportunities);

  function handleAdd() {
    onAdd(plan);
    return addToMyLeave();
  }

  return (
    <>
      <PlanHero plan={plan} year={query.year} />
      {!isAdded && <PlanNotes plan={plan} query={query} updateSettings={updateSettings} />}
      <YearOverview
        calendar={query.calendar}
        year={query.year}
        opportunities={plan.opportunities}
      />
      <View className="gap-2">
        {!isAdded && <Button label={t('yearPlan.addAll')} icon="add" onPress={handleAdd} />}
        <Button
          variant={calendarSaving.isSaved ? 'success' : 'secondary'}
          {...calendarSaving.action}
        />
      </View>
      <CalendarNotice saving={calendarSaving} />
      <SectionTitle>{t('yearPlan.breaks')}</SectionTitle>
    </>
  );
});
