import type { PayrollRates, TaxBracket } from '../../data/payrollParameters';
import { multiplyByPercent, multiplyByRatio } from '../kurusArithmetic';

export interface Premiums {
  socialSecurityKurus: number;
  unemploymentKurus: number;
}

export function getPremiumPercents(rates: PayrollRates, isPensioner: boolean) {
  return {
    socialSecurityPercent: isPensioner ? rates.pensionerPercent : rates.socialSecurityPercent,
    unemploymentPercent: isPensioner ? 0 : rates.unemploymentPercent,
  };
}

export function calculatePremiums(
  premiumBaseKurus: number,
  rates: PayrollRates,
  isPensioner: boolean,
): Premiums {
  const { socialSecurityPercent, unemploymentPercent } = getPremiumPercents(rates, isPensioner);
  return {
    socialSecurityKurus: multiplyByPercent(premiumBaseKurus, socialSecurityPercent),
    unemploymentKurus: multiplyByPercent(premiumBaseKurus, unemploymentPercent),
  };
}

export function sumPremiums({ socialSecurityKurus, unemploymentKurus }: Premiums): number {
  return socialSecurityKurus + unemploymentKurus;
}

/** Returns the tax on `taxBaseKurus` when the year's earlier pay adds up to `priorTaxBaseKurus`. */
export function calculateIncomeTax(
  taxBaseKurus: number,
  priorTaxBaseKurus: number,
  taxBrackets: readonly TaxBracket[],
): number {
  const taxInHundredths = taxBrackets.reduce((sum, { lowerKurus, percent }, index) => {
    const upperKurus = taxBrackets[index + 1]?.lowerKurus ?? Infinity;
    const kurusInBracket =
      Math.min(priorTaxBaseKurus + taxBaseKurus, upperKurus) -
      Math.max(priorTaxBaseKurus, lowerKurus);
    return kurusInBracket > 0 ? sum + kurusInBracket * percent : sum;
  }, 0);
  return multiplyByRatio(taxInHundredths, 1, 100);
}

/** Returns the rate on the last kuruş of `cumulativeTaxBaseKurus`. */
export function getBracketPercent(
  cumulativeTaxBaseKurus: number,
  taxBrackets: readonly TaxBracket[],
): number {
  return taxBrackets.reduce((reachedBracket, bracket) =>
    cumulativeTaxBaseKurus > bracket.lowerKurus ? bracket : reachedBracket,
  ).percent;
}
