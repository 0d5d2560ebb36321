import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { StoreMirrorProvider } from '../context/StoreContext';
import { PremiumGate } from '../screens/premium/PremiumGate';

interface LayoutProps {
  children: ReactElement;
}

/**
 * Mounts `children` at a low priority, in slices. A navigation then paints and starts its animation at
 * once, and a tab that loads in the background delays no tap.
 */
function DeferredMount({ children }: PropsWithChildren) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : <View className="flex-1 bg-background" />;
}

function DeferredWhileHidden({ children }: PropsWithChildren) {
  return <StoreMirrorProvider isHidden={!useIsFocused()}>{children}</StoreMirrorProvider>;
}

/** Home is the first paint, so it mounts at once. */
export function renderHomeLayout({ children }: LayoutProps) {
  return <DeferredWhileHidden>{children}</DeferredWhileHidden>;
}

export function renderTabLayout({ children }: LayoutProps) {
  return (
    <DeferredMount>
      <DeferredWhileHidden>{children}</DeferredWhileHidden>
    </DeferredMount>
  );
}

export function renderStackLayout({ children }: LayoutProps) {
  return <DeferredMount>{children}</DeferredMount>;
}

export function renderPremiumLayout({ children }: LayoutProps) {
  return (
    <DeferredMount>
      <PremiumGate>{children}</PremiumGate>
    </DeferredMount>
  );
}
