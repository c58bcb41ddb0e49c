import { useShowToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';
import { useDeviceStore, useSettingsStore, useStores } from '@/stores/stores-context';

import { getReminderStatus, type ReminderStatus } from '../utils/reminder-status';
import { useSaveSettings } from './use-save-settings';

export interface Reminder {
  status: ReminderStatus;
  time: string;
  toggleReminder(): void;
  setTime(time: string): void;
  openSettings(): void;
}

/** The reminder's settings. `useReminderSync` schedules what they describe. */
export function useReminder(): Reminder {
  const { notifier } = useAdapters();
  const { device } = useStores();
  const showToast = useShowToast();
  const saveSettings = useSaveSettings();
  const permission = useDeviceStore((state) => state.notificationPermission);
  const notificationsOn = useSettingsStore((state) => state.settings.notificationsOn);
  const time = useSettingsStore((state) => state.settings.promptTime);
  const status = getReminderStatus(notificationsOn, permission);

  /** A denied request still sets `notificationsOn`, so that a later grant starts the reminder. */
  async function setReminderEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled) device.setState({ notificationPermission: await notifier.requestPermission() });
    else await notifier.cancel();
    saveSettings({ notificationsOn: isEnabled });
  }

  return {
    status,
    time,
    setTime: (promptTime) => saveSettings({ promptTime }),
    toggleReminder: () =>
      setReminderEnabled(status !== 'on').catch(() =>
        showToast('The reminder could not be changed. Try again.', 'failure'),
      ),
    openSettings: () => {
      saveSettings({ notificationsOn: true });
      notifier.openSettings().catch(() => showToast('Settings would not open.', 'failure'));
    },
  };
}
