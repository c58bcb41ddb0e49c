import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { NotificationPermission, Notifier } from './notifier';

const CHANNEL_ID = 'daily-prompt';
const NOTIFICATION_ID = 'daily-prompt';

/** Android shows its permission prompt only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily prompt',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function parsePermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const deviceNotifier: Notifier = {
  getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  openSettings: () => Linking.openSettings(),

  schedule: async (time) => {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title: 'Irongall', body: 'Today’s prompt is waiting.' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
      },
    });
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),

  subscribeToTaps: (listener) => {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
