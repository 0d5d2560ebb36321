import { useLocalizer } from '../context/LocalizerContext';
import type { CalendarSaving } from '../hooks/useCalendarSaving';
import { Notice } from './Notice';
import { PermissionNotice } from './PermissionNotice';

/** Renders nothing unless `saving.failure` is set. */
export function CalendarNotice({ saving: { failure, action } }: { saving: CalendarSaving }) {
  const { t } = useLocalizer();
  if (failure === null) return null;
  const message = t(`calendarEvents.${failure}`);
  if (failure === 'denied') return <PermissionNotice message={message} />;
  return (
    <Notice
      tone={failure === 'failed' ? 'error' : 'warning'}
      message={message}
      action={{ label: t('common.retry'), onPress: action.onPress }}
    />
  );
}
