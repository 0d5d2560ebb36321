import { RESIDENTIAL_RENT_CAPS } from '../../data/residentialRentCaps';
import { type IsoDate, type IsoMonth, shiftMonth, toIsoMonth } from '../../utils/isoDate';
import { calculatePercentChange } from '../kurusArithmetic';
import { findPeriod } from '../periods';
import { getPriceIndex, LATEST_PRICE_INDEX_MONTH } from './priceIndex';

interface Renewal {
  renewalDate: IsoDate;
  isResidential: boolean;
}

interface RentIncreaseInput extends Renewal {
  contractPercent: number | null;
  /** Applies only when the bundled indexes do not cover `renewalDate`. */
  typedPercent: number | null;
}

export interface RentIncrease {
  maximumPercent: number;
  percent: number;
  /** What sets `percent`. */
  source: 'priceIndex' | 'legalCap' | 'typed' | 'contract';
}

export interface RentRate {
  renewalMonth: IsoMonth;
  percent: number;
}

/** Returns the sum of the 12 indexes before `month`, or `null` when one is not bundled. */
function sumYearBefore(month: IsoMonth): number | null {
  let sum = 0;
  for (let offset = 1; offset <= 12; offset += 1) {
    const priceIndex = getPriceIndex(shiftMonth(month, -offset));
    if (priceIndex === null) return null;
    sum += priceIndex;
  }
  return sum;
}

/** The change in the 12-month average CPI (Code of Obligations art. 344). */
function getAverageChangePercent(renewalMonth: IsoMonth): number | null {
  const lastYearSum = sumYearBefore(renewalMonth);
  const previousYearSum = sumYearBefore(shiftMonth(renewalMonth, -12));
  if (lastYearSum === null || previousYearSum === null) return null;
  return calculatePercentChange(previousYearSum, lastYearSum);
}

/** Returns `null` when an index that the rate needs is not bundled. */
export function getMaximumRentIncreasePercent({
  renewalDate,
  isResidential,
}: Renewal): number | null {
  const averagePercent = getAverageChangePercent(toIsoMonth(renewalDate));
  const cap = isResidential ? findPeriod(RESIDENTIAL_RENT_CAPS, renewalDate) : null;
  return averagePercent === null ? null : Math.min(averagePercent, cap?.percent ?? Infinity);
}

/** Returns `null` when the legal maximum is neither bundled nor typed. */
export function calculateRentIncrease(input: RentIncreaseInput): RentIncrease | null {
  const bundledPercent = getMaximumRentIncreasePercent(input);
  const maximumPercent = bundledPercent ?? input.typedPercent;
  if (maximumPercent === null) return null;

  if (input.contractPercent !== null && input.contractPercent < maximumPercent) {
    return { maximumPercent, percent: input.contractPercent, source: 'contract' };
  }
  if (bundledPercent === null) return { maximumPercent, percent: maximumPercent, source: 'typed' };
  const isCapped = bundledPercent !== getAverageChangePercent(toIsoMonth(input.renewalDate));
  return { maximumPercent, percent: maximumPercent, source: isCapped ? 'legalCap' : 'priceIndex' };
}

/** Returns the CPI rate of the `monthCount` latest renewal months, newest first. */
export function listLatestRentRates(monthCount: number): RentRate[] {
  return Array.from({ length: monthCount }, (_, offset) =>
    shiftMonth(LATEST_PRICE_INDEX_MONTH, 1 - offset),
  ).flatMap((renewalMonth) => {
    const percent = getAverageChangePercent(renewalMonth);
    return percent === null ? [] : [{ renewalMonth, percent }];
  });
}
