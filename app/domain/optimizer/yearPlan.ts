import type { IsoDate } from '../../utils/isoDate';
import { hasHolidayTable } from '../calendar/holidays';
import type { WorkCalendar } from '../calendar/workCalendar';
import { sumField } from '../sums';
import {
  type Candidates,
  containsHoliday,
  createCandidates,
  createOpportunity,
} from './candidates';
import {
  getPlanningPeriod,
  getRunDaysOff,
  getRunHalfDays,
  type SlotOptions,
  toHalfDays,
} from './leaveSlots';
import type { Opportunity } from './opportunity';
import type { PlanStrategy } from './optimizerSettings';
import { selectPlanRuns } from './planRuns';
import { createPlanTable, type RunCondition, type RequiredRun } from './planTable';

const LONG_BREAK_DAYS = 9;

/** Law 4857 art. 56: when leave is split, one part is at least this long. */
export const UNINTERRUPTED_LEAVE_DAYS = 10;

export interface YearPlan {
  daysOff: number;
  leaveDays: number;
  /** In date order. A working day separates any two. */
  opportunities: Opportunity[];
}

export interface YearPlanQuery extends SlotOptions {
  year: number;
  today: IsoDate;
  budgetDays: number;
  strategy: PlanStrategy;
  requiresTenDayLeave: boolean;
}

export function createYearPlan(opportunities: Opportunity[]): YearPlan {
  return {
    daysOff: sumField(opportunities, 'daysOff'),
    leaveDays: sumField(opportunities, 'leaveDays'),
    opportunities,
  };
}

function getRunCondition(candidates: Candidates, strategy: PlanStrategy): RunCondition {
  switch (strategy) {
    case 'holidayBridges':
      return (first, last) => containsHoliday(candidates, first, last);
    case 'longBreaks':
      return (first, last) => getRunDaysOff(first, last) >= LONG_BREAK_DAYS;
    case 'mostDaysOff':
      return () => true;
  }
}

/** Returns the plan with the most days off within `budgetDays`, or `null` when no break fits. */
export function optimizeYearPlan(calendar: WorkCalendar, query: YearPlanQuery): YearPlan | null {
  if (!hasHolidayTable(query.year)) return null;
  const candidates = createCandidates(calendar, getPlanningPeriod(query.year, query.today), query);
  const budget = toHalfDays(query.budgetDays);
  const acceptsRun = getRunCondition(candidates, query.strategy);

  let requiredRun: RequiredRun | undefined;
  if (query.requiresTenDayLeave) {
    const requiredHalfDays = toHalfDays(UNINTERRUPTED_LEAVE_DAYS);
    if (budget < requiredHalfDays) return null;
    requiredRun = {
      minimumHalfDays: requiredHalfDays,
      source: createPlanTable(candidates.slots, budget - requiredHalfDays, acceptsRun),
      acceptsRun: (first, last) =>
        getRunHalfDays(first, last) >= requiredHalfDays && acceptsRun(first, last),
    };
  }

  const table = createPlanTable(candidates.slots, budget, acceptsRun, requiredRun);
  const opportunities = selectPlanRuns(candidates, table, budget).map((run) =>
    createOpportunity(candidates, run),
  );
  return opportunities.length === 0 ? null : createYearPlan(opportunities);
}
