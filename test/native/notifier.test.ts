import { notifeeModule, triggerNotifications } from './support/notifee-module';

import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { Reminder } from '@/lib/domain/reminders/reminder';
import { androidLockScreen, createNotifier } from '@/lib/native/notifications';
import { createFakeFileStore } from '@/test/fakes/file-store';
import { toTimestamp } from '@/test/support/builders';

import { buildLockScreenEntry } from './support/lock-screen-entry';

const REMINDER: Reminder = {
  id: 'cert_10d:certificate-1',
  kind: 'cert_10d',
  targetId: 'certificate-1',
  fireAt: toTimestamp('2026-08-01T09:00'),
  title: '10 days left to book',
  body: 'Book by Aug 11.',
  route: '/cruises/cruise-1',
};

const PRESSED = { notification: { id: REMINDER.id, data: { route: REMINDER.route } } };

let fileStore = createFakeFileStore();

function emitForegroundEvent(type: EventType) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: PRESSED });
}

/** Starts a notifier as a new process does, and resolves to the routes that it delivers. */
async function launchWithInitialPress(press: object | undefined): Promise<string[]> {
  notifeeModule.getInitialNotification.mockResolvedValue(press ?? null);
  const routes: string[] = [];
  createNotifier(fileStore).onPress((route) => routes.push(route));
  await jest.advanceTimersByTimeAsync(0);
  return routes;
}

beforeEach(() => {
  jest.useFakeTimers({ now: toTimestamp('2026-07-08T12:00') });
  fileStore = createFakeFileStore();
});

describe('scheduling', () => {
  test('a reminder is scheduled under its own id, at its time, with its route', async () => {
    const id = await createNotifier(fileStore).schedule(REMINDER);

    expect(id).toBe('cert_10d:certificate-1');
    expect(triggerNotifications.get(id)).toMatchObject({
      notification: { title: '10 days left to book', data: { route: '/cruises/cruise-1' } },
      trigger: { timestamp: toTimestamp('2026-08-01T09:00') },
    });
  });

  test('the alarm is inexact, so it needs no exact-alarm permission', async () => {
    const id = await createNotifier(fileStore).schedule(REMINDER);

    expect(triggerNotifications.get(id)?.trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('a reminder has what its platform needs to be heard and opened', async () => {
    const id = await createNotifier(fileStore).schedule(REMINDER);

    expect(triggerNotifications.get(id)?.notification).toMatchObject(
      Platform.select<object>({
        ios: { ios: { sound: 'default' } },
        android: {
          android: {
            channelId: 'reminders',
            smallIcon: 'ic_notification',
            pressAction: { id: 'default', launchActivity: 'default' },
          },
        },
      })!,
    );
  });

  test('markup in a body stays text', async () => {
    const id = await createNotifier(fileStore).schedule({ ...REMINDER, body: 'Code <b>A&B' });

    expect(triggerNotifications.get(id)?.notification.body).toBe(
      Platform.select({ ios: 'Code <b>A&B', android: 'Code &lt;b&gt;A&amp;B' }),
    );
  });

  test('a reminder in the past is rejected', async () => {
    const reminder = { ...REMINDER, fireAt: toTimestamp('2026-07-08T09:00') };

    await expect(createNotifier(fileStore).schedule(reminder)).rejects.toThrow(
      'must be in the future',
    );
  });

  test('a cancelled reminder is no longer pending', async () => {
    const notifier = createNotifier(fileStore);
    await notifier.schedule(REMINDER);
    await notifier.schedule({ ...REMINDER, id: 'cert_4d:certificate-1' });

    await notifier.cancel('cert_10d:certificate-1');

    expect(await notifier.listPendingIds()).toEqual(['cert_4d:certificate-1']);
  });

  test('scheduled lock-screen notifications are not listed as reminders', async () => {
    await androidLockScreen.apply({ entries: [buildLockScreenEntry({ date: '2026-07-09' })] });

    expect(triggerNotifications.size).toBe(1);
    expect(await createNotifier(fileStore).listPendingIds()).toEqual([]);
  });
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('authorization status %i is %s', async (authorizationStatus, expected) => {
  notifeeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifeeModule.requestPermission.mockResolvedValue({ authorizationStatus });
  const notifier = createNotifier(fileStore);

  expect(await notifier.getPermission()).toBe(expected);
  expect(await notifier.requestPermission()).toBe(expected);
});

describe('presses', () => {
  test('a press in the foreground reaches the listener', () => {
    const listener = jest.fn();
    createNotifier(fileStore).onPress(listener);

    emitForegroundEvent(EventType.PRESS);

    expect(listener.mock.calls).toEqual([['/cruises/cruise-1']]);
  });

  test('a delivery is not a press', () => {
    const listener = jest.fn();
    createNotifier(fileStore).onPress(listener);

    emitForegroundEvent(EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a press in the background waits for a listener', async () => {
    const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
    const notifier = createNotifier(fileStore);
    await onBackgroundEvent.mock.lastCall![0]({ type: EventType.PRESS, detail: PRESSED });
    const listener = jest.fn();

    notifier.onPress(listener);

    expect(listener.mock.calls).toEqual([['/cruises/cruise-1']]);
  });

  test('the press that launched the app reaches the listener', async () => {
    notifeeModule.getInitialNotification.mockResolvedValue(PRESSED);
    const listener = jest.fn();

    createNotifier(fileStore).onPress(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([['/cruises/cruise-1']]);
  });

  test('a launching press that also arrives as an event is delivered once', async () => {
    notifeeModule.getInitialNotification.mockResolvedValue(PRESSED);
    const listener = jest.fn();
    createNotifier(fileStore).onPress(listener);

    await jest.advanceTimersByTimeAsync(1_000);
    emitForegroundEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a later subscription does not receive the launching press again', async () => {
    notifeeModule.getInitialNotification.mockResolvedValue(PRESSED);
    const notifier = createNotifier(fileStore);
    const unsubscribe = notifier.onPress(jest.fn());
    await jest.advanceTimersByTimeAsync(60_000);
    unsubscribe();
    const listener = jest.fn();

    notifier.onPress(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a launching press is not repeated when a new process restores the activity', async () => {
    await launchWithInitialPress(PRESSED);

    expect(await launchWithInitialPress(PRESSED)).toEqual([]);
  });

  test('a press that arrived as an event is not repeated in a new process', async () => {
    createNotifier(fileStore);
    emitForegroundEvent(EventType.PRESS);
    await jest.advanceTimersByTimeAsync(0);

    expect(await launchWithInitialPress(PRESSED)).toEqual([]);
  });

  test('a launching press is not repeated after a press of another notification', async () => {
    await launchWithInitialPress(PRESSED);
    await launchWithInitialPress({ notification: { ...PRESSED.notification, id: 'other' } });

    expect(await launchWithInitialPress(PRESSED)).toEqual([]);
  });

  test('a press of a later notification with the same id is delivered', async () => {
    await createNotifier(fileStore).schedule(REMINDER);
    await launchWithInitialPress(triggerNotifications.get(REMINDER.id));
    jest.advanceTimersByTime(60_000);
    await createNotifier(fileStore).schedule(REMINDER);

    const routes = await launchWithInitialPress(triggerNotifications.get(REMINDER.id));

    expect(routes).toEqual(['/cruises/cruise-1']);
  });

  test('a second press of the same notification is delivered', () => {
    const listener = jest.fn();
    createNotifier(fileStore).onPress(listener);

    emitForegroundEvent(EventType.PRESS);
    jest.advanceTimersByTime(10_000);
    emitForegroundEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
