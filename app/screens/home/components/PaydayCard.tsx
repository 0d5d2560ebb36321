import { useNavigation } from '@react-navigation/native';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUserData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { getLatestPayday, getNextPayday } from '../../../domain/payday/payday';
import { countDaysBetween, getYear } from '../../../utils/isoDate';
import { EmptyStatCard, StatCard } from './StatCard';

export function PaydayCard() {
  const { t, formatNumber, formatDate } = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const rule = useUserData((userData) => userData.profile.paydayRule);
  const cardProps = {
    icon: 'cash-outline',
    accent: 'green',
    title: t('home.payday.title'),
    onPress: () => navigation.navigate('PaydaySettings'),
  } as const;

  if (!rule) return <EmptyStatCard {...cardProps} actionLabel={t('home.payday.set')} />;

  const { date, nominalDate } = getNextPayday(rule, today);
  const daysLeft = countDaysBetween(today, date);
  const dateText = formatDate(date, { currentYear: getYear(date), showsWeekday: true });
  const movedNote = t('home.payday.moved', {
    date: formatDate(nominalDate, { currentYear: getYear(nominalDate) }),
  });
  const caption = date === nominalDate ? dateText : `${dateText}\n${movedNote}`;

  if (daysLeft === 0)
    return <StatCard {...cardProps} value={t('common.today')} progress={1} caption={caption} />;

  const periodDays = countDaysBetween(getLatestPayday(rule, today).date, date);
  return (
    <StatCard
      {...cardProps}
      value={formatNumber(daysLeft)}
      unit={t('home.daysLeft', { count: daysLeft })}
      progress={1 - daysLeft / periodDays}
      caption={caption}
    />
  );
}
