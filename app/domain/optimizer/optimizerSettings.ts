import type { DateRange } from '../../utils/isoDate';

export const PLAN_STRATEGIES = ['holidayBridges', 'mostDaysOff', 'longBreaks'] as const;
export type PlanStrategy = (typeof PLAN_STRATEGIES)[number];

export const MINIMUM_BUDGET_DAYS = 0.5;
export const MAXIMUM_BUDGET_DAYS = 60;
export const BUDGET_STEP_DAYS = 0.5;
const BUDGET_DAYS_WITHOUT_BALANCE = 14;

export interface OptimizerSettings {
  /** `null` until the user edits it; the budget then follows the leave balance. */
  budgetDays: number | null;
  /** `null` selects the current year. */
  year: number | null;
  bridgesEves: boolean;
  prefersSchoolBreaks: boolean;
  strategy: PlanStrategy;
  requiresTenDayLeave: boolean;
  /** The leave ranges of the breaks that the user removed from the year plan. */
  excludedRanges: DateRange[];
}

export const DEFAULT_OPTIMIZER_SETTINGS: OptimizerSettings = {
  budgetDays: null,
  year: null,
  bridgesEves: true,
  prefersSchoolBreaks: false,
  strategy: 'holidayBridges',
  requiresTenDayLeave: false,
  excludedRanges: [],
};

/** `remainingDays` is `null` when the user has no leave balance. */
export function getDefaultBudgetDays(remainingDays: number | null): number {
  if (remainingDays === null) return BUDGET_DAYS_WITHOUT_BALANCE;
  const steppedDays = Math.floor(remainingDays / BUDGET_STEP_DAYS) * BUDGET_STEP_DAYS;
  return Math.min(Math.max(steppedDays, MINIMUM_BUDGET_DAYS), MAXIMUM_BUDGET_DAYS);
}
