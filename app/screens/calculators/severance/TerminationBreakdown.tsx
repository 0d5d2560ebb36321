import { useLocalizer } from '../../../context/LocalizerContext';
import type { TerminationInput, TerminationPay } from '../../../domain/payroll/terminationPay';
import { PaymentCard } from './PaymentCard';

interface TerminationBreakdownProps {
  input: TerminationInput;
  pay: TerminationPay;
}

export function TerminationBreakdown({ input, pay }: TerminationBreakdownProps) {
  const { t, formatMoney } = useLocalizer();

  function describeSeverance() {
    if (pay.severanceStatus !== 'due') return t(`calculators.severance.${pay.severanceStatus}`);
    const cappedKey = pay.isLowerBound ? 'cappedAtLatest' : 'capped';
    return t(`calculators.severance.${pay.isCapped ? cappedKey : 'uncapped'}`, {
      amount: formatMoney(pay.yearlySeveranceKurus),
    });
  }

  function describeNotice() {
    if (input.reason !== 'dismissal') return t('calculators.severance.reasonExcluded');
    return t(`calculators.severance.${pay.notice ? 'noticeWeeks' : 'noticeWorked'}`, {
      count: pay.noticeWeeks,
    });
  }

  return (
    <>
      <PaymentCard
        icon="briefcase-outline"
        accent="amber"
        title={t('calculators.titles.severance')}
        subtitle={describeSeverance()}
        payment={pay.severance}
      />
      <PaymentCard
        icon="megaphone-outline"
        accent="violet"
        title={t('calculators.severance.notice')}
        subtitle={describeNotice()}
        payment={pay.notice}
      />
      <PaymentCard
        icon="airplane-outline"
        accent="blue"
        title={t('calculators.severance.unusedLeave')}
        subtitle={
          pay.unusedLeave
            ? t('calculators.severance.leavePay', { count: input.unusedLeaveDays })
            : t('calculators.severance.noUnusedLeave')
        }
        payment={pay.unusedLeave}
      />
    </>
  );
}
