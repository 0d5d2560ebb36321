import { ListRow } from '../../../components/ListRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useServices } from '../../../context/ServicesContext';
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from '../../../hooks/useNotificationPermission';

export function NotificationRow() {
  const { t } = useLocalizer();
  const { system } = useServices();
  const status = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  return (
    <ListRow
      icon={status === 'denied' ? 'notifications-off-outline' : 'notifications-outline'}
      accent="amber"
      title={t('payments.permission.title')}
      subtitle={status === null ? undefined : t(`payments.permission.${status}`)}
      onPress={status === 'undetermined' ? requestPermission : system.openSettings}
    />
  );
}
