import { useMemo, useState } from 'react';
import { useLocalizer } from '../context/LocalizerContext';
import { useUserData } from '../context/StoreContext';
import { findOpportunityRecord, toLeaveFields } from '../domain/leave/opportunityRecords';
import type { EventLeave } from '../domain/leave/savedCalendarEvent';
import type { Opportunity } from '../domain/optimizer/opportunity';
import type { CalendarFailure } from '../store/leaveEventWriter';
import { useLeaveEvents } from './useLeaveEvents';
import { useToast } from './useToast';
import { useWorkCalendar } from './useWorkCalendar';

export interface CalendarSaving {
  isSaved: boolean;
  failure: CalendarFailure | null;
  /** The props of the control. A press saves one event per leave; another press rewrites the same events. */
  action: {
    label: string;
    icon: 'checkmark-circle' | 'calendar-outline';
    onPress(): Promise<void>;
  };
}

/** `prepareLeaves` runs at the tap and gives the leaves to save; `null` stops the save. */
export function useLeaveCalendarSaving(
  leaves: readonly EventLeave[],
  prepareLeaves: () => Promise<readonly EventLeave[] | null> = async () => leaves,
): CalendarSaving {
  const { t } = useLocalizer();
  const showToast = useToast();
  const { hasEvent, saveEvent } = useLeaveEvents();
  const [failure, setFailure] = useState<CalendarFailure | null>(null);

  async function saveToCalendar() {
    const latestLeaves = await prepareLeaves();
    if (latestLeaves === null) return;
    for (const leave of latestLeaves) {
      const saveFailure = await saveEvent(leave);
      if (saveFailure) return setFailure(saveFailure);
    }
    setFailure(null);
    showToast({ message: t('calendarEvents.saved', { count: latestLeaves.length }) });
  }

  const isSaved = leaves.length > 0 && leaves.every(hasEvent);
  return {
    isSaved,
    failure,
    action: {
      label: t(isSaved ? 'calendarEvents.isSaved' : 'calendarEvents.save'),
      icon: isSaved ? 'checkmark-circle' : 'calendar-outline',
      onPress: saveToCalendar,
    },
  };
}

export function useCalendarSaving(opportunities: readonly Opportunity[]): CalendarSaving {
  const calendar = useWorkCalendar();
  const records = useUserData(({ leaveRecords }) => leaveRecords);
  const leaves = useMemo(
    () =>
      opportunities.map(
        (opportunity) =>
          findOpportunityRecord(calendar, records, opportunity) ?? toLeaveFields(opportunity),
      ),
    [calendar, records, opportunities],
  );
  return useLeaveCalendarSaving(leaves);
}
