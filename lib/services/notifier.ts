import type { Reminder } from '@/lib/domain/reminders/reminder';

import type { PermissionStatus, Unsubscribe } from './platform';

export interface Notifier {
  /** Android reports `denied` also before the first request. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Resolves to the `osNotificationId`, and replaces a pending reminder with the same `id`.
   * Rejects when `reminder.fireAt` is not in the future.
   */
  schedule(reminder: Reminder): Promise<string>;
  cancel(osNotificationId: string): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Calls `listener` once per press, including a press that launched the app. */
  onPress(listener: (route: string) => void): Unsubscribe;
}
