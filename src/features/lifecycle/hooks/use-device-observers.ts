import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/hooks/use-adapters';
import { useStores } from '@/stores/stores-context';
import { getLocalDate } from '@/utils/format-date';

/** Polling notices midnight, a changed clock and a changed time zone alike. */
const DATE_POLL_INTERVAL_MS = 15_000;

/** Mirrors connectivity, foreground state and the local date into the device store. */
export function useDeviceObservers(): void {
  const { connectivity } = useAdapters();
  const { device } = useStores();

  useEffect(
    () => connectivity.subscribe((isOnline) => device.setState({ isOnline })),
    [connectivity, device],
  );

  useEffect(() => {
    const timer = setInterval(
      () => device.setState({ localDate: getLocalDate() }),
      DATE_POLL_INTERVAL_MS,
    );
    const subscription = AppState.addEventListener('change', (appState) =>
      device.setState({ isForeground: appState !== 'background', localDate: getLocalDate() }),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [device]);
}
