import type { SeveranceCap } from '../../../data/severanceCaps';
import type { TerminationPay } from '../../../domain/payroll/terminationPay';
import type { Localizer } from '../../../i18n/localizer';
import type { ResultText } from '../components/ResultCard';

/** The result while the input is incomplete. */
export function describeCap(
  { t, formatMoney, formatDateRange }: Localizer,
  cap: SeveranceCap,
  { isOutdated, hasError }: { isOutdated: boolean; hasError: boolean },
): ResultText {
  return {
    label: t(`calculators.severance.${isOutdated ? 'latestCap' : 'cap'}`),
    value: formatMoney(cap.capKurus),
    message: t(hasError ? 'calculators.correctInput' : 'calculators.severance.enterInput'),
    period: formatDateRange(cap),
  };
}

export function describeTerminationPay(
  { t, formatMoney }: Localizer,
  { service, totalNetKurus, isLowerBound }: TerminationPay,
): ResultText {
  const exactMessageKey = totalNetKurus > 0 ? 'includedPayments' : 'nothingOwed';
  return {
    label: t(`calculators.severance.${isLowerBound ? 'totalAtLeast' : 'total'}`),
    value: formatMoney(totalNetKurus),
    message: t(`calculators.severance.${isLowerBound ? 'lowerBound' : exactMessageKey}`),
    period: t('calculators.severance.service', {
      years: t('calculators.severance.yearCount', { count: service.years }),
      months: t('calculators.severance.monthCount', { count: service.months }),
      days: t('common.dayCount', { count: service.days }),
    }),
  };
}
