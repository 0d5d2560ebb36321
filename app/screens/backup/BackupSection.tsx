import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../context/LocalizerContext';
import { useAppState } from '../../context/StoreContext';
import { toIstanbulDate } from '../../utils/isoDate';
import { ActionRow } from './components/ActionRow';
import { ImportRow } from './components/ImportRow';
import { useBackupExport } from './useBackupExport';

export function BackupSection() {
  const { t, formatDate } = useLocalizer();
  const lastExportedAt = useAppState((state) => state.deviceData.lastExportedAt);
  const exportBackup = useBackupExport();
  const exportStatus =
    lastExportedAt === null
      ? t('backup.export.never')
      : t('backup.export.lastExported', {
          date: formatDate(toIstanbulDate(new Date(lastExportedAt))),
        });

  return (
    <RowGroup title={t('backup.title')}>
      <ActionRow
        icon="share-outline"
        title={t('backup.export.action')}
        subtitle={exportStatus}
        onPress={exportBackup}
      />
      <ImportRow />
    </RowGroup>
  );
}
