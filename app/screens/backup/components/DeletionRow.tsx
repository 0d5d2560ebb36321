import { type PropsWithChildren, useState } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Footnote } from '../../../components/Footnote';
import { ListRow } from '../../../components/ListRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useAppState } from '../../../context/StoreContext';
import { useToast } from '../../../hooks/useToast';
import { useCurrentTranslation } from '../useCurrentTranslation';

interface DeletionRowProps extends PropsWithChildren {
  textGroup: 'deletion' | 'freshStart';
}

/** Deletes all data after confirmation, so the app shows onboarding. `children` go in the sheet. */
export function DeletionRow({ textGroup, children }: DeletionRowProps) {
  const { t } = useLocalizer();
  const getTranslation = useCurrentTranslation();
  const showToast = useToast();
  const deleteAllData = useAppState((state) => state.deleteAllData);
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    if (await deleteAllData()) showToast({ message: getTranslation()('backup.deletion.done') });
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t(`backup.${textGroup}.action`)}
        subtitle={t(`backup.${textGroup}.subtitle`)}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`backup.${textGroup}.title`)}
        message={t(`backup.${textGroup}.message`)}
        confirmLabel={t(`backup.${textGroup}.confirm`)}
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      >
        <Footnote icon="notifications-off-outline">{t('backup.deletion.notifications')}</Footnote>
        <Footnote icon="calendar-outline">{t('backup.deletion.calendar')}</Footnote>
        <Footnote icon="star-outline">{t('backup.deletion.premium')}</Footnote>
        {children}
      </ConfirmSheet>
    </>
  );
}
