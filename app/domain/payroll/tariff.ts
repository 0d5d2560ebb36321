import type { MinimumWage } from '../../data/minimumWages';
import { PAYROLL_PARAMETERS, type PayrollParameters } from '../../data/payrollParameters';
import { createIsoDate } from '../../utils/isoDate';
import { multiplyByRatio } from '../kurusArithmetic';
import { calculatePremiums, sumPremiums } from './deductions';
import { findMinimumWage, LATEST_MINIMUM_WAGE } from './minimumWage';

export type MonthlyMinimumWage = Omit<MinimumWage, 'start' | 'end'>;

/** Every legal figure that one year's payroll needs. */
export interface Tariff extends PayrollParameters {
  /** `month` is 1 to 12. */
  getMinimumWage(month: number): MonthlyMinimumWage;
}

/** The user's figures for a year past the tables. An absent or `null` one keeps its latest value. */
export interface TariffOverrides {
  minimumWageGrossKurus?: number | null;
  /** The upper limit of each bracket but the last. */
  bracketLimitsKurus?: readonly (number | null)[];
}

const LATEST_PARAMETERS = PAYROLL_PARAMETERS.reduce((latest, parameters) =>
  parameters.year > latest.year ? parameters : latest,
);

export const FIRST_TARIFF_YEAR = Math.min(...PAYROLL_PARAMETERS.map(({ year }) => year));
export const LATEST_TARIFF_YEAR = LATEST_PARAMETERS.year;
export const LATEST_BRACKET_LIMITS_KURUS = LATEST_PARAMETERS.taxBrackets
  .slice(1)
  .map(({ lowerKurus }) => lowerKurus);

/** Returns the index of the first limit that does not exceed the one before it, or -1. */
export function findUnorderedLimitIndex(bracketLimitsKurus: readonly (number | null)[]): number {
  return LATEST_BRACKET_LIMITS_KURUS.map(
    (latestKurus, index) => bracketLimitsKurus[index] ?? latestKurus,
  ).findIndex((limitKurus, index, limits) => limitKurus <= (limits[index - 1] ?? 0));
}

/** The social security ceiling keeps its latest ratio to the gross minimum wage. */
function deriveMinimumWage(grossKurus: number): MonthlyMinimumWage {
  return {
    grossKurus,
    netKurus:
      grossKurus - sumPremiums(calculatePremiums(grossKurus, LATEST_PARAMETERS.rates, false)),
    socialSecurityCeilingKurus: multiplyByRatio(
      grossKurus,
      LATEST_MINIMUM_WAGE.socialSecurityCeilingKurus,
      LATEST_MINIMUM_WAGE.grossKurus,
    ),
  };
}

function estimateTariff(year: number, overrides: TariffOverrides): Tariff {
  const minimumWage = deriveMinimumWage(
    overrides.minimumWageGrossKurus ?? LATEST_MINIMUM_WAGE.grossKurus,
  );
  return {
    ...LATEST_PARAMETERS,
    year,
    taxBrackets: LATEST_PARAMETERS.taxBrackets.map(({ lowerKurus, percent }, index) => ({
      lowerKurus: overrides.bracketLimitsKurus?.[index - 1] ?? lowerKurus,
      percent,
    })),
    getMinimumWage: () => minimumWage,
  };
}

/** A `year` after the tables needs `overrides`, even empty ones, so that no estimate is implicit. */
export function getTariff(year: number, overrides?: TariffOverrides): Tariff {
  if (year > LATEST_TARIFF_YEAR && overrides) return estimateTariff(year, overrides);

  const parameters = PAYROLL_PARAMETERS.find((row) => row.year === year);
  if (!parameters) {
    throw new RangeError(`year ${year} is outside ${FIRST_TARIFF_YEAR}-${LATEST_TARIFF_YEAR}.`);
  }
  return {
    ...parameters,
    getMinimumWage(month) {
      const minimumWage = findMinimumWage(createIsoDate(year, month, 1));
      if (!minimumWage) throw new RangeError(`No minimum wage for year ${year}, month ${month}.`);
      return minimumWage;
    },
  };
}

/** Returns the bundled years and any later ones up to `currentYear`, newest first. */
export function listSelectableYears(currentYear: number): number[] {
  const lastYear = Math.max(LATEST_TARIFF_YEAR, currentYear);
  return Array.from({ length: lastYear - FIRST_TARIFF_YEAR + 1 }, (_, index) => lastYear - index);
}
