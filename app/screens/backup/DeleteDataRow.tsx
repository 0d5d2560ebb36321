import { Button } from '../../components/Button';
import { useLocalizer } from '../../context/LocalizerContext';
import { DeletionRow } from './components/DeletionRow';
import { useBackupExport } from './useBackupExport';

export function DeleteDataRow() {
  const { t } = useLocalizer();
  const exportBackup = useBackupExport();
  return (
    <DeletionRow textGroup="deletion">
      <Button
        label={t('backup.deletion.exportFirst')}
        variant="secondary"
        icon="share-outline"
        className="mt-2"
        onPress={exportBackup}
      />
    </DeletionRow>
  );
}
