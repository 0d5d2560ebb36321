import { useDeferredValue, useMemo } from 'react';
import { useToday } from '../../../context/TodayContext';
import type { WorkCalendar } from '../../../domain/calendar/workCalendar';
import type { OpportunityQuery } from '../../../domain/optimizer/opportunities';
import {
  getDefaultBudgetDays,
  type OptimizerSettings,
} from '../../../domain/optimizer/optimizerSettings';
import { resolvePlanningYear } from '../../../domain/optimizer/planningYears';
import type { YearPlanQuery } from '../../../domain/optimizer/yearPlan';
import { useWorkCalendar } from '../../../hooks/useWorkCalendar';

export interface OptimizerQuery extends OpportunityQuery, YearPlanQuery {
  calendar: WorkCalendar;
}

/** Returns the query for `settings`, and a copy that follows it after the controls have painted. */
export function useOptimizerQuery(
  settings: OptimizerSettings,
  remainingDays: number | null,
): [query: OptimizerQuery, deferredQuery: OptimizerQuery] {
  const today = useToday();
  const calendar = useWorkCalendar();
  const year = resolvePlanningYear(settings.year, today);
  const budgetDays = settings.budgetDays ?? getDefaultBudgetDays(remainingDays);
  const query = useMemo(
    () => ({ ...settings, calendar, today, year, budgetDays }),
    [settings, calendar, today, year, budgetDays],
  );
  return [query, useDeferredValue(query)];
}
