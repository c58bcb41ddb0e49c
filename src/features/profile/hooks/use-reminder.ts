import { useEffect, useState } from 'react';

import { useShowToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';
import type { NotificationPermission } from '@/services/notifier/notifier';
import { useDeviceStore, useSettingsStore } from '@/stores/stores-context';

import { getReminderStatus, type ReminderStatus } from '../utils/reminder-status';
import { useSaveSettings } from './use-save-settings';

export interface Reminder {
  status: ReminderStatus;
  time: string;
  toggleReminder(): void;
  setTime(time: string): void;
  openSettings(): void;
}

export function useReminder(): Reminder {
  const { notifier } = useAdapters();
  const showToast = useShowToast();
  const saveSettings = useSaveSettings();
  const isForeground = useDeviceStore((state) => state.isForeground);
  const notificationsOn = useSettingsStore((state) => state.settings.notificationsOn);
  const time = useSettingsStore((state) => state.settings.promptTime);
  const [permission, setPermission] = useState<NotificationPermission>();
  const status = getReminderStatus(notificationsOn, permission);
  const shouldSchedule = notificationsOn && permission === 'granted';

  useEffect(() => {
    if (isForeground) void notifier.getPermission().then(setPermission);
  }, [isForeground, notifier]);

  useEffect(() => {
    if (!shouldSchedule) return;
    notifier.schedule(time).catch(() => {
      saveSettings({ notificationsOn: false });
      showToast('The reminder could not be set. Try again.', 'failure');
    });
  }, [notifier, saveSettings, shouldSchedule, showToast, time]);

  /** A denied request still sets `notificationsOn`, so that a later grant starts the reminder. */
  async function setReminderEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled) setPermission(await notifier.requestPermission());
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
