import { calculatePayslips, type PayrollOptions, type Payslip } from './payslip';

interface GrossToNetInput extends PayrollOptions {
  /** Up to 12 amounts, from January. A month without pay is 0. */
  monthlyGrossKurus: readonly number[];
}

export function calculateGrossToNet({ monthlyGrossKurus, ...options }: GrossToNetInput): Payslip[] {
  return calculatePayslips(options, monthlyGrossKurus, (grossKurus) => grossKurus);
}

/** Returns the payslip of `month`, 1 to 12, when every month from January pays `grossKurus`. */
export function calculatePayslipAtConstantGross(
  options: PayrollOptions,
  grossKurus: number,
  month: number,
): Payslip {
  const monthlyGrossKurus = Array.from({ length: month }, () => grossKurus);
  const payslip = calculateGrossToNet({ ...options, monthlyGrossKurus }).pop();
  if (!payslip) throw new RangeError(`month ${month} is outside 1-12.`);
  return payslip;
}
