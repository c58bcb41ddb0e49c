export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The daily prompt's local notification. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Schedules the notification for `time` (HH:mm) every day, replacing any earlier schedule. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Reports taps on the notification. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}
