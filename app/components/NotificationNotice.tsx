import { useLocalizer } from '../context/LocalizerContext';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../hooks/useNotificationPermission';
import { Notice } from './Notice';
import { PermissionNotice } from './PermissionNotice';

/** Offers the prompt or the system settings while notifications are off; otherwise renders nothing. */
export function NotificationNotice({ message }: { message: string }) {
  const { t } = useLocalizer();
  const status = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const title = t('payments.permission.noticeTitle');

  if (status === 'denied') return <PermissionNotice title={title} message={message} />;
  if (status !== 'undetermined') return null;
  return (
    <Notice
      tone="info"
      icon="notifications"
      title={title}
      message={message}
      action={{ label: t('payments.permission.allow'), onPress: requestPermission }}
    />
  );
}
