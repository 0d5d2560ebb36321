import {
  FIRST_HOLIDAY_YEAR,
  FIXED_HOLIDAYS,
  type HolidayId,
  LAST_HOLIDAY_YEAR,
  RELIGIOUS_FESTIVALS,
} from '../../data/holidays';
import {
  addDays,
  createIsoDate,
  type DateRange,
  type IsoDate,
  toDayIndex,
} from '../../utils/isoDate';

/** One occurrence of a holiday. `start` and `end` span its full days; the eve precedes `start`. */
export interface Holiday extends DateRange {
  id: HolidayId;
  kind: 'public' | 'religious';
  hasEve: boolean;
}

export interface HolidayDay {
  /** Two holidays can share a date; a religious festival comes first. */
  holidays: Holiday[];
  /** A full holiday overrides an eve on the same date. */
  isEve: boolean;
}

function listReligiousHolidays(): Holiday[] {
  return RELIGIOUS_FESTIVALS.flatMap(({ id, dayCount, firstDates }) =>
    firstDates.map((start): Holiday => {
      return { id, kind: 'religious', start, end: addDays(start, dayCount - 1), hasEve: true };
    }),
  );
}

function listPublicHolidays(): Holiday[] {
  return FIXED_HOLIDAYS.flatMap(
    ({ id, month, day, firstYear = FIRST_HOLIDAY_YEAR, hasEve = false }) =>
      Array.from({ length: LAST_HOLIDAY_YEAR - firstYear + 1 }, (_, offset): Holiday => {
        const date = createIsoDate(firstYear + offset, month, day);
        return { id, kind: 'public', start: date, end: date, hasEve };
      }),
  );
}

function indexHolidayDays(holidays: Holiday[]): Map<number, HolidayDay> {
  const holidayDays = new Map<number, HolidayDay>();
  for (const holiday of holidays) {
    const startIndex = toDayIndex(holiday.start);
    const endIndex = toDayIndex(holiday.end);
    for (
      let dayIndex = holiday.hasEve ? startIndex - 1 : startIndex;
      dayIndex <= endIndex;
      dayIndex++
    ) {
      const existing = holidayDays.get(dayIndex);
      holidayDays.set(dayIndex, {
        holidays: existing ? [...existing.holidays, holiday] : [holiday],
        isEve: dayIndex < startIndex && (existing?.isEve ?? true),
      });
    }
  }
  return holidayDays;
}

const HOLIDAYS = [...listReligiousHolidays(), ...listPublicHolidays()];
const HOLIDAY_DAYS = indexHolidayDays(HOLIDAYS);

export function hasHolidayTable(year: number): boolean {
  return year >= FIRST_HOLIDAY_YEAR && year <= LAST_HOLIDAY_YEAR;
}

export function getHolidayDay(dayIndex: number): HolidayDay | undefined {
  return HOLIDAY_DAYS.get(dayIndex);
}

/** Returns the holiday in progress on `today` or the first after it; `null` past the table. */
export function getNextHoliday(today: IsoDate): Holiday | null {
  return HOLIDAYS.reduce<Holiday | null>(
    (earliest, holiday) =>
      holiday.end >= today && (!earliest || holiday.start < earliest.start) ? holiday : earliest,
    null,
  );
}
