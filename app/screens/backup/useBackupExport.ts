import { useLocalizer } from '../../context/LocalizerContext';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { serializeBackup } from '../../store/backup';
import { toIstanbulDate } from '../../utils/isoDate';
import { useJsonSharing } from './useJsonSharing';

/** Returns a function that shares a backup and records the time of the export. */
export function useBackupExport(): () => Promise<void> {
  const { clock } = useServices();
  const { t } = useLocalizer();
  const store = useAppStore();
  const shareJson = useJsonSharing();

  return async () => {
    const now = clock.getNow();
    const { userData, updateDeviceData } = store.getState();
    const fileName = t('backup.export.fileName', { date: toIstanbulDate(now) });
    if (await shareJson(fileName, () => serializeBackup(userData, now)))
      await updateDeviceData('lastExportedAt', () => now.toISOString());
  };
}
