import { SCHOOL_BREAKS, type SchoolBreak } from '../../data/schoolBreaks';
import type { IsoDate } from '../../utils/isoDate';
import { hasHolidayTable, type Holiday } from '../calendar/holidays';
import type { WorkCalendar } from '../calendar/workCalendar';
import { type Candidates, createCandidates, createOpportunity, type Run } from './candidates';
import { type DayInterval, getPlanningPeriod, toDayInterval, toHalfDays } from './leaveSlots';
import type { Opportunity } from './opportunity';
import { findOrdinaryOptions, findOverlappingOptions } from './runOptions';

/** One card of the ranked list. */
export interface OpportunityGroup {
  id: string;
  kind: 'holiday' | 'schoolBreak' | 'ordinary';
  /** The holidays that every option contains. They name a `holiday` card. */
  holidays: Holiday[];
  /** Set for a `schoolBreak` card. */
  schoolBreak: SchoolBreak | null;
  bestOpportunity: Opportunity;
  /** By cost, then date. Runs with equal `leaveDays` are alternatives of one option. */
  opportunities: Opportunity[];
}

export interface OpportunityQuery {
  year: number;
  today: IsoDate;
  budgetDays: number;
  bridgesEves?: boolean;
  prefersSchoolBreaks?: boolean;
}

type GroupDraft = Omit<OpportunityGroup, 'holidays' | 'bestOpportunity'>;
type CompareOpportunities = (first: Opportunity, second: Opportunity) => number;

const compareByRatio: CompareOpportunities = (first, second) =>
  second.ratio - first.ratio ||
  second.daysOff - first.daysOff ||
  Number(first.start > second.start) - Number(first.start < second.start);

const compareBySchoolBreak: CompareOpportunities = (first, second) =>
  Number(second.schoolBreak !== null) - Number(first.schoolBreak !== null) ||
  compareByRatio(first, second);

function listBreaksWithoutHoliday({ holidays }: Candidates, period: DayInterval): SchoolBreak[] {
  return SCHOOL_BREAKS.filter((schoolBreak) => {
    const { startIndex, endIndex } = toDayInterval(schoolBreak);
    const isOverlapping = (other: DayInterval) =>
      other.startIndex <= endIndex && other.endIndex >= startIndex;
    return isOverlapping(period) && !holidays.some(isOverlapping);
  });
}

/** Drops the drafts that have no run and sorts the rest by their best run. */
function rankGroups(drafts: GroupDraft[], compare: CompareOpportunities): OpportunityGroup[] {
  return drafts
    .filter(({ opportunities }) => opportunities.length > 0)
    .map((draft) => {
      const bestOpportunity = draft.opportunities.reduce((best, other) =>
        compare(other, best) < 0 ? other : best,
      );
      const holidays = bestOpportunity.holidays.filter((holiday) =>
        draft.opportunities.every((other) => other.holidays.includes(holiday)),
      );
      return { ...draft, bestOpportunity, holidays };
    })
    .sort((first, second) => compare(first.bestOpportunity, second.bestOpportunity));
}

/** Keeps each run in the first of `drafts` that has it. */
function removeRepeatedRuns(drafts: GroupDraft[]): GroupDraft[] {
  const seenIds = new Set<string>();
  return drafts.map((draft) => {
    const opportunities = draft.opportunities.filter(({ id }) => !seenIds.has(id));
    opportunities.forEach(({ id }) => seenIds.add(id));
    return { ...draft, opportunities };
  });
}

/** Returns one card per holiday on a scheduled working day, best first, then the ordinary card. */
export function findOpportunities(
  calendar: WorkCalendar,
  { year, today, budgetDays, bridgesEves, prefersSchoolBreaks = false }: OpportunityQuery,
): OpportunityGroup[] {
  if (!hasHolidayTable(year)) return [];
  const period = getPlanningPeriod(year, today);
  const candidates = createCandidates(calendar, period, { bridgesEves });
  const budgetHalfDays = toHalfDays(budgetDays);
  const compare = prefersSchoolBreaks ? compareBySchoolBreak : compareByRatio;
  const toOpportunities = (runs: Run[]) => runs.map((run) => createOpportunity(candidates, run));
  const findOverlapping = (interval: DayInterval) =>
    toOpportunities(findOverlappingOptions(candidates, budgetHalfDays, interval).flat());

  const holidayDrafts = candidates.holidays.map((span): GroupDraft => ({
    id: `${span.holiday.id}/${span.holiday.start}`,
    kind: 'holiday',
    schoolBreak: null,
    opportunities: findOverlapping(span),
  }));
  const schoolBreaks = prefersSchoolBreaks ? listBreaksWithoutHoliday(candidates, period) : [];
  const schoolBreakDrafts = schoolBreaks.map((schoolBreak): GroupDraft => ({
    id: `schoolBreak/${schoolBreak.start}`,
    kind: 'schoolBreak',
    schoolBreak,
    opportunities: findOverlapping(toDayInterval(schoolBreak)),
  }));
  const ordinaryDraft: GroupDraft = {
    id: 'ordinary',
    kind: 'ordinary',
    schoolBreak: null,
    opportunities: toOpportunities(
      findOrdinaryOptions(candidates, budgetHalfDays).flatMap((runs) => runs.slice(0, 1)),
    ),
  };

  // A run that two cards share stays on the holiday's card, and among holidays on the better one.
  const drafts = removeRepeatedRuns([
    ...rankGroups(holidayDrafts, compare),
    ...schoolBreakDrafts,
    ordinaryDraft,
  ]);
  // An ordinary run reaches a school break only by being long, so that card ignores the preference.
  return [
    ...rankGroups(drafts.slice(0, -1), compare),
    ...rankGroups(drafts.slice(-1), compareByRatio),
  ];
}
