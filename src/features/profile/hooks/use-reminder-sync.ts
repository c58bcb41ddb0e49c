import { useEffect } from 'react';

import { useShowToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';
import { useDeviceStore, useSettingsStore, useStores } from '@/stores/stores-context';

import { useSaveSettings } from './use-save-settings';

/** Reads the permission at launch and on foreground, and schedules the reminder once it may. */
export function useReminderSync(): void {
  const { notifier } = useAdapters();
  const { device } = useStores();
  const showToast = useShowToast();
  const saveSettings = useSaveSettings();
  const isForeground = useDeviceStore((state) => state.isForeground);
  const isGranted = useDeviceStore((state) => state.notificationPermission === 'granted');
  const notificationsOn = useSettingsStore((state) => state.settings.notificationsOn);
  const time = useSettingsStore((state) => state.settings.promptTime);

  useEffect(() => {
    if (!isForeground) return;
    void notifier
      .getPermission()
      .then((notificationPermission) => device.setState({ notificationPermission }));
  }, [device, isForeground, notifier]);

  useEffect(() => {
    if (!notificationsOn || !isGranted) return;
    notifier.schedule(time).catch(() => {
      saveSettings({ notificationsOn: false });
      showToast('The reminder could not be set. Try again.', 'failure');
    });
  }, [isGranted, notificationsOn, notifier, saveSettings, showToast, time]);
}
