import { useLocalizer } from '../../../context/LocalizerContext';
import { useBackupImport } from '../useBackupImport';
import { ActionRow } from './ActionRow';

export function ImportRow() {
  const { t } = useLocalizer();
  const { pickBackup, importSheets } = useBackupImport();
  return (
    <>
      <ActionRow
        icon="download-outline"
        accent="green"
        title={t('backup.import.action')}
        subtitle={t('backup.import.subtitle')}
        onPress={pickBackup}
      />
      {importSheets}
    </>
  );
}
