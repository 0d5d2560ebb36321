import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DividedList } from '../../../components/DividedList';
import { Footnote } from '../../../components/Footnote';
import type { SheetProps } from '../../../components/Sheet';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useAppState } from '../../../context/StoreContext';
import type { AppState } from '../../../store/appStore';
import type { DocumentContent } from '../../../store/dataDocument';
import { RECORD_LISTS, type RecordList } from '../../../store/userDataValidation';
import { toIstanbulDate } from '../../../utils/isoDate';

interface ImportPreviewSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  backup: DocumentContent;
  onConfirm(): unknown;
}

/** Classifies the data that an import would replace. */
function getStoredDataKind({ loadStatus, userData }: AppState) {
  if (loadStatus !== 'ready') return 'unreadable';
  return userData.createdAt === null ? 'empty' : 'existing';
}

export function ImportPreviewSheet({ backup, ...sheetProps }: ImportPreviewSheetProps) {
  const { t, formatDate, formatNumber } = useLocalizer();
  const storedDataKind = useAppState(getStoredDataKind);
  const currentUserData = useAppState((state) => state.userData);
  const hasCalendarEvents = useAppState((state) => state.deviceData.calendarEvents.length > 0);
  const { exportedAt, userData } = backup;

  function formatCount(list: RecordList) {
    const imported = formatNumber(userData[list].length);
    if (storedDataKind !== 'existing') return imported;
    return `${formatNumber(currentUserData[list].length)} → ${imported}`;
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('backup.import.title')}
      message={t(`backup.import.message.${storedDataKind}`)}
      confirmLabel={t(`backup.import.confirm.${storedDataKind}`)}
      isDestructive={storedDataKind === 'unreadable'}
    >
      <DividedList>
        {exportedAt !== null && (
          <ValueRow
            label={t('backup.import.exportedAt')}
            value={formatDate(toIstanbulDate(new Date(exportedAt)))}
          />
        )}
        {userData.profile.fullName !== null && (
          <ValueRow label={t('backup.import.fullName')} value={userData.profile.fullName} />
        )}
        {RECORD_LISTS.map((list) => (
          <ValueRow key={list} label={t(`backup.lists.${list}`)} value={formatCount(list)} />
        ))}
      </DividedList>
      {storedDataKind === 'existing' && <Footnote>{t('backup.import.countLegend')}</Footnote>}
      {hasCalendarEvents && (
        <Footnote icon="calendar-outline">{t('backup.import.calendarEvents')}</Footnote>
      )}
    </ConfirmSheet>
  );
}
