import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Figure } from '../../../components/Figure';
import { HeroCard } from '../../../components/HeroCard';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUserData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { LAST_HOLIDAY_YEAR } from '../../../data/holidays';
import { getNextHoliday, type Holiday } from '../../../domain/calendar/holidays';
import { findHolidayBridge } from '../../../domain/optimizer/holidayBridge';
import { useWidthClass } from '../../../hooks/useWidthClass';
import { useWorkCalendar } from '../../../hooks/useWorkCalendar';
import { countDaysBetween, getYear } from '../../../utils/isoDate';

/** Opens the holiday's best bridge, or the ranked list when it has none. */
function BridgeButton({ holiday }: { holiday: Holiday }) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const today = useToday();
  const calendar = useWorkCalendar();
  const bridgesEves = useUserData((userData) => userData.optimizerSettings.bridgesEves);
  const opportunity = useMemo(
    () => findHolidayBridge(calendar, holiday, { today, bridgesEves }),
    [calendar, holiday, today, bridgesEves],
  );

  function openBridge() {
    if (opportunity) navigation.navigate('OpportunityDetail', { opportunity });
    else navigation.navigate('Tabs', { screen: 'Optimizer' });
  }

  return (
    <Touchable
      onPress={openBridge}
      className="mt-3 min-h-11 flex-row items-center gap-2 rounded-xl bg-on-brand-shade px-3 py-2"
    >
      <Icon name="sparkles" size={16} color="on-brand" />
      <Text weight="semibold" color="on-brand" className="flex-1">
        {opportunity
          ? t('home.holiday.bridge', {
              leave: t('common.dayCount', { count: opportunity.leaveDays }),
              daysOff: t('common.dayCount', { count: opportunity.daysOff }),
            })
          : t('home.holiday.browse')}
      </Text>
      <Icon name="chevron-forward" size={18} color="on-brand" />
    </Touchable>
  );
}

export function NextHolidayCard() {
  const { t, formatNumber, formatDateRange } = useLocalizer();
  const today = useToday();
  const separator = useWidthClass() === 'minimal' ? '\n' : ' · ';
  const holiday = getNextHoliday(today);

  if (!holiday) {
    return (
      <Notice
        tone="warning"
        title={t('home.holiday.missingTitle')}
        message={t('home.holiday.missingMessage', { year: LAST_HOLIDAY_YEAR })}
      />
    );
  }

  const daysLeft = countDaysBetween(today, holiday.start);
  const dates = formatDateRange(holiday, { currentYear: getYear(today) });
  const isToday = daysLeft <= 0;
  return (
    <HeroCard>
      <Text color="on-brand-muted">
        {t(isToday ? 'home.holiday.greeting' : 'home.holiday.next')}
      </Text>
      {isToday ? (
        <Figure value={t('common.today')} color="on-brand" />
      ) : (
        <Figure
          value={formatNumber(daysLeft)}
          unit={t('home.daysLeft', { count: daysLeft })}
          color="on-brand"
        />
      )}
      <Text weight="semibold" color="on-brand">
        {`${t(`holidays.names.${holiday.id}`)}${separator}${dates}`}
      </Text>
      <BridgeButton holiday={holiday} />
    </HeroCard>
  );
}
