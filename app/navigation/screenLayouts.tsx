import { useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import { StoreMirrorProvider } from '../context/StoreContext';
import { PremiumGate } from '../screens/premium/PremiumGate';

interface LayoutProps {
  children: ReactElement;
}

/** A tab that loads in the background mounts at a low priority, so it delays no tap. */
function TabLayout({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const isLoaded = useDeferredValue(true, isFocused);
  return (
    <StoreMirrorProvider isHidden={!isFocused}>
      {(isLoaded || isFocused) && children}
    </StoreMirrorProvider>
  );
}

/** Mounts `children` one frame late, so the push animation starts without waiting for them. */
function StackLayout({ children }: PropsWithChildren) {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    const frame = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  return hasPainted ? children : <View className="flex-1 bg-background" />;
}

export function renderTabLayout({ children }: LayoutProps) {
  return <TabLayout>{children}</TabLayout>;
}

export function renderStackLayout({ children }: LayoutProps) {
  return <StackLayout>{children}</StackLayout>;
}

export function renderPremiumLayout({ children }: LayoutProps) {
  return (
    <StackLayout>
      <PremiumGate>{children}</PremiumGate>
    </StackLayout>
  );
}
