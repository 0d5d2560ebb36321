import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useLocalizer } from '../context/LocalizerContext';
import { useAppState } from '../context/StoreContext';
import { type ToastContent, useToast } from '../hooks/useToast';
import type { SaveFailure } from '../store/userDataStorage';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;
const SLIDE_DURATION_MS = 180;
/** The action moves under a message that would be narrower. */
const MINIMUM_MESSAGE_WIDTH = 130;

function ToastMessage({
  props: { message, tone, action },
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>) {
  const { fontScale } = useWindowDimensions();
  if (!isVisible) return null;

  function handleAction() {
    hide();
    return action?.onPress();
  }

  return (
    <View className="mx-4 min-h-[52px] flex-row flex-wrap items-center justify-end gap-x-2.5 self-stretch rounded-2xl bg-inverse px-4 py-1">
      <Icon
        name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
        color={tone === 'error' ? 'red' : 'green'}
      />
      <Text
        variant="footnote"
        weight="medium"
        color="on-inverse"
        className="flex-1 py-2"
        style={{ minWidth: MINIMUM_MESSAGE_WIDTH * fontScale }}
      >
        {message}
      </Text>
      {action && (
        <Touchable // The toast's swipe handler would take over a tap that moves slightly.
          cancelable={false}
          onPress={handleAction}
          className="min-h-11 min-w-11 items-center justify-center"
        >
          <Text weight="semibold" color="inverse-primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: (params) => <ToastMessage {...params} />,
  // The library renders this type, hidden, until the first toast.
  success: () => null,
};

/** Shows the toasts of `useToast`, and every failed write of the store. */
export function ToastHost() {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const showToast = useToast();
  const saveFailure = useAppState((state) => state.saveFailure);
  const showSaveFailure = useEffectEvent((reason: SaveFailure) =>
    showToast({ tone: 'error', message: t(`common.saveFailure.${reason}`) }),
  );

  useEffect(() => {
    if (saveFailure) showSaveFailure(saveFailure.reason);
  }, [saveFailure]);

  return (
    // The library itself avoids the keyboard on iOS only.
    <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : SLIDE_DURATION_MS }}
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
      />
    </KeyboardStickyView>
  );
}
