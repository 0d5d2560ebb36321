import { addDays, type IsoDate, type IsoMonth, shiftMonth, toIsoMonth } from '../../utils/isoDate';
import { calculatePercentChange, increaseByPercent } from '../kurusArithmetic';
import { getLatestPayday, type PaydayRule } from '../payday/payday';
import {
  type Asset,
  convertToUnits,
  type DatedRate,
  findRate,
  type RateSnapshot,
} from '../rates/rateSnapshot';
import { findSalaryInEffect, type SalaryEntry } from './salaryEntry';

export interface Pay {
  date: IsoDate;
  netKurus: number;
}

/** From the previous payday to the latest one. */
export interface PayPeriod {
  start: Pay;
  end: Pay;
  /** No entry covers `start`, so it has the salary of `end`. */
  isSalaryAssumed: boolean;
  /** The month before the one of `end`, whose own index is not published by payday. */
  inflationMonth: IsoMonth;
}

export interface PayPeriodSnapshots {
  start: RateSnapshot;
  end: RateSnapshot;
}

export interface AssetValue extends DatedRate {
  unitCount: number;
}

export interface AssetComparison {
  start: AssetValue;
  end: AssetValue;
  changePercent: number;
}

/** Returns `null` without a salary in effect on the latest payday or on `today`. */
export function findPayPeriod(
  entries: readonly SalaryEntry[],
  rule: PaydayRule,
  today: IsoDate,
): PayPeriod | null {
  const endPayday = getLatestPayday(rule, today);
  const startPayday = getLatestPayday(rule, addDays(endPayday.date, -1));
  // A payday that moves back into December still pays January's salary.
  const startSalary = findSalaryInEffect(entries, startPayday.nominalDate);
  const endSalary =
    findSalaryInEffect(entries, endPayday.nominalDate) ?? findSalaryInEffect(entries, today);
  if (!endSalary) return null;
  return {
    start: { date: startPayday.date, netKurus: (startSalary ?? endSalary).netKurus },
    end: { date: endPayday.date, netKurus: endSalary.netKurus },
    isSalaryAssumed: startSalary === null,
    inflationMonth: shiftMonth(toIsoMonth(endPayday.nominalDate), -1),
  };
}

/** Returns the salary that keeps the value of the period's start, and the real change from it. */
export function compareWithInflation({ start, end }: PayPeriod, inflationPercent: number) {
  const breakEvenKurus = increaseByPercent(start.netKurus, inflationPercent);
  return { breakEvenKurus, changePercent: calculatePercentChange(breakEvenKurus, end.netKurus) };
}

function findAssetValue(
  { netKurus }: Pay,
  snapshot: RateSnapshot,
  asset: Asset,
): AssetValue | null {
  const rate = findRate(snapshot, asset);
  return rate && { ...rate, unitCount: convertToUnits(netKurus, rate.liraPerUnit) };
}

/** Returns `null` when either snapshot lacks `asset`. */
export function compareWithAsset(
  period: PayPeriod,
  snapshots: PayPeriodSnapshots,
  asset: Asset,
): AssetComparison | null {
  const start = findAssetValue(period.start, snapshots.start, asset);
  const end = findAssetValue(period.end, snapshots.end, asset);
  return (
    start &&
    end && { start, end, changePercent: calculatePercentChange(start.unitCount, end.unitCount) }
  );
}

/** Returns the change against the first measure that is known: inflation, the dollar, the lira. */
export function selectMainChange(
  period: PayPeriod,
  inflationPercent: number | null,
  snapshots: PayPeriodSnapshots | null,
): { measure: 'inflation' | 'usd' | 'lira'; changePercent: number } {
  if (inflationPercent !== null) {
    const { changePercent } = compareWithInflation(period, inflationPercent);
    return { measure: 'inflation', changePercent };
  }
  const usdComparison = snapshots && compareWithAsset(period, snapshots, 'usd');
  if (usdComparison) return { measure: 'usd', changePercent: usdComparison.changePercent };
  return {
    measure: 'lira',
    changePercent: calculatePercentChange(period.start.netKurus, period.end.netKurus),
  };
}
