import { Button } from '../../components/Button';
import { useLocalizer } from '../../context/LocalizerContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useBackupImport } from './useBackupImport';

export function ImportBackupButton() {
  const { t } = useLocalizer();
  const { pickBackup, importSheets } = useBackupImport();
  const [handlePress, isPending] = useExclusiveAction(pickBackup);
  return (
    <>
      <Button
        label={t('backup.import.action')}
        variant="plain"
        isLoading={isPending}
        onPress={handlePress}
      />
      {importSheets}
    </>
  );
}
