import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// The library's own mock never calls `onDismiss`, so a sheet would stay open.

export function BottomSheetModal({ ref, onDismiss, children }) {
  useImperativeHandle(ref, () => ({ present: () => undefined, dismiss: onDismiss }));
  return children;
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetScrollView = View;
