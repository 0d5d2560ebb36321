import {
  type DateRange,
  getWeekdayIndex,
  type IsoDate,
  SATURDAY_INDEX,
  toDayIndex,
} from '../../utils/isoDate';
import { DEFAULT_EMPLOYER_POLICY, type EmployerPolicy } from './employerPolicy';
import { getHolidayDay, type Holiday } from './holidays';
import { getCycleWorkload, toCycle, type Workload, type WorkSchedule } from './workSchedule';

/**
 * Only a `work` day takes leave. A `workedHoliday` is a full holiday on which the user works; it is
 * off, at no cost, between two leave dates (Law 4857 art. 56).
 */
export type DayKind = 'work' | 'rest' | 'holiday' | 'workedHoliday' | 'companyDayOff';

export interface CalendarDay {
  kind: DayKind;
  /** Leave days deducted when this day lies between the first and last leave date, inclusive. */
  leaveCost: number;
  /** Whether the schedule alone makes this a working day. */
  isScheduled: boolean;
  isEve: boolean;
  /** The holidays on this date, including one whose eve it is. */
  holidays: readonly Holiday[];
  isBlocked: boolean;
  isBooked: boolean;
}

export interface WorkCalendar {
  /** `dayIndex` comes from `toDayIndex`. */
  getDay(dayIndex: number): CalendarDay;
}

export interface WorkCalendarOptions {
  schedule: WorkSchedule;
  employerPolicy?: EmployerPolicy;
  companyDaysOff?: readonly IsoDate[];
  /** Dates on which the optimizer places no leave. */
  blockedDates?: readonly IsoDate[];
  /** Leave that is already recorded. */
  bookedRanges?: readonly DateRange[];
}

const WORKLOAD_DAYS: Record<Workload, number> = { full: 1, half: 0.5, off: 0 };
const EVE_WORKLOAD_DAYS = 0.5;
const NO_HOLIDAYS: readonly Holiday[] = [];

function collectDayIndexes(ranges: readonly DateRange[]): Set<number> {
  const dayIndexes = new Set<number>();
  for (const { start, end } of ranges) {
    const endIndex = toDayIndex(end);
    for (let dayIndex = toDayIndex(start); dayIndex <= endIndex; dayIndex++)
      dayIndexes.add(dayIndex);
  }
  return dayIndexes;
}

export function createWorkCalendar({
  schedule,
  employerPolicy = DEFAULT_EMPLOYER_POLICY,
  companyDaysOff = [],
  blockedDates = [],
  bookedRanges = [],
}: WorkCalendarOptions): WorkCalendar {
  const { anchorDate, cycle } = toCycle(schedule);
  const anchorIndex = toDayIndex(anchorDate);
  const companyDayIndexes = new Set(companyDaysOff.map(toDayIndex));
  const blockedIndexes = new Set(blockedDates.map(toDayIndex));
  const bookedIndexes = collectDayIndexes(bookedRanges);
  const cachedDays = new Map<number, CalendarDay>();

  function getScheduledDays(dayIndex: number): number {
    return WORKLOAD_DAYS[getCycleWorkload(cycle, dayIndex - anchorIndex)];
  }

  function getKind(dayIndex: number, isScheduled: boolean, isFullHoliday: boolean): DayKind {
    const isWorking = isScheduled && !companyDayIndexes.has(dayIndex);
    if (isFullHoliday) {
      return isWorking && employerPolicy.worksOnPublicHolidays ? 'workedHoliday' : 'holiday';
    }
    if (companyDayIndexes.has(dayIndex)) return 'companyDayOff';
    return isWorking ? 'work' : 'rest';
  }

  function getLeaveCost(dayIndex: number, kind: DayKind, isEve: boolean): number {
    if (kind !== 'work' && kind !== 'rest') return 0;
    const isChargedSaturday =
      employerPolicy.countsSaturdayAsLeave && getWeekdayIndex(dayIndex) === SATURDAY_INDEX;
    const cost = isChargedSaturday ? 1 : getScheduledDays(dayIndex);
    return isEve && !employerPolicy.countsEveAsFullDay ? Math.min(cost, EVE_WORKLOAD_DAYS) : cost;
  }

  function createDay(dayIndex: number): CalendarDay {
    const holidayDay = getHolidayDay(dayIndex);
    const isEve = holidayDay?.isEve ?? false;
    const isScheduled = getScheduledDays(dayIndex) > 0;
    const kind = getKind(dayIndex, isScheduled, holidayDay !== undefined && !isEve);
    return {
      kind,
      leaveCost: getLeaveCost(dayIndex, kind, isEve),
      isScheduled,
      isEve,
      holidays: holidayDay?.holidays ?? NO_HOLIDAYS,
      isBlocked: blockedIndexes.has(dayIndex),
      isBooked: bookedIndexes.has(dayIndex),
    };
  }

  return {
    getDay(dayIndex) {
      const cachedDay = cachedDays.get(dayIndex);
      if (cachedDay) return cachedDay;
      const day = createDay(dayIndex);
      cachedDays.set(dayIndex, day);
      return day;
    },
  };
}
