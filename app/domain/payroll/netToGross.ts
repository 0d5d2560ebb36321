import { getMonth, getYear, type IsoDate } from '../../utils/isoDate';
import type { SalaryEntry } from '../salary/salaryEntry';
import { calculatePayslipAtConstantGross } from './grossToNet';
import {
  calculatePayslip,
  calculatePayslips,
  type PayrollMonth,
  type PayrollOptions,
  type Payslip,
} from './payslip';
import { FIRST_TARIFF_YEAR, LATEST_TARIFF_YEAR } from './tariff';

interface NetToGrossInput extends PayrollOptions {
  /** Up to 12 amounts, from January. A month without pay is 0. */
  monthlyNetKurus: readonly number[];
}

/** Deductions take less than two thirds of any gross. */
const MAXIMUM_GROSS_TO_NET_RATIO = 3;

/**
 * Four rounded deductions keep the net within 2 kuruş of a function whose slope exceeds 1/3, so a
 * gross that is this far below one that falls short of a net also falls short of it.
 */
const ROUNDING_WINDOW_KURUS = 12;

function searchGross(netKurus: number, calculateNetKurus: (grossKurus: number) => number): number {
  const reachesNet = (grossKurus: number) => calculateNetKurus(grossKurus) >= netKurus;

  let lowerKurus = netKurus;
  let upperKurus = netKurus * MAXIMUM_GROSS_TO_NET_RATIO;
  while (lowerKurus < upperKurus) {
    const middleKurus = Math.floor((lowerKurus + upperKurus) / 2);
    if (reachesNet(middleKurus)) upperKurus = middleKurus;
    else lowerKurus = middleKurus + 1;
  }

  // The net is not monotonic, so the binary search can end just above the smallest solution.
  let grossKurus = Math.max(netKurus, upperKurus - 1 - ROUNDING_WINDOW_KURUS);
  while (!reachesNet(grossKurus)) grossKurus += 1;
  return grossKurus;
}

function findSmallestGross(netKurus: number, payrollMonth: PayrollMonth): number {
  return searchGross(netKurus, (grossKurus) => calculatePayslip(grossKurus, payrollMonth).netKurus);
}

/** Each month's gross is the smallest that pays that month's net. */
export function calculateNetToGross({ monthlyNetKurus, ...options }: NetToGrossInput): Payslip[] {
  return calculatePayslips(options, monthlyNetKurus, findSmallestGross);
}

/**
 * Returns the stored gross of `salary`, or else a gross that, paid since January, gives its net in
 * the month of `date`. A `date` outside the tariffs uses the nearest bundled year.
 */
export function estimateGrossKurus(salary: SalaryEntry, date: IsoDate): number {
  if (salary.grossKurus !== null) return salary.grossKurus;
  const options: PayrollOptions = {
    year: Math.min(Math.max(getYear(date), FIRST_TARIFF_YEAR), LATEST_TARIFF_YEAR),
    isPensioner: false,
    disabilityDegree: 0,
  };
  return searchGross(
    salary.netKurus,
    (grossKurus) => calculatePayslipAtConstantGross(options, grossKurus, getMonth(date)).netKurus,
  );
}
