import type { NotificationPermission } from '@/services/notifier/notifier';

export type ReminderStatus = 'on' | 'off' | 'blocked';

/** `permission` is undefined until it has been read. */
export function getReminderStatus(
  notificationsOn: boolean,
  permission: NotificationPermission | undefined,
): ReminderStatus {
  if (permission === 'denied') return 'blocked';
  if (!notificationsOn) return 'off';
  // Android reports a first denial as undetermined, because it will ask once more.
  return permission === 'undetermined' ? 'blocked' : 'on';
}
