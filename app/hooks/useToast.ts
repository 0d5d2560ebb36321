import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress(): unknown };
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** Returns a function that shows a toast. One with an action or an error stays longer. */
export function useToast(): (content: ToastContent) => void {
  return useCallback((content) => {
    const isLong = content.action !== undefined || content.tone === 'error';
    Toast.show({
      type: 'message',
      props: content,
      visibilityTime: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    });
    AccessibilityInfo.announceForAccessibility(content.message);
  }, []);
}

export function hideToast(): void {
  Toast.hide();
}
