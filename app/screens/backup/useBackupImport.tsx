import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { LIMITS } from '../../domain/limits';
import type { UserData } from '../../domain/userData';
import { useRequestNotificationPermission } from '../../hooks/useNotificationPermission';
import { useToast } from '../../hooks/useToast';
import type { BackupFiles } from '../../services/backupFiles/BackupFiles';
import { parseBackup } from '../../store/backup';
import type { DocumentContent } from '../../store/dataDocument';
import { ImportPreviewSheet } from './components/ImportPreviewSheet';
import { ImportRefusalSheet } from './components/ImportRefusalSheet';
import type { ImportRefusal } from './importRefusal';
import { useCurrentTranslation } from './useCurrentTranslation';

/** Returns `null` when the user cancels the picker. */
async function readPickedBackup(
  backupFiles: BackupFiles,
): Promise<DocumentContent | { issue: ImportRefusal } | null> {
  try {
    const file = await backupFiles.pickFile(LIMITS.backupFileBytes);
    if (file.status === 'picked') return parseBackup(file.bytes);
    return file.status === 'tooLarge' ? { issue: { reason: 'fileTooLarge' } } : null;
  } catch {
    return { issue: { reason: 'unreadable' } };
  }
}

/** The import flow: pick, validate, confirm, replace and undo. The caller renders `importSheets`. */
export function useBackupImport() {
  const { backupFiles } = useServices();
  const store = useAppStore();
  const getTranslation = useCurrentTranslation();
  const showToast = useToast();
  const requestNotificationPermission = useRequestNotificationPermission();
  // A sheet keeps its content while it closes, so `openSheet` is separate state.
  const [openSheet, setOpenSheet] = useState<'preview' | 'refusal' | null>(null);
  const [backup, setBackup] = useState<DocumentContent | null>(null);
  const [refusal, setRefusal] = useState<ImportRefusal | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function pickBackup() {
    const result = await readPickedBackup(backupFiles);
    if (result === null) return;
    if ('issue' in result) setRefusal(result.issue);
    else setBackup(result);
    setOpenSheet('issue' in result ? 'refusal' : 'preview');
  }

  // An import can unmount the caller by changing the navigator, so undo uses no component state.
  async function undoImport(previousUserData: UserData) {
    if (await store.getState().replaceUserData(previousUserData))
      showToast({ message: getTranslation()('backup.import.undone') });
  }

  async function importUserData(userData: UserData) {
    const { loadStatus, userData: previousUserData, replaceUserData } = store.getState();
    if (!(await replaceUserData(userData))) return;
    closeSheet();
    // A new phone has not been asked yet, and would silently deliver none of the imported reminders.
    if (userData.paymentReminders.some(({ isActive }) => isActive))
      await requestNotificationPermission();
    const t = getTranslation();
    const undoAction = { label: t('common.undo'), onPress: () => undoImport(previousUserData) };
    showToast({
      message: t('backup.import.done'),
      action: loadStatus === 'ready' ? undoAction : undefined,
    });
  }

  const importSheets = (
    <>
      {backup && (
        <ImportPreviewSheet
          isOpen={openSheet === 'preview'}
          backup={backup}
          onConfirm={() => importUserData(backup.userData)}
          onClose={closeSheet}
        />
      )}
      {refusal && (
        <ImportRefusalSheet
          isOpen={openSheet === 'refusal'}
          refusal={refusal}
          onChooseAnother={pickBackup}
          onClose={closeSheet}
        />
      )}
    </>
  );

  return { pickBackup, importSheets };
}
