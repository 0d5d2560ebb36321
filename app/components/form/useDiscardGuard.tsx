import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useLocalizer } from '../../context/LocalizerContext';
import { ConfirmSheet } from '../ConfirmSheet';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardSheet: ReactElement;
  /** Goes back without asking, after a save or a deletion. A second call does nothing. */
  closeForm(): void;
}

/** Asks before the back button, the back gesture or Android's back key discards unsaved input. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function closeForm() {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.goBack();
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const discardSheet = (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, closeForm };
}
