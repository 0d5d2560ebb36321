import { useLocalizer } from '../context/LocalizerContext';
import { useServices } from '../context/ServicesContext';
import { Notice } from './Notice';

/** Explains a denied permission and links to the system settings. */
export function PermissionNotice({ title, message }: { title?: string; message: string }) {
  const { t } = useLocalizer();
  const { system } = useServices();
  return (
    <Notice
      tone="warning"
      title={title}
      message={message}
      action={{ label: t('common.openSettings'), onPress: system.openSettings }}
    />
  );
}
