import type { SocketOpener } from '@roamtab/protocol';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '../api/queryClient';
import { initializeI18n } from '../i18n';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { DeviceServices } from '../services/deviceServices';
import { ServicesContext } from '../services/services';
import { useSessionStore } from '../store/sessionStore';
import { useTheme } from '../theme';
import { createServices } from './createServices';
import { ErrorBoundary } from './ErrorBoundary';
import { SignedInApp } from './SignedInApp';
import { startServices } from './startServices';

export interface AppProps {
  deviceServices: DeviceServices;
  relayUrl: string;
  /** Defaults to the platform's WebSocket. */
  openSocket?: SocketOpener;
}

export function App({ deviceServices, relayUrl, openSocket }: AppProps): ReactElement {
  const { colors, isDark } = useTheme();
  const sessionStatus = useSessionStore(state => state.status);
  const [queryClient] = useState(createQueryClient);
  const [services] = useState(() => {
    initializeI18n(deviceServices.deviceInfo.languageTag);
    return createServices(deviceServices, relayUrl, openSocket);
  });
  // The stores outlive this component when Android recreates its activity, and hold the old session
  // until `startServices` resets them.
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const stopServices = startServices(services, queryClient);
    setIsStarted(true);
    return stopServices;
  }, [services, queryClient]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary>
                {isStarted && sessionStatus === 'signed_in' && <SignedInApp />}
                {isStarted && sessionStatus === 'signed_out' && <SignInScreen />}
              </ErrorBoundary>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
