// The only file that imports notifee: reminders, and the ongoing notification on Android.

import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
  type NotificationAndroid,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';
import { addDays, toLocalTimestamp, type Timestamp } from '@/lib/domain/dates';
import type { LockScreenEntry } from '@/lib/domain/lock-screen';
import type { Reminder } from '@/lib/domain/reminders/reminder';
import type { FileStore } from '@/lib/services/file-store';
import type { LockScreen } from '@/lib/services/lock-screen';
import type { Notifier } from '@/lib/services/notifier';
import type { PermissionStatus } from '@/lib/services/platform';

import { createPressDispatcher } from './press-dispatcher';
import { createPressHistory } from './press-history';

const PROGRESS_ID_PREFIX = 'progress:';
const PROGRESS_MAX = 100;
const MAX_PROGRESS_DAY_COUNT = 10;

const REMINDER_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  description: 'Certificate deadlines, points to redeem and new reward charts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// Android can hide a channel of lower importance from the lock screen.
const PROGRESS_CHANNEL: AndroidChannel = {
  id: 'progress',
  name: 'Points on the lock screen',
  description: 'Your balance and tier progress during a cruise',
  importance: AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  vibration: false,
  lights: false,
  badge: false,
};

const ANDROID_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: colors.accent,
  pressAction: { id: 'default' },
};

/** notifee parses titles and bodies as HTML on Android. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** An exact alarm needs a permission that Android 14 withholds, and then never fires. */
function createTrigger(timestamp: Timestamp): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function isProgressId(id: string): boolean {
  return id.startsWith(PROGRESS_ID_PREFIX);
}

/** An id is reused, so `createdAt` distinguishes the notifications that share one. */
function createData(route: string): Notification['data'] {
  return { route, createdAt: String(Date.now()) };
}

function getPressKey({ id, data }: Notification): string {
  return `${id}@${data?.createdAt}`;
}

function createReminderNotification({ id, title, body, route }: Reminder): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: createData(route),
    android: {
      ...ANDROID_DEFAULTS,
      channelId: REMINDER_CHANNEL.id,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  };
}

/** Call it from the entry file: Android delivers background events before any component mounts. */
export function createNotifier(fileStore: FileStore): Notifier {
  const presses = createPressDispatcher();
  const history = createPressHistory(fileStore);
  let hasReadInitialPress = false;

  async function handlePress(notification: Notification): Promise<void> {
    const route = notification.data?.route;
    if (typeof route !== 'string') return;
    presses.dispatch(route);
    await history.addKey(getPressKey(notification));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) await handlePress(detail.notification);
  }

  // On Android, notifee reads the initial notification from the activity's intent, which the system
  // reuses when it restores the activity in a new process.
  async function handleInitialPress(): Promise<void> {
    const notification = (await notifee.getInitialNotification())?.notification;
    if (!notification || (await history.hasKey(getPressKey(notification)))) return;
    await handlePress(notification);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermission: async () => toPermissionStatus(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),
    async schedule(reminder) {
      await notifee.createChannel(REMINDER_CHANNEL);
      const notification = createReminderNotification(reminder);
      return notifee.createTriggerNotification(notification, createTrigger(reminder.fireAt));
    },
    cancel: (id) => notifee.cancelTriggerNotification(id),
    async listPendingIds() {
      const ids = await notifee.getTriggerNotificationIds();
      return ids.filter((id) => !isProgressId(id));
    },
    onPress(listener) {
      const unsubscribe = presses.subscribe(listener);
      if (!hasReadInitialPress) {
        hasReadInitialPress = true;
        void handleInitialPress();
      }
      return unsubscribe;
    },
  };
}

function getProgressId(entry: LockScreenEntry): string {
  return `${PROGRESS_ID_PREFIX}${entry.date}`;
}

async function showProgress(entry: LockScreenEntry): Promise<void> {
  const now = Date.now();
  const startAt = Math.max(now, toLocalTimestamp(entry.date, 0));
  const endAt = toLocalTimestamp(addDays(entry.date, 1), 0);
  if (endAt <= startAt) return;

  const notification: Notification = {
    id: getProgressId(entry),
    title: escapeText(`${entry.headline} · ${entry.status}`),
    subtitle: escapeText(entry.shipName),
    body: escapeText(entry.detail),
    data: createData(entry.route),
    android: {
      ...ANDROID_DEFAULTS,
      channelId: PROGRESS_CHANNEL.id,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      timeoutAfter: endAt - startAt,
      progress: { max: PROGRESS_MAX, current: Math.floor(entry.fraction * PROGRESS_MAX) },
    },
  };
  await notifee.createChannel(PROGRESS_CHANNEL);
  if (startAt > now) {
    await notifee.createTriggerNotification(notification, createTrigger(startAt));
  } else {
    // An inexact alarm can still be pending after midnight, and would bring back an older balance.
    await notifee.cancelTriggerNotification(getProgressId(entry));
    await notifee.displayNotification(notification);
  }
}

/**
 * One notification per trip day, which appears at midnight and times out at the next. The trip day
 * thus advances, and a cruise starts and ends, while the app stays closed.
 */
export const androidLockScreen: LockScreen = {
  async apply(state) {
    const entries = (state?.entries ?? [])
      .filter(({ phase }) => phase === 'active')
      .slice(0, MAX_PROGRESS_DAY_COUNT);
    const currentIds = new Set(entries.map(getProgressId));

    const displayed = await notifee.getDisplayedNotifications();
    const existingIds = [
      ...displayed.flatMap(({ id }) => id ?? []),
      ...(await notifee.getTriggerNotificationIds()),
    ];
    const staleIds = existingIds.filter((id) => isProgressId(id) && !currentIds.has(id));
    for (const id of staleIds) await notifee.cancelNotification(id);
    for (const entry of entries) await showProgress(entry);
  },
};
