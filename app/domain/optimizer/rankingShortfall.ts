import type { WorkCalendar } from '../calendar/workCalendar';
import { findOpportunities, type OpportunityGroup, type OpportunityQuery } from './opportunities';
import { MAXIMUM_BUDGET_DAYS } from './optimizerSettings';

/** Why a ranked list has no holiday card. `minimumBudgetDays` is `null` when no budget gives one. */
export interface RankingShortfall {
  missing: 'holiday' | 'anyBreak';
  minimumBudgetDays: number | null;
}

const isHolidayGroup = ({ kind }: OpportunityGroup) => kind === 'holiday';

/** `groups` is the ranked list for `query`. Returns `null` when it has a holiday card. */
export function findRankingShortfall(
  calendar: WorkCalendar,
  query: OpportunityQuery,
  groups: readonly OpportunityGroup[],
): RankingShortfall | null {
  if (groups.some(isHolidayGroup)) return null;
  const missing = groups.length > 0 ? 'holiday' : 'anyBreak';
  const costs = findOpportunities(calendar, { ...query, budgetDays: MAXIMUM_BUDGET_DAYS })
    .filter((group) => missing === 'anyBreak' || isHolidayGroup(group))
    .flatMap(({ opportunities }) => opportunities.map(({ leaveDays }) => leaveDays));
  return { missing, minimumBudgetDays: costs.length > 0 ? Math.min(...costs) : null };
}
