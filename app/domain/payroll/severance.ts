import { SEVERANCE_CAPS } from '../../data/severanceCaps';
import { addMonths, countDaysBetween, getMonth, getYear, type IsoDate } from '../../utils/isoDate';
import { multiplyByRatio } from '../kurusArithmetic';
import { findPeriod, getLatestPeriod } from '../periods';

export const LATEST_SEVERANCE_CAP = getLatestPeriod(SEVERANCE_CAPS);

const MONTHS_PER_YEAR = 12;
const DAYS_PER_YEAR = 365;

export interface ServiceLength {
  years: number;
  months: number;
  days: number;
}

export interface AppliedCap {
  capKurus: number;
  /** `latest` stands in for a cap that is neither bundled nor typed. */
  source: 'bundled' | 'typed' | 'latest';
}

/** `terminationDate` is not before `hireDate`. */
export function measureService(hireDate: IsoDate, terminationDate: IsoDate): ServiceLength {
  const calendarMonths =
    (getYear(terminationDate) - getYear(hireDate)) * MONTHS_PER_YEAR +
    getMonth(terminationDate) -
    getMonth(hireDate);
  const fullMonths =
    addMonths(hireDate, calendarMonths) <= terminationDate ? calendarMonths : calendarMonths - 1;
  return {
    years: Math.floor(fullMonths / MONTHS_PER_YEAR),
    months: fullMonths % MONTHS_PER_YEAR,
    days: countDaysBetween(addMonths(hireDate, fullMonths), terminationDate),
  };
}

export function findSeveranceCap(date: IsoDate) {
  return findPeriod(SEVERANCE_CAPS, date);
}

export function resolveSeveranceCap(date: IsoDate, typedCapKurus: number | null): AppliedCap {
  const bundledCap = findSeveranceCap(date);
  if (bundledCap) return { capKurus: bundledCap.capKurus, source: 'bundled' };
  if (typedCapKurus !== null) return { capKurus: typedCapKurus, source: 'typed' };
  return { capKurus: LATEST_SEVERANCE_CAP.capKurus, source: 'latest' };
}

/** Returns `yearlyKurus × (years + months ÷ 12 + days ÷ 365)` (Law 1475 art. 14). */
export function calculateGrossSeverance(
  yearlyKurus: number,
  { years, months, days }: ServiceLength,
): number {
  return multiplyByRatio(
    yearlyKurus,
    (years * MONTHS_PER_YEAR + months) * DAYS_PER_YEAR + days * MONTHS_PER_YEAR,
    MONTHS_PER_YEAR * DAYS_PER_YEAR,
  );
}

/** Law 4857 art. 17. */
export function getNoticeWeeks({ years, months, days }: ServiceLength): number {
  const fullMonths = years * MONTHS_PER_YEAR + months;
  if (fullMonths < 6) return 2;
  if (fullMonths < 18) return 4;
  return fullMonths < 36 || (fullMonths === 36 && days === 0) ? 6 : 8;
}
