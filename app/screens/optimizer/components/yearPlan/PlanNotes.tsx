import { Footnote } from '../../../../components/Footnote';
import { Notice } from '../../../../components/Notice';
import { useLocalizer } from '../../../../context/LocalizerContext';
import { useUserData } from '../../../../context/StoreContext';
import { isBookingDates } from '../../../../domain/leave/leaveRecord';
import type { YearPlan } from '../../../../domain/optimizer/yearPlan';
import { getYear } from '../../../../utils/isoDate';
import type { OptimizerQuery } from '../../hooks/useOptimizerQuery';
import type { UpdateSettings } from '../../hooks/useOptimizerSettings';
import { PlanBalanceNotice } from './PlanBalanceNotice';

interface PlanNotesProps {
  plan: YearPlan;
  query: OptimizerQuery;
  updateSettings: UpdateSettings;
}

/** How the plan relates to the budget, the leave balance and the leave that is already booked. */
export function PlanNotes({
  plan,
  query: { year, today, budgetDays, strategy },
  updateSettings,
}: PlanNotesProps) {
  const { t } = useLocalizer();
  const hasBookedLeave = useUserData(({ leaveRecords }) =>
    leaveRecords.some(
      (record) => record.end > today && getYear(record.start) === year && isBookingDates(record),
    ),
  );
  const leftoverDays = budgetDays - plan.leaveDays;
  const mostDaysOffAction = {
    label: t('yearPlan.tryMostDaysOff'),
    onPress: () => updateSettings({ strategy: 'mostDaysOff' }),
  };

  return (
    <>
      <PlanBalanceNotice plan={plan} year={year} />
      {leftoverDays > 0 && (
        <Notice
          tone="info"
          title={t('yearPlan.leftover.title', { count: leftoverDays })}
          message={t('yearPlan.leftover.message')}
          action={strategy === 'mostDaysOff' ? undefined : mostDaysOffAction}
        />
      )}
      {hasBookedLeave && <Footnote>{t('yearPlan.plannedAround')}</Footnote>}
    </>
  );
}
