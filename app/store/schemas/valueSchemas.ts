import { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import { LAST_DAY_OF_MONTH } from '../../domain/payday/payday';
import { type DateRange, isIsoDate } from '../../utils/isoDate';

/** Screens loop over the days, months and years between two stored dates. */
const EARLIEST_DATE = '1900-01-01';
const LATEST_DATE = '2100-12-31';

function isSupportedDate(text: string): boolean {
  return text >= EARLIEST_DATE && text <= LATEST_DATE && isIsoDate(text);
}

export const idSchema = z.string().min(1).max(64);
export const isoDateSchema = z.string().refine(isSupportedDate);
export const isoMonthSchema = z.string().refine((month) => isSupportedDate(`${month}-01`));
export const instantSchema = z.iso.datetime({ offset: true });
export const dayOfMonthSchema = z.int().min(1).max(LAST_DAY_OF_MONTH);
export const contractualDaysSchema = z.int().positive().max(LIMITS.contractualLeaveDays);
export const kurusSchema = z.int().positive().max(LIMITS.amountKurus);
export const nameSchema = z.string().min(1).max(LIMITS.nameLength);

export const dateRangeShape = { start: isoDateSchema, end: isoDateSchema };

export function isOrderedRange({ start, end }: DateRange): boolean {
  return start <= end;
}
