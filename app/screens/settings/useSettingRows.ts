import { useNavigation } from '@react-navigation/native';
import type { ListRowProps } from '../../components/ListRow';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import type { MarkedList } from '../../domain/calendar/markedDates';
import { useCurrentSalary } from '../../hooks/useCurrentSalary';
import { MARKED_LIST_STYLES } from './markedListStyles';
import {
  describeDates,
  describeEmployerPolicy,
  describePaydayRule,
  describeProfile,
  describeSchedule,
} from './settingSummaries';

/** Returns the rows of Settings that open another screen, by group. */
export function useSettingRows(): Record<'profile' | 'leave' | 'about', ListRowProps[]> {
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const { navigate } = useNavigation();
  const userData = useUserData((data) => data);
  const { profile } = userData;
  const salary = useCurrentSalary();

  function createMarkedListRow(list: MarkedList): ListRowProps {
    const count = userData[list].length;
    return {
      title: t(`settings.markedDates.${list}.title`),
      subtitle: count === 0 ? t('settings.markedDates.none') : t('common.dayCount', { count }),
      ...MARKED_LIST_STYLES[list],
      onPress: () => navigate('MarkedDates', { list }),
    };
  }

  return {
    profile: [
      {
        title: t('settings.profile.title'),
        subtitle: describeProfile(localizer, profile),
        subtitleLineLimit: 2,
        icon: 'person-outline',
        onPress: () => navigate('ProfileSettings'),
      },
      {
        title: t('settings.dates.title'),
        subtitle: describeDates(localizer, profile),
        icon: 'ribbon-outline',
        accent: 'violet',
        onPress: () => navigate('EmploymentDatesSettings'),
      },
      {
        title: t('settings.payday.title'),
        subtitle: describePaydayRule(localizer, profile.paydayRule),
        icon: 'cash-outline',
        accent: 'green',
        onPress: () => navigate('PaydaySettings'),
      },
      {
        title: t('settings.salary.title'),
        subtitle: salary ? formatMoney(salary.netKurus) : t('common.notSet'),
        icon: 'wallet-outline',
        accent: 'amber',
        onPress: () => navigate('SalarySettings'),
      },
    ],
    leave: [
      {
        title: t('settings.schedule.title'),
        subtitle: describeSchedule(localizer, profile.schedule),
        icon: 'calendar-outline',
        onPress: () => navigate('ScheduleSettings'),
      },
      {
        title: t('settings.employer.title'),
        subtitle: describeEmployerPolicy(localizer, userData.employerPolicy),
        icon: 'briefcase-outline',
        accent: 'violet',
        onPress: () => navigate('EmployerSettings'),
      },
      createMarkedListRow('companyDaysOff'),
      createMarkedListRow('blockedDates'),
    ],
    about: [
      {
        title: t('settings.links.referenceData.title'),
        subtitle: t('settings.links.referenceData.subtitle'),
        icon: 'library-outline',
        onPress: () => navigate('ReferenceData'),
      },
      {
        title: t('backup.privacy.title'),
        subtitle: t('settings.links.privacy.subtitle'),
        icon: 'shield-checkmark-outline',
        accent: 'green',
        onPress: () => navigate('Privacy'),
      },
      {
        title: t('backup.about.title'),
        subtitle: t('settings.links.about.subtitle'),
        icon: 'information-circle-outline',
        accent: 'gray',
        onPress: () => navigate('About'),
      },
    ],
  };
}
