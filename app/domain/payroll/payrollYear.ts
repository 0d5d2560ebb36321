import { KURUS_PER_LIRA } from '../../utils/money';
import { multiplyByRatio } from '../kurusArithmetic';
import { sumValues } from '../sums';
import { calculateGrossToNet } from './grossToNet';
import { calculateNetToGross } from './netToGross';
import type { PayrollOptions, Payslip } from './payslip';
import { getTariff, type Tariff } from './tariff';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Whether an amount is before or after deductions. */
export type PayBasis = 'gross' | 'net';

/** A `raise` is the new monthly pay from `month` on; a `bonus` is added in `month` only. */
export interface PayChange {
  kind: 'raise' | 'bonus';
  month: number;
  kurus: number;
}

interface PaySchedule {
  monthlyKurus: number;
  /** The first month with pay, 1 to 12. */
  startMonth: number;
  changes: readonly PayChange[];
}

export interface PayrollYearInput extends PayrollOptions, PaySchedule {
  /** The basis of `monthlyKurus` and `changes`. */
  basis: PayBasis;
}

export interface PayrollYear {
  tariff: Tariff;
  /** From `startMonth` to December. */
  payslips: Payslip[];
  /** The payslips whose tax bracket is above the previous month's. */
  bracketChanges: Payslip[];
  /** Exemptions cancel the income tax of every month, so no bracket change is listed. */
  isTaxExempt: boolean;
  /** The first month whose pay is below the minimum wage, with that wage on the input's basis. */
  minimumWageShortfall: { month: number; minimumWageKurus: number } | null;
}

/** Returns the pay of each month from January. Of two raises in one month, the later entry applies. */
export function listMonthlyPay({ monthlyKurus, startMonth, changes }: PaySchedule): number[] {
  let salaryKurus = monthlyKurus;
  return MONTHS.map((month) => {
    let bonusKurus = 0;
    for (const change of changes.filter((candidate) => candidate.month === month)) {
      if (change.kind === 'raise') salaryKurus = change.kurus;
      else bonusKurus += change.kurus;
    }
    return month < startMonth ? 0 : salaryKurus + bonusKurus;
  });
}

export function calculatePayrollYear(input: PayrollYearInput): PayrollYear {
  const tariff = getTariff(input.year, input.tariffOverrides);
  const monthlyPay = listMonthlyPay(input);
  const payslips = (
    input.basis === 'gross'
      ? calculateGrossToNet({ ...input, monthlyGrossKurus: monthlyPay })
      : calculateNetToGross({ ...input, monthlyNetKurus: monthlyPay })
  ).slice(input.startMonth - 1);

  const lowestPercent = Math.min(...tariff.taxBrackets.map(({ percent }) => percent));
  const amountKey = `${input.basis}Kurus` as const;
  // A minimum wage that is typed without its kuruş is no shortfall.
  const underpaidPayslip = payslips.find(
    (payslip) =>
      tariff.getMinimumWage(payslip.month)[amountKey] - payslip[amountKey] >= KURUS_PER_LIRA,
  );
  const isTaxExempt = payslips.every(({ incomeTaxKurus }) => incomeTaxKurus === 0);
  return {
    tariff,
    isTaxExempt,
    payslips,
    bracketChanges: payslips.filter(
      ({ bracketPercent }, index) =>
        !isTaxExempt && bracketPercent > (payslips[index - 1]?.bracketPercent ?? lowestPercent),
    ),
    minimumWageShortfall: underpaidPayslip
      ? {
          month: underpaidPayslip.month,
          minimumWageKurus: tariff.getMinimumWage(underpaidPayslip.month)[amountKey],
        }
      : null,
  };
}

export type PayslipLine =
  | 'grossKurus'
  | 'socialSecurityKurus'
  | 'unemploymentKurus'
  | 'incomeTaxKurus'
  | 'stampDutyKurus'
  | 'netKurus';

export function sumPayslipLine(payslips: readonly Payslip[], line: PayslipLine): number {
  return sumValues(payslips.map((payslip) => payslip[line]));
}

export function averagePayslipLine(payslips: readonly Payslip[], line: PayslipLine): number {
  return multiplyByRatio(sumPayslipLine(payslips, line), 1, payslips.length);
}
