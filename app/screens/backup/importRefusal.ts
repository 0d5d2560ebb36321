import { LIMITS } from '../../domain/limits';
import type { Translate } from '../../i18n/localizer';
import type { BackupIssue } from '../../store/backup';

export type ImportRefusal = BackupIssue | { reason: 'unreadable' | 'fileTooLarge' };

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function describeRefusal(refusal: ImportRefusal, t: Translate): string {
  switch (refusal.reason) {
    case 'fileTooLarge':
      return t('backup.refusal.fileTooLarge', {
        count: LIMITS.backupFileBytes / BYTES_PER_MEGABYTE,
      });
    case 'overLimit':
      return t('backup.refusal.overLimit', {
        list: t(`backup.lists.${refusal.list}`),
        count: refusal.maximum,
      });
    case 'duplicateId':
    case 'invalidRecord': {
      const record = { list: t(`backup.lists.${refusal.list}`), number: refusal.index + 1 };
      return refusal.reason === 'invalidRecord' && refusal.field !== null
        ? t('backup.refusal.invalidRecordField', { ...record, field: refusal.field })
        : t(`backup.refusal.${refusal.reason}`, record);
    }
    case 'invalidField':
      return t('backup.refusal.invalidField', { field: refusal.field });
    default:
      return t(`backup.refusal.${refusal.reason}`);
  }
}
