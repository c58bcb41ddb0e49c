import './theme.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/error-boundary';
import { useLaunch } from '@/features/lifecycle/hooks/use-launch';
import { AdaptersContext } from '@/hooks/use-adapters';
import { AppShell } from '@/navigation/app-shell';
import type { Adapters } from '@/services/adapters';
import { createStores } from '@/stores/create-stores';
import { StoresContext } from '@/stores/stores-context';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

export function App({ adapters, children }: AppProps): ReactElement {
  const [stores] = useState(() => createStores(adapters));
  const [queryClient] = useState(() => new QueryClient());
  const isReady = useLaunch(stores);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <StoresContext value={stores}>
              <QueryClientProvider client={queryClient}>
                <ErrorBoundary>{isReady && <AppShell>{children}</AppShell>}</ErrorBoundary>
              </QueryClientProvider>
            </StoresContext>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
