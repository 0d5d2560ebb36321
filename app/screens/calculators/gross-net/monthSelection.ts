import type { PayBasis, PayrollYear } from '../../../domain/payroll/payrollYear';
import type { Payslip } from '../../../domain/payroll/payslip';

/** The props of a view of the year in which one month is selected. */
export interface MonthSelectionProps {
  payrollYear: PayrollYear;
  /** The basis that is calculated: `net` when the user types a gross. */
  resultBasis: PayBasis;
  selectedPayslip: Payslip;
  onSelectMonth(month: number): void;
}
