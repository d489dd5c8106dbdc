import type { Reminder } from '@/lib/domain/reminders/reminder';
import type { Notifier } from '@/lib/services/notifier';
import type { Clock, PermissionStatus } from '@/lib/services/platform';

import { createFakePermission, type FakePermission } from './permission';

const MAX_PENDING_COUNT = 50;

export interface FakeNotifier extends Notifier, FakePermission {
  /** The reminders that have not fired yet, earliest first. */
  getPending(): Reminder[];
  /** A press before any listener exists is delivered to the first one, as on a cold start. */
  press(route: string): void;
}

/** Fails as notifee does: on a timestamp that is not in the future, and past the pending limit. */
export function createFakeNotifier(clock: Clock, permission: PermissionStatus): FakeNotifier {
  let scheduled: Reminder[] = [];
  let pressListener: ((route: string) => void) | null = null;
  let undeliveredRoute: string | null = null;

  function getPending(): Reminder[] {
    return scheduled
      .filter(({ fireAt }) => fireAt > clock.getNow())
      .sort((a, b) => a.fireAt - b.fireAt);
  }

  return Object.assign(createFakePermission(permission), {
    getPending,
    async schedule(reminder: Reminder) {
      if (reminder.fireAt <= clock.getNow()) {
        throw new Error(`fireAt=${reminder.fireAt} must be in the future`);
      }
      const others = getPending().filter(({ id }) => id !== reminder.id);
      if (others.length >= MAX_PENDING_COUNT) {
        throw new Error(`More than ${MAX_PENDING_COUNT} notifications are pending`);
      }
      scheduled = [...others, reminder];
      return reminder.id;
    },
    async cancel(osNotificationId: string) {
      scheduled = scheduled.filter(({ id }) => id !== osNotificationId);
    },
    listPendingIds: async () => getPending().map(({ id }) => id),
    onPress(listener: (route: string) => void) {
      pressListener = listener;
      if (undeliveredRoute !== null) listener(undeliveredRoute);
      undeliveredRoute = null;
      return () => {
        pressListener = null;
      };
    },
    press(route: string) {
      if (pressListener) pressListener(route);
      else undeliveredRoute = route;
    },
  });
}
