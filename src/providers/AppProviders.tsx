import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorScreen } from '../components/common/ErrorScreen';
import { ToastHost } from '../components/common/ToastHost';
import { DialogProvider } from '../components/modals/DialogProvider';
import { OverlayHost } from '../components/modals/Overlay';
import { createQueryClient } from '../hooks/queryClient';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { ThemeContext } from '../theme/ThemeContext';
import { themes } from '../theme/tokens';
import { DatabaseProvider } from './DatabaseProvider';
import { PreferencesProvider } from './PreferencesProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const systemTheme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeContext value={systemTheme}>
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <ErrorScreen cause="unexpected" onRetry={resetErrorBoundary} />
              )}
              onError={error => services.crashReporter.reportError(error, 'render')}
              onReset={() => queryClient.clear()}
            >
              <DatabaseProvider>
                <QueryClientProvider client={queryClient}>
                  <PreferencesProvider>
                    <OverlayHost>
                      <DialogProvider>{children}</DialogProvider>
                    </OverlayHost>
                    <ToastHost />
                  </PreferencesProvider>
                </QueryClientProvider>
              </DatabaseProvider>
            </ErrorBoundary>
          </ThemeContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
