import type { SalaryEntry } from '../salary/salaryEntry';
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

function findSmallestGross(netKurus: number, payrollMonth: PayrollMonth): number {
  const reachesNet = (grossKurus: number) =>
    calculatePayslip(grossKurus, payrollMonth).netKurus >= netKurus;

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

/** Each month's gross is the smallest that pays that month's net. */
export function calculateNetToGross({ monthlyNetKurus, ...options }: NetToGrossInput): Payslip[] {
  return calculatePayslips(options, monthlyNetKurus, findSmallestGross);
}

/**
 * Returns the stored gross of `salary`, or else the gross that pays its net in January of the
 * bundled year nearest to `year`, before earlier months raise the tax.
 */
export function estimateGrossKurus(salary: SalaryEntry, year: number): number {
  if (salary.grossKurus !== null) return salary.grossKurus;
  const [januaryPayslip] = calculateNetToGross({
    year: Math.min(Math.max(year, FIRST_TARIFF_YEAR), LATEST_TARIFF_YEAR),
    monthlyNetKurus: [salary.netKurus],
    isPensioner: false,
    disabilityDegree: 0,
  });
  return januaryPayslip?.grossKurus ?? salary.netKurus;
}
