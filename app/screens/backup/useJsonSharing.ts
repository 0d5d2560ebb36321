import { useLocalizer } from '../../context/LocalizerContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../hooks/useToast';

/** Returns a function that shares text as a JSON file. On failure it shows a toast and resolves to `false`. */
export function useJsonSharing() {
  const { backupFiles, fileSharer } = useServices();
  const { t } = useLocalizer();
  const showToast = useToast();

  return async (fileName: string, getText: () => string | Promise<string>): Promise<boolean> => {
    try {
      const uri = await backupFiles.writeTemporaryFile(await getText());
      await fileSharer.shareFile({ uri, fileName, mimeType: 'application/json' });
      return true;
    } catch {
      showToast({ tone: 'error', message: t('backup.export.failed') });
      return false;
    }
  };
}
