import { type IsoDate, toDayIndex } from '../../utils/isoDate';
import type { Holiday } from '../calendar/holidays';
import type { WorkCalendar } from '../calendar/workCalendar';
import { createCandidates, createOpportunity } from './candidates';
import { toHalfDays } from './leaveSlots';
import type { Opportunity } from './opportunity';
import { findOverlappingOptions } from './runOptions';

const MAXIMUM_BRIDGE_DAYS = 2;

/** More than the longest rotating cycle, so the period holds a working day on each side. */
const SEARCH_MARGIN_DAYS = 60;

/** Returns the longest option of `holiday` that costs at most two leave days, if there is one. */
export function findHolidayBridge(
  calendar: WorkCalendar,
  holiday: Holiday,
  { today, bridgesEves }: { today: IsoDate; bridgesEves?: boolean },
): Opportunity | null {
  const period = {
    startIndex: Math.max(toDayIndex(holiday.start) - SEARCH_MARGIN_DAYS, toDayIndex(today) + 1),
    endIndex: toDayIndex(holiday.end) + SEARCH_MARGIN_DAYS,
  };
  const candidates = createCandidates(calendar, period, { bridgesEves });
  const span = candidates.holidays.find((candidate) => candidate.holiday === holiday);
  const longestRun =
    span && findOverlappingOptions(candidates, toHalfDays(MAXIMUM_BRIDGE_DAYS), span).pop()?.[0];
  return longestRun ? createOpportunity(candidates, longestRun) : null;
}
