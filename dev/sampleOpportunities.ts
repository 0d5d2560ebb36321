import { createWorkCalendar } from '../app/domain/calendar/workCalendar';
import { createWeeklySchedule } from '../app/domain/calendar/workSchedule';
import { findOpportunities } from '../app/domain/optimizer/opportunities';
import type { Opportunity } from '../app/domain/optimizer/opportunity';
import type { PlanStrategy } from '../app/domain/optimizer/optimizerSettings';
import { optimizeYearPlan } from '../app/domain/optimizer/yearPlan';
import type { IsoDate } from '../app/utils/isoDate';

// The optimizer's results for a Monday to Friday schedule on 10 January 2027.

const CALENDAR = createWorkCalendar({ schedule: createWeeklySchedule('off') });
const PERIOD = { year: 2027, today: '2027-01-10' };

/** Returns the option of the ranked list whose days off run from `start` to `end`. */
export function findSampleOpportunity(start: IsoDate, end: IsoDate): Opportunity {
  const opportunity = findOpportunities(CALENDAR, { ...PERIOD, budgetDays: 60 })
    .flatMap(({ opportunities }) => opportunities)
    .find((candidate) => candidate.start === start && candidate.end === end);
  if (!opportunity) throw new Error(`No ranked opportunity has start ${start} and end ${end}.`);
  return opportunity;
}

export function listSamplePlanBreaks(budgetDays: number, strategy: PlanStrategy): Opportunity[] {
  const query = { ...PERIOD, budgetDays, strategy, requiresTenDayLeave: false };
  return optimizeYearPlan(CALENDAR, query)?.opportunities ?? [];
}
