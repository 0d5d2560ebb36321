import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

/** A calendar date, `YYYY-MM-DD`. Strings in this format compare chronologically. */
export type IsoDate = string;

/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;

/** Both `start` and `end` are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

const ISTANBUL_TIME_ZONE = 'Europe/Istanbul';
const MILLISECONDS_PER_DAY = 86_400_000;
const ISO_DATE_PATTERN = /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

const padTwoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

/** `month` is 1 to 12. */
export function createIsoDate(year: number, month: number, day: number): IsoDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function isIsoDate(text: string): boolean {
  return (
    ISO_DATE_PATTERN.test(text) && getDay(text) <= getDaysInMonth(getYear(text), getMonth(text))
  );
}

export function getYear(date: IsoDate | IsoMonth): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 to 12. */
export function getMonth(date: IsoDate | IsoMonth): number {
  return Number(date.slice(5, 7));
}

/** Returns the day of the month. */
export function getDay(date: IsoDate): number {
  return Number(date.slice(8, 10));
}

export function getDaysInMonth(year: number, month: number): number {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / MILLISECONDS_PER_DAY;
}

export function toIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** Returns `day` of `month`, or the last day when the month is shorter. */
export function getDateInMonth(month: IsoMonth, day: number): IsoDate {
  const lastDay = getDaysInMonth(getYear(month), getMonth(month));
  return `${month}-${padTwoDigits(Math.min(day, lastDay))}`;
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  const monthIndex = getYear(month) * 12 + getMonth(month) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${padTwoDigits((monthIndex % 12) + 1)}`;
}

/** Returns the days since 1970-01-01. Loops use day indexes, which avoid string parsing. */
export function toDayIndex(date: IsoDate): number {
  return Date.UTC(getYear(date), getMonth(date) - 1, getDay(date)) / MILLISECONDS_PER_DAY;
}

export function fromDayIndex(dayIndex: number): IsoDate {
  const date = new Date(dayIndex * MILLISECONDS_PER_DAY);
  return createIsoDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** Returns 0 for Monday to 6 for Sunday. Day index 0 is a Thursday. */
export function getWeekdayIndex(dayIndex: number): number {
  return (((dayIndex + 3) % 7) + 7) % 7;
}

export const SATURDAY_INDEX = 5;
export const DAYS_PER_WEEK = 7;

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return addDays(date, -getWeekdayIndex(toDayIndex(date)));
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

/** The result is the last day of the month when that month is shorter. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return fromLocalDate(addMonthsToDate(toLocalNoon(date), monthCount));
}

/** 29 February becomes 28 February in a common year. */
export function addYears(date: IsoDate, yearCount: number): IsoDate {
  return addMonths(date, yearCount * 12);
}

/** Counts the anniversaries of `start` up to and including `end`. */
export function countFullYears(start: IsoDate, end: IsoDate): number {
  const yearCount = getYear(end) - getYear(start);
  return addYears(start, yearCount) <= end ? yearCount : yearCount - 1;
}

/** Returns `end − start` in days: 0 for equal dates. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return toDayIndex(end) - toDayIndex(start);
}

export function countCalendarDays({ start, end }: DateRange): number {
  return countDaysBetween(start, end) + 1;
}

export function listDates(range: DateRange): IsoDate[] {
  const startIndex = toDayIndex(range.start);
  const length = countCalendarDays(range);
  return Array.from({ length }, (_, offset) => fromDayIndex(startIndex + offset));
}

export function areRangesOverlapping(first: DateRange, second: DateRange): boolean {
  return first.start <= second.end && second.start <= first.end;
}

/**
 * Returns `date` in the device time zone, for APIs that take a `Date`. Noon keeps the calendar day
 * intact where the JavaScript engine and the system disagree about a historical UTC offset.
 */
export function toLocalNoon(date: IsoDate): Date {
  return new Date(getYear(date), getMonth(date) - 1, getDay(date), 12);
}

export function fromLocalDate(date: Date): IsoDate {
  return createIsoDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns the hours since 1970-01-01T00:00 on Istanbul's clock. */
function getIstanbulHourIndex(instant: Date): number {
  const offset = getTimezoneOffset(ISTANBUL_TIME_ZONE, instant);
  return Math.floor((instant.getTime() + offset) / (MILLISECONDS_PER_DAY / 24));
}

export function toIstanbulDate(instant: Date): IsoDate {
  return fromDayIndex(Math.floor(getIstanbulHourIndex(instant) / 24));
}

/** Returns 0 to 23. */
export function getIstanbulHour(instant: Date): number {
  return getIstanbulHourIndex(instant) % 24;
}

export function toIstanbulInstant(date: IsoDate, hour: number): Date {
  return fromZonedTime(`${date}T${padTwoDigits(hour)}:00:00`, ISTANBUL_TIME_ZONE);
}
