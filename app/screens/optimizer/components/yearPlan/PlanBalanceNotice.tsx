import { useMemo } from 'react';
import { Notice } from '../../../../components/Notice';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { useUserData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import {
  isAwaitingFirstCredit,
  isExcessCoveredByAccrual,
} from '../../../../domain/leave/leaveBalance';
import { toLeaveFields } from '../../../../domain/leave/opportunityRecords';
import type { YearPlan } from '../../../../domain/optimizer/yearPlan';
import { useBalanceCalculator } from '../../../../hooks/useLeaveBalance';
import { getYear } from '../../../../utils/isoDate';

/** Warns when adding `plan` takes leave in advance of the first credit or exceeds the balance. */
export function PlanBalanceNotice({ plan, year }: { plan: YearPlan; year: number }) {
  const { t, formatDate } = useLocalizer();
  const today = useToday();
  const calculateBalance = useBalanceCalculator();
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  const balanceAfter = useMemo(() => {
    const planRecords = plan.opportunities.map((opportunity) => ({
      ...toLeaveFields(opportunity),
      id: opportunity.id,
      createdAt: '',
    }));
    return calculateBalance([...records, ...planRecords]);
  }, [calculateBalance, records, plan]);
  if (balanceAfter === null) return null;

  const { remainingDays, nextAccrual } = balanceAfter;
  const date = formatDate(nextAccrual.date);
  const hasAdvanceLeave =
    isAwaitingFirstCredit(balanceAfter) &&
    plan.opportunities.some(({ leaveRange }) => leaveRange.start < nextAccrual.date);
  if (hasAdvanceLeave)
    return <Notice tone="warning" message={t('yearPlan.advanceLeave', { date })} />;

  // A later year has new leave credit, so today's balance does not limit it.
  if (remainingDays >= 0 || year !== getYear(today)) return null;
  const excess = t('yearPlan.overBalance', { count: -remainingDays });
  if (!isExcessCoveredByAccrual(balanceAfter)) return <Notice tone="warning" message={excess} />;
  const accrual = t('leave.accrualCoversExcess', { date, count: nextAccrual.days });
  return <Notice tone="info" message={`${excess} ${accrual}`} />;
}
