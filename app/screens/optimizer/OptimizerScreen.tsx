import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { hasHolidayTable } from '../../domain/calendar/holidays';
import { MINIMUM_BUDGET_DAYS } from '../../domain/optimizer/optimizerSettings';
import type { YearPlan } from '../../domain/optimizer/yearPlan';
import { useRemainingLeaveDays } from '../../hooks/useLeaveBalance';
import { BudgetCard } from './components/BudgetCard';
import { MissingYearScreen } from './components/MissingYearScreen';
import { OptimizerHeader, type OptimizerView } from './components/OptimizerHeader';
import { RankingView } from './components/ranking/RankingView';
import { PlanAddedCard } from './components/yearPlan/PlanAddedCard';
import { PlanControls } from './components/yearPlan/PlanControls';
import { YearPlanView } from './components/yearPlan/YearPlanView';
import { useAddedPlan } from './hooks/useAddedPlan';
import { useOptimizerQuery } from './hooks/useOptimizerQuery';
import { useOptimizerSettings } from './hooks/useOptimizerSettings';

export function OptimizerScreen() {
  const remainingDays = useRemainingLeaveDays();
  const [settings, updateSettings] = useOptimizerSettings();
  const [{ year, budgetDays }, deferredQuery] = useOptimizerQuery(settings, remainingDays);
  const { addedPlan, setAddedPlan, dismissAddedPlan } = useAddedPlan(deferredQuery);
  const [view, setView] = useState<OptimizerView>('ranking');
  const deferredView = useDeferredValue(view);

  if (!hasHolidayTable(year)) return <MissingYearScreen year={year} />;

  /** A budget that follows the balance has already dropped by the added plan; a typed one has not. */
  function planAgain({ leaveDays }: YearPlan) {
    dismissAddedPlan();
    if (settings.budgetDays === null) return;
    const leftoverDays = settings.budgetDays - leaveDays;
    updateSettings({ budgetDays: leftoverDays >= MINIMUM_BUDGET_DAYS ? leftoverDays : null });
  }

  const budgetCard = (
    <BudgetCard
      budgetDays={budgetDays}
      remainingDays={remainingDays}
      onChange={(days) => updateSettings({ budgetDays: days })}
    />
  );
  const planControls = addedPlan ? (
    <PlanAddedCard
      breakCount={addedPlan.opportunities.length}
      onPlanAgain={() => planAgain(addedPlan)}
    />
  ) : (
    <>
      {budgetCard}
      <PlanControls year={year} settings={settings} updateSettings={updateSettings} />
    </>
  );

  return (
    <View className="flex-1 bg-background">
      <OptimizerHeader
        year={year}
        view={view}
        settings={settings}
        updateSettings={updateSettings}
        onViewChange={setView}
      />
      {deferredView === 'ranking' ? (
        <RankingView query={deferredQuery} controls={budgetCard} updateSettings={updateSettings} />
      ) : (
        <YearPlanView
          query={deferredQuery}
          controls={planControls}
          addedPlan={addedPlan}
          updateSettings={updateSettings}
          onAdd={setAddedPlan}
        />
      )}
    </View>
  );
}
