import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalizer } from '../context/LocalizerContext';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { hideToast } from '../hooks/useToast';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  /** The user dismissed the sheet. */
  onClose(): void;
}

const ANIMATION = { duration: 220 };

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useLocalizer();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.dismissSheet')}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View style={style} pointerEvents="none">
      <View className="flex-1 rounded-t-3xl bg-surface" />
    </View>
  );
}

/** VoiceOver ignores the siblings of a modal view: here, the screen behind the sheet. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}

function SheetHandle() {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-gray-soft" />;
}

/**
 * A bottom sheet as tall as its content. It renders through a portal at the root of the app, outside
 * the screen's navigation context. Text input belongs on a screen, not in a sheet.
 */
export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  // The modal is mounted from opening until its closing animation ends.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isOpen) return modalRef.current?.dismiss();
    Keyboard.dismiss();
    // A toast would cover the sheet's buttons.
    hideToast();
    modalRef.current?.present();
  }, [isOpen]);

  useAndroidBack(isOpen, onClose);

  function handleDismiss() {
    setIsMounted(false);
    if (isOpen) onClose();
  }

  if (!isMounted) return null;
  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 16}
      animationConfigs={ANIMATION}
      // Dragging the content would take vertical gestures from a native picker inside it.
      enableContentPanningGesture={false}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center gap-3">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
