import type { IconName } from '../../../components/Icon';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { Opportunity } from '../../../domain/optimizer/opportunity';
import { type CalendarSaving, useCalendarSaving } from '../../../hooks/useCalendarSaving';

/** Returns the props of the control that saves `opportunities` to the calendar, and its state. */
export function useCalendarAction(
  opportunities: readonly Opportunity[],
): [action: { label: string; icon: IconName; onPress(): Promise<void> }, saving: CalendarSaving] {
  const { t } = useLocalizer();
  const saving = useCalendarSaving(opportunities);
  const action = {
    label: t(saving.isSaved ? 'calendarEvents.isSaved' : 'calendarEvents.save'),
    icon: saving.isSaved ? 'checkmark-circle' : 'calendar-outline',
    onPress: saving.saveToCalendar,
  } as const;
  return [action, saving];
}
