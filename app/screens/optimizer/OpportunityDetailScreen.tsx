import { useMemo } from 'react';
import { CalendarNotice } from '../../components/CalendarNotice';
import { QuickActions } from '../../components/QuickActions';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import { findReturnDate } from '../../domain/leave/adjacentLeave';
import { useCalendarSaving } from '../../hooks/useCalendarSaving';
import { useWorkCalendar } from '../../hooks/useWorkCalendar';
import type { ScreenProps } from '../../routes';
import { getBreakName } from './breakText';
import { AddToLeaveFooter } from './components/detail/AddToLeaveFooter';
import { OpportunityCalendar } from './components/detail/OpportunityCalendar';
import { OpportunityDates } from './components/detail/OpportunityDates';
import { OpportunityHero } from './components/detail/OpportunityHero';

export function OpportunityDetailScreen({ navigation, route }: ScreenProps<'OpportunityDetail'>) {
  const { opportunity } = route.params;
  const localizer = useLocalizer();
  const calendar = useWorkCalendar();
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  const opportunities = useMemo(() => [opportunity], [opportunity]);
  const calendarSaving = useCalendarSaving(opportunities);
  const { t } = localizer;
  const { leaveRange } = opportunity;
  const returnDate = findReturnDate(calendar, records, leaveRange.end);

  return (
    <Screen
      header={<ScreenHeader title={getBreakName(localizer, opportunity)} />}
      footer={<AddToLeaveFooter opportunities={opportunities} />}
    >
      <OpportunityHero opportunity={opportunity} />
      <OpportunityCalendar calendar={calendar} opportunity={opportunity} returnDate={returnDate} />
      <OpportunityDates calendar={calendar} opportunity={opportunity} returnDate={returnDate} />
      <CalendarNotice saving={calendarSaving} />
      <QuickActions
        actions={[
          { ...calendarSaving.action, accent: 'green' },
          {
            label: t('optimizer.detail.makeLetter'),
            icon: 'document-text-outline',
            accent: 'violet',
            onPress: () => navigation.navigate('LetterPreview', { leaveRange }),
          },
          {
            label: t('optimizer.detail.shareImage'),
            icon: 'image-outline',
            accent: 'amber',
            onPress: () => navigation.navigate('StoryImage', { opportunities }),
          },
        ]}
      />
    </Screen>
  );
}
