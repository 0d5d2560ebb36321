import { Notice } from '../../../components/Notice';
import { useLocalizer } from '../../../context/LocalizerContext';
import { isExcessCoveredByAccrual, type LeaveBalance } from '../../../domain/leave/leaveBalance';

/** Explains a negative balance, and the part of it that the next accrual covers or precedes. */
export function OverdraftNotice({ balance }: { balance: LeaveBalance }) {
  const { t, formatDate } = useLocalizer();
  const { remainingDays, daysAfterNextAccrual, nextAccrual } = balance;
  const sentences = [t('leave.balance.negative', { count: -remainingDays })];
  if (isExcessCoveredByAccrual(balance))
    sentences.push(
      t('leave.accrualCoversExcess', {
        date: formatDate(nextAccrual.date),
        count: nextAccrual.days,
      }),
    );
  else if (daysAfterNextAccrual > 0)
    sentences.push(t('leave.explanation.plannedAfterAccrual', { count: daysAfterNextAccrual }));
  return <Notice tone="warning" message={sentences.join(' ')} />;
}
