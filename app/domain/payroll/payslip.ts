import { multiplyByPercent } from '../kurusArithmetic';
import {
  calculateIncomeTax,
  calculatePremiums,
  getBracketPercent,
  type Premiums,
  sumPremiums,
} from './deductions';
import { getTariff, type MonthlyMinimumWage, type Tariff, type TariffOverrides } from './tariff';

export const DISABILITY_DEGREES = [0, 1, 2, 3] as const;
export type DisabilityDegree = (typeof DISABILITY_DEGREES)[number];

export interface PayrollOptions {
  year: number;
  isPensioner: boolean;
  disabilityDegree: DisabilityDegree;
  tariffOverrides?: TariffOverrides;
}

export interface Payslip extends Premiums {
  /** 1 to 12. */
  month: number;
  grossKurus: number;
  /** The tax that is withheld, after `taxExemptionKurus`. */
  incomeTaxKurus: number;
  taxExemptionKurus: number;
  stampDutyKurus: number;
  netKurus: number;
  /** Includes this month. */
  cumulativeTaxBaseKurus: number;
  bracketPercent: number;
}

/** What a month's payslip depends on besides its gross. */
export interface PayrollMonth {
  month: number;
  tariff: Tariff;
  minimumWage: MonthlyMinimumWage;
  isPensioner: boolean;
  disabilityAllowanceKurus: number;
  priorTaxBaseKurus: number;
  /** The tax on this month's minimum wage (Income Tax Law art. 23/18). */
  maximumExemptionKurus: number;
}

export function calculatePayslip(grossKurus: number, payrollMonth: PayrollMonth): Payslip {
  const { tariff, minimumWage, priorTaxBaseKurus } = payrollMonth;
  const premiums = calculatePremiums(
    Math.min(grossKurus, minimumWage.socialSecurityCeilingKurus),
    tariff.rates,
    payrollMonth.isPensioner,
  );
  const afterPremiumsKurus = grossKurus - sumPremiums(premiums);
  const taxBaseKurus = Math.max(0, afterPremiumsKurus - payrollMonth.disabilityAllowanceKurus);
  const fullTaxKurus = calculateIncomeTax(taxBaseKurus, priorTaxBaseKurus, tariff.taxBrackets);
  const taxExemptionKurus = Math.min(fullTaxKurus, payrollMonth.maximumExemptionKurus);
  const incomeTaxKurus = fullTaxKurus - taxExemptionKurus;
  const stampDutyKurus = multiplyByPercent(
    Math.max(0, grossKurus - minimumWage.grossKurus),
    tariff.rates.stampDutyPercent,
  );
  const cumulativeTaxBaseKurus = priorTaxBaseKurus + taxBaseKurus;
  return {
    month: payrollMonth.month,
    grossKurus,
    socialSecurityKurus: premiums.socialSecurityKurus,
    unemploymentKurus: premiums.unemploymentKurus,
    incomeTaxKurus,
    taxExemptionKurus,
    stampDutyKurus,
    netKurus: afterPremiumsKurus - incomeTaxKurus - stampDutyKurus,
    cumulativeTaxBaseKurus,
    bracketPercent: getBracketPercent(cumulativeTaxBaseKurus, tariff.taxBrackets),
  };
}

/** Returns one payslip for each of `monthlyKurus`, from January; `findGross` gives its gross. */
export function calculatePayslips(
  { year, isPensioner, disabilityDegree, tariffOverrides }: PayrollOptions,
  monthlyKurus: readonly number[],
  findGross: (kurus: number, payrollMonth: PayrollMonth) => number,
): Payslip[] {
  const tariff = getTariff(year, tariffOverrides);
  const disabilityAllowanceKurus =
    disabilityDegree === 0 ? 0 : tariff.disabilityAllowanceKurus[disabilityDegree];
  let priorTaxBaseKurus = 0;
  let priorExemptionBaseKurus = 0;

  return monthlyKurus.map((kurus, monthIndex) => {
    const month = monthIndex + 1;
    const minimumWage = tariff.getMinimumWage(month);
    // The net minimum wage is its own tax base: premiums are its only deduction.
    const exemptionBaseKurus = kurus > 0 ? minimumWage.netKurus : 0;
    const payrollMonth = {
      month,
      tariff,
      minimumWage,
      isPensioner,
      disabilityAllowanceKurus,
      priorTaxBaseKurus,
      maximumExemptionKurus: calculateIncomeTax(
        exemptionBaseKurus,
        priorExemptionBaseKurus,
        tariff.taxBrackets,
      ),
    };
    const payslip = calculatePayslip(findGross(kurus, payrollMonth), payrollMonth);
    priorTaxBaseKurus = payslip.cumulativeTaxBaseKurus;
    priorExemptionBaseKurus += exemptionBaseKurus;
    return payslip;
  });
}
