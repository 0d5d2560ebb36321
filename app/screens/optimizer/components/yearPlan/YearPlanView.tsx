import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Footnote } from '../../../../components/Footnote';
import { ListScreen } from '../../../../components/Screen';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { optimizeYearPlan, type YearPlan } from '../../../../domain/optimizer/yearPlan';
import type { OptimizerQuery } from '../../hooks/useOptimizerQuery';
import type { UpdateSettings } from '../../hooks/useOptimizerSettings';
import { usePlanExclusions } from '../../hooks/usePlanExclusions';
import { useTenDayLeave } from '../../hooks/useTenDayLeave';
import { BreakRow } from './BreakRow';
import { ExcludedRanges } from './ExcludedRanges';
import { NoPlanState } from './NoPlanState';
import { PlanSummary } from './PlanSummary';

interface YearPlanViewProps {
  query: OptimizerQuery;
  /** The inputs above the plan. */
  controls: ReactNode;
  /** Shown in place of the plan for `query`. */
  addedPlan: YearPlan | null;
  updateSettings: UpdateSettings;
  onAdd(plan: YearPlan): void;
}

export function YearPlanView({
  query: requestedQuery,
  controls,
  addedPlan,
  updateSettings,
  onAdd,
}: YearPlanViewProps) {
  const { t } = useLocalizer();
  const hasTenDayLeave = useTenDayLeave(requestedQuery.year) !== undefined;
  const query = useMemo(
    () => (hasTenDayLeave ? { ...requestedQuery, requiresTenDayLeave: false } : requestedQuery),
    [hasTenDayLeave, requestedQuery],
  );
  const plan = useMemo(
    () => addedPlan ?? optimizeYearPlan(query.calendar, query),
    [addedPlan, query],
  );
  const { excludedRanges, excludeBreak, restoreRange } = usePlanExclusions(query, updateSettings);
  const opportunities = plan?.opportunities ?? [];

  return (
    <ListScreen
      // A new list starts at the top, where the confirmation of an added plan is.
      key={addedPlan ? 'added' : 'proposed'}
      header={null}
      data={opportunities}
      renderItem={({ item, index }) => (
        <BreakRow
          opportunity={item}
          isFirst={index === 0}
          isLast={index === opportunities.length - 1}
          onExclude={addedPlan ? undefined : excludeBreak}
        />
      )}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          {controls}
          {plan ? (
            <PlanSummary plan={plan} query={query} updateSettings={updateSettings} onAdd={onAdd} />
          ) : (
            <NoPlanState query={query} updateSettings={updateSettings} />
          )}
        </View>
      }
      ListFooterComponent={
        addedPlan ? null : (
          <View className="gap-3">
            <Footnote>{t(`yearPlan.strategyHints.${query.strategy}`)}</Footnote>
            <ExcludedRanges ranges={excludedRanges} onRestore={restoreRange} />
          </View>
        )
      }
    />
  );
}
