import { useNavigation } from '@react-navigation/native';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import {
  getFirstYearProgress,
  getRemainingShare,
  isFirstYearWithoutLeave,
} from '../../../domain/leave/leaveBalance';
import { useLeaveBalance } from '../../../hooks/useLeaveBalance';
import { getYear } from '../../../utils/isoDate';
import { EmptyStatCard, StatCard } from './StatCard';

const APPEARANCE = { icon: 'airplane-outline', accent: 'blue' } as const;

export function RemainingLeaveCard() {
  const { t, formatNumber, formatDate } = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const balance = useLeaveBalance();

  if (balance === null) {
    return (
      <EmptyStatCard
        {...APPEARANCE}
        title={t('leave.homeCard.title')}
        actionLabel={t('leave.setHireDate')}
        onPress={() => navigation.navigate('EmploymentDatesSettings')}
      />
    );
  }

  const openMyLeave = () => navigation.navigate('Tabs', { screen: 'MyLeave' });
  const date = formatDate(balance.nextAccrual.date, { currentYear: getYear(today) });

  if (isFirstYearWithoutLeave(balance)) {
    const { daysUntilAccrual, elapsedShare } = getFirstYearProgress(balance, today);
    return (
      <StatCard
        {...APPEARANCE}
        title={t('leave.homeCard.firstAccrualTitle')}
        value={formatNumber(daysUntilAccrual)}
        unit={t('leave.homeCard.daysUntil', { count: daysUntilAccrual })}
        progress={elapsedShare}
        caption={`${date} · ${t('common.dayCount', { count: balance.nextAccrual.days })}`}
        onPress={openMyLeave}
      />
    );
  }

  return (
    <StatCard
      {...APPEARANCE}
      title={t('leave.homeCard.title')}
      value={formatNumber(balance.remainingDays)}
      unit={t('leave.dayUnit', { count: balance.remainingDays })}
      progress={getRemainingShare(balance)}
      caption={t(`leave.homeCard.${balance.serviceYears === 0 ? 'firstAccrual' : 'nextAccrual'}`, {
        date,
      })}
      onPress={openMyLeave}
    />
  );
}
