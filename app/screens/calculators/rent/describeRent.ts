import type { RentIncrease, RentRate } from '../../../domain/inflation/rentIncrease';
import { increaseByPercent } from '../../../domain/kurusArithmetic';
import type { Localizer } from '../../../i18n/localizer';
import type { IsoDate } from '../../../utils/isoDate';
import type { ResultText } from '../components/ResultCard';

interface RentState {
  renewalDate: IsoDate;
  /** `null` while any field is invalid, too. */
  rentKurus: number | null;
  contractPercent: number | null;
  hasError: boolean;
}

export function describeRentIncrease(
  { t, formatMoney, formatMonth, formatPercent }: Localizer,
  { renewalDate, rentKurus, hasError }: RentState,
  { percent, maximumPercent, source }: RentIncrease,
): ResultText {
  const period = formatMonth(renewalDate);
  if (rentKurus === null) {
    return {
      label: t('calculators.rent.maximum'),
      value: formatPercent(maximumPercent),
      message: t(hasError ? 'calculators.correctInput' : 'calculators.rent.enterRent'),
      period,
    };
  }
  return {
    label: t(source === 'contract' ? 'calculators.rent.newRent' : 'calculators.rent.newRentAtMost'),
    value: formatMoney(increaseByPercent(rentKurus, percent)),
    message: t(`calculators.rent.sources.${source}`, { percent: formatPercent(percent) }),
    period,
  };
}

/** Shows `latestRate` under its own month, so that it is not taken for the renewal month's rate. */
export function describeMissingRate(
  { t, formatMoney, formatMonth, formatPercent }: Localizer,
  { rentKurus, contractPercent, hasError }: RentState,
  latestRate: RentRate,
): ResultText {
  function getMessage() {
    if (hasError) return t('calculators.correctInput');
    if (rentKurus === null) return t('calculators.rent.missingWithoutRent');
    const isContractLower = contractPercent !== null && contractPercent < latestRate.percent;
    const percent = isContractLower ? contractPercent : latestRate.percent;
    return t(`calculators.rent.${isContractLower ? 'missingWithContract' : 'missingWithRent'}`, {
      amount: formatMoney(increaseByPercent(rentKurus, percent)),
    });
  }

  return {
    label: t('calculators.rent.latestRate'),
    value: formatPercent(latestRate.percent),
    message: getMessage(),
    period: formatMonth(latestRate.renewalMonth),
  };
}
