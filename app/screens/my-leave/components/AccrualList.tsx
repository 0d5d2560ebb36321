import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { LeaveBalance, LeaveYear } from '../../../domain/leave/leaveBalance';

function AccrualRow({ accrual, deductedDays, isNext }: LeaveYear & { isNext?: boolean }) {
  const { t, formatDate } = useLocalizer();
  const deduction = t('leave.explanation.spentInYear', { count: deductedDays });
  if (accrual.serviceYears === 0)
    return <ListRow title={t('leave.explanation.advanceTitle')} subtitle={deduction} />;

  return (
    <View accessible className="gap-0.5 py-3">
      <View className="flex-row gap-3">
        <Text weight="semibold" className="flex-1">
          {t('leave.explanation.creditTitle', {
            count: accrual.serviceYears,
            date: formatDate(accrual.date),
          })}
        </Text>
        <Text weight="semibold" color={isNext ? 'muted' : 'green-strong'}>
          +{t('common.dayCount', { count: accrual.days })}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="footnote" color="muted" className="flex-1">
          {t(`leave.explanation.bases.${accrual.basis}`)}
        </Text>
        {isNext && <Pill label={t('leave.explanation.nextCredit')} accent="blue" />}
      </View>
      {deductedDays > 0 && (
        <Text variant="footnote" color="muted">
          {deduction}
        </Text>
      )}
    </View>
  );
}

/** The next credit and every tracked one, latest first, each with the rule that sets it. */
export function AccrualList({ balance }: { balance: LeaveBalance }) {
  const { t } = useLocalizer();
  const leaveYears = balance.leaveYears
    .filter(({ accrual, deductedDays }) => accrual.days > 0 || deductedDays > 0)
    .reverse();
  return (
    <RowGroup title={t('leave.explanation.creditsTitle')}>
      <AccrualRow accrual={balance.nextAccrual} deductedDays={0} isNext />
      {leaveYears.map((leaveYear) => (
        <AccrualRow key={leaveYear.accrual.date} {...leaveYear} />
      ))}
    </RowGroup>
  );
}
