import '../global.css';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { LocalizerProvider } from './context/LocalizerContext';
import { RateContext } from './context/RateContext';
import { ServicesContext, useServices } from './context/ServicesContext';
import { StoreProvider, useAppState } from './context/StoreContext';
import { ThemeProvider, useTheme } from './context/ThemeContext';
import { TodayProvider } from './context/TodayContext';
import { useAppFonts } from './hooks/useAppFonts';
import { AppNavigator } from './navigation/AppNavigator';
import { RecoveryScreen } from './screens/backup/RecoveryScreen';
import type { Services } from './services/Services';
import { createAppStore } from './store/appStore';
import { createRateStore } from './store/rateStore';

interface AppProps {
  services: Services;
  initialNavigationState?: InitialState;
}

/** Renders nothing, under the splash screen, until the data and the fonts have loaded. */
function AppContent({ initialNavigationState }: Omit<AppProps, 'services'>) {
  const { system } = useServices();
  const { colorScheme } = useTheme();
  const loadStatus = useAppState((state) => state.loadStatus);
  const isReady = useAppFonts() && loadStatus !== 'loading';

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        {loadStatus === 'ready' ? (
          <AppNavigator initialState={initialNavigationState} />
        ) : (
          <BottomSheetModalProvider>
            <RecoveryScreen />
          </BottomSheetModalProvider>
        )}
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}

export function App({ services, initialNavigationState }: AppProps) {
  const [store] = useState(() => createAppStore(services.storage));
  const [rateStore] = useState(() => createRateStore(store, services.rateSource));

  useEffect(() => {
    void store.getState().load();
  }, [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <RateContext value={rateStore}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <TodayProvider>
                  <LocalizerProvider>
                    <ThemeProvider>
                      <AppContent initialNavigationState={initialNavigationState} />
                    </ThemeProvider>
                  </LocalizerProvider>
                </TodayProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </RateContext>
      </StoreProvider>
    </ServicesContext>
  );
}
