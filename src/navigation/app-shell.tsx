import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { SheetProvider } from '@/components/ui/sheet-provider';
import { ToastProvider } from '@/components/ui/toast';
import { useContentSync } from '@/features/lifecycle/hooks/use-content-sync';
import { useDeviceObservers } from '@/features/lifecycle/hooks/use-device-observers';
import { useNavigationTheme } from '@/features/lifecycle/hooks/use-navigation-theme';
import { useReminderSync } from '@/features/profile/hooks/use-reminder-sync';
import { useEntitlementSync } from '@/features/subscription/hooks/use-entitlement-sync';
import { useAdapters } from '@/hooks/use-adapters';

import { RootNavigator } from './root-navigator';
import type { RootStackParamList } from './routes';

/** A leaf component, so that its subscriptions never re-render the navigator. */
function BackgroundSync(): null {
  useDeviceObservers();
  useEntitlementSync();
  useContentSync();
  useReminderSync();
  return null;
}

export function AppShell({ children }: PropsWithChildren): ReactElement {
  const { notifier } = useAdapters();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const theme = useNavigationTheme();

  useEffect(
    () =>
      notifier.subscribeToTaps(() =>
        navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true }),
      ),
    [navigationRef, notifier],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <ToastProvider>
        <SheetProvider>
          <BackgroundSync />
          <RootNavigator />
          {children}
        </SheetProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
