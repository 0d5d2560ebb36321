import { calculatePayslips, type PayrollOptions, type Payslip } from './payslip';

interface GrossToNetInput extends PayrollOptions {
  /** Up to 12 amounts, from January. A month without pay is 0. */
  monthlyGrossKurus: readonly number[];
}

export function calculateGrossToNet({ monthlyGrossKurus, ...options }: GrossToNetInput): Payslip[] {
  return calculatePayslips(options, monthlyGrossKurus, (grossKurus) => grossKurus);
}
