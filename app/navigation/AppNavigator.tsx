import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useLocalizer } from '../context/LocalizerContext';
import { useTheme } from '../context/ThemeContext';
import { useEntitlementSync } from '../hooks/useEntitlementSync';
import { useNotificationSync } from '../hooks/useNotificationSync';
import { useRateRefresh } from '../hooks/useRateRefresh';
import { RootStack } from './RootStack';
import { useNotificationNavigation } from './useNotificationNavigation';

/** Keeps the device and the store in step. It renders nothing, so its updates re-render no screen. */
function BackgroundTasks() {
  useEntitlementSync();
  useRateRefresh();
  useNotificationSync();
  useNotificationNavigation();
  return null;
}

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.foreground,
        border: colors.border,
        notification: colors.red,
      },
    }),
    [colors, colorScheme],
  );
}

export function AppNavigator({ initialState }: { initialState?: InitialState }) {
  const { t } = useLocalizer();
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <RootStack />
      </BottomSheetModalProvider>
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
