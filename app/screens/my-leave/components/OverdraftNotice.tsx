import { Notice } from '../../../components/Notice';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { LeaveBalance } from '../../../domain/leave/leaveBalance';

/** Explains a negative balance, and the part of it that the next accrual precedes. */
export function OverdraftNotice({ balance }: { balance: LeaveBalance }) {
  const { t } = useLocalizer();
  const sentences = [t('leave.balance.negative', { count: -balance.remainingDays })];
  if (balance.daysAfterNextAccrual > 0)
    sentences.push(
      t('leave.explanation.plannedAfterAccrual', { count: balance.daysAfterNextAccrual }),
    );
  return <Notice tone="warning" message={sentences.join(' ')} />;
}
