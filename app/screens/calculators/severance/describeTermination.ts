import type { SeveranceCap } from '../../../data/severanceCaps';
import type { ServiceLength } from '../../../domain/payroll/severance';
import type { TerminationPay } from '../../../domain/payroll/terminationPay';
import type { Localizer, Translate } from '../../../i18n/localizer';
import type { ResultText } from '../components/ResultCard';

/** The result while the input is incomplete. */
export function describeCap(
  { t, formatMoney, formatDateRange }: Localizer,
  cap: SeveranceCap,
  isOutdated: boolean,
): ResultText {
  return {
    label: t(`calculators.severance.${isOutdated ? 'latestCap' : 'cap'}`),
    value: formatMoney(cap.capKurus),
    message: t('calculators.severance.enterInput'),
    period: formatDateRange(cap),
  };
}

/** The result while a field is invalid. It has no figure that could be taken for the total. */
export function describeInvalidInput({ t }: Localizer): ResultText {
  return {
    label: t('calculators.severance.total'),
    value: '–',
    message: t('calculators.correctInput'),
    period: t('calculators.severance.service', { length: '–' }),
  };
}

/** Leaves out the units that are zero. */
function formatService(t: Translate, { years, months, days }: ServiceLength): string {
  const parts = [
    years > 0 && t('calculators.severance.yearCount', { count: years }),
    months > 0 && t('calculators.severance.monthCount', { count: months }),
    (days > 0 || years + months === 0) && t('common.dayCount', { count: days }),
  ];
  return parts.filter(Boolean).join(' ');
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
    period: t('calculators.severance.service', { length: formatService(t, service) }),
  };
}
