import { getYear, type IsoDate, type IsoMonth, shiftMonth, toIsoMonth } from '../../utils/isoDate';
import { KURUS_PER_LIRA } from '../../utils/money';
import { getPriceIndex } from '../inflation/priceIndex';
import type { MonthlyValue } from '../monthlyValue';
import { listMonthlyRates } from '../rates/monthlyRates';
import { type Asset, ASSETS, findRate, type RateSnapshot } from '../rates/rateSnapshot';
import { sumValues } from '../sums';
import { findSalaryInEffect, type SalaryEntry } from './salaryEntry';
import { divideSalaryByPrices } from './salaryHistory';

export const MEASURES = ['lira', ...ASSETS] as const;
export type Measure = (typeof MEASURES)[number];

const FIRST_MONTH = '2018-01';

export interface PurchasingPowerInput {
  entries: readonly SalaryEntry[];
  measure: Measure;
  today: IsoDate;
  snapshot: RateSnapshot | null;
  /** The total inflation since the last bundled price index, as typed by the user. */
  unbundledInflationPercent?: number;
}

export interface PurchasingPower {
  /** The salary of each month: in today's kuruş for `lira`, otherwise in dollars, euros or grams. */
  values: MonthlyValue[];
  /** For each month before the first entry, the kuruş that bought what today's salary buys. */
  equivalents: MonthlyValue[];
  /** The mean of `equivalents` in each year that ended before the first entry. */
  yearlyEquivalents: { year: number; kurus: number }[];
  lastBundledMonth: IsoMonth;
  /** The date of the snapshot rate that prices the current month, when one does. */
  currentRateDate: IsoDate | null;
}

/** Each of `prices` is in kuruş per unit of the measure. */
type PriceSeries = { prices: MonthlyValue[] } & Pick<
  PurchasingPower,
  'lastBundledMonth' | 'currentRateDate'
>;

/** The unit is one kuruş of today. */
function getConsumerPrices(currentMonth: IsoMonth, unbundledInflationPercent: number): PriceSeries {
  const indexes: MonthlyValue[] = [];
  for (let month = FIRST_MONTH; month <= currentMonth; month = shiftMonth(month, 1)) {
    const value = getPriceIndex(month);
    if (value !== null) indexes.push({ month, value });
  }
  const last = indexes[indexes.length - 1] ?? { month: currentMonth, value: 1 };
  const currentIndex = last.value * (1 + unbundledInflationPercent / 100);
  const prices = indexes
    .filter(({ month }) => month < currentMonth)
    .map(({ month, value }) => ({ month, value: value / currentIndex }));
  return {
    prices: [...prices, { month: currentMonth, value: 1 }],
    lastBundledMonth: last.month,
    currentRateDate: null,
  };
}

function getAssetPrices(
  asset: Asset,
  currentMonth: IsoMonth,
  snapshot: RateSnapshot | null,
): PriceSeries {
  const rates = listMonthlyRates(asset).filter(({ month }) => month < currentMonth);
  const lastBundledMonth = rates[rates.length - 1]?.month ?? currentMonth;
  const storedRate = snapshot && findRate(snapshot, asset);
  const currentRate =
    storedRate && toIsoMonth(storedRate.date) >= lastBundledMonth ? storedRate : null;
  if (currentRate) rates.push({ month: currentMonth, value: currentRate.liraPerUnit });
  return {
    prices: rates.map(({ month, value }) => ({ month, value: value * KURUS_PER_LIRA })),
    lastBundledMonth,
    currentRateDate: currentRate?.date ?? null,
  };
}

function averageByYear(series: readonly MonthlyValue[]): PurchasingPower['yearlyEquivalents'] {
  return [...new Set(series.map(({ month }) => getYear(month)))].map((year) => {
    const values = series.filter(({ month }) => getYear(month) === year).map(({ value }) => value);
    return { year, kurus: Math.round(sumValues(values) / values.length) };
  });
}

/** Returns `null` without a salary in effect on `today`. */
export function calculatePurchasingPower({
  entries,
  measure,
  today,
  snapshot,
  unbundledInflationPercent = 0,
}: PurchasingPowerInput): PurchasingPower | null {
  const currentMonth = toIsoMonth(today);
  const { prices, ...dates } =
    measure === 'lira'
      ? getConsumerPrices(currentMonth, unbundledInflationPercent)
      : getAssetPrices(measure, currentMonth, snapshot);
  const salary = findSalaryInEffect(entries, today);
  const latestPrice = prices[prices.length - 1];
  if (!salary || !latestPrice) return null;

  const values = divideSalaryByPrices(entries, prices, today);
  const equivalents = prices
    .slice(0, prices.length - values.length)
    .map(({ month, value }) => ({ month, value: (salary.netKurus * value) / latestPrice.value }));
  const firstSalaryYear = getYear(values[0]?.month ?? currentMonth);
  const yearlyEquivalents = averageByYear(equivalents).filter(({ year }) => year < firstSalaryYear);
  return { values, equivalents, yearlyEquivalents, ...dates };
}
