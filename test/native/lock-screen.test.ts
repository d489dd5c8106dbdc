import {
  displayedNotifications,
  notifeeModule,
  triggerNotifications,
} from './support/notifee-module';

import { AndroidVisibility } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import { createIosLockScreen } from '@/lib/native/ios-lock-screen';
import { androidLockScreen } from '@/lib/native/notifications';
import { toTimestamp } from '@/test/support/builders';

import { buildLockScreenEntry } from './support/lock-screen-entry';

const mockModule = {
  setWidgetEntries: jest.fn(),
  restartActivity: jest.fn(),
  updateActivities: jest.fn(),
  endActivities: jest.fn(),
};
jest.mock('@/modules/lock-screen', () => ({ requireLockScreenModule: () => mockModule }));

const TODAY = buildLockScreenEntry();
const TOMORROW = buildLockScreenEntry({ date: '2026-07-09', status: 'Day 5 of 8' });
const HOUR_MS = 3_600_000;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: toTimestamp('2026-07-08T22:00') });
  AppState.currentState = 'active';
});

if (Platform.OS === 'ios') {
  test('the widgets receive every entry', async () => {
    await createIosLockScreen().apply({ entries: [TODAY, TOMORROW] });

    expect(JSON.parse(mockModule.setWidgetEntries.mock.lastCall[0])).toEqual([TODAY, TOMORROW]);
  });

  test('the live activity restarts with today’s entry in the foreground', async () => {
    await createIosLockScreen().apply({ entries: [TODAY, TOMORROW] });

    expect(JSON.parse(mockModule.restartActivity.mock.lastCall[0])).toEqual(TODAY);
  });

  test('the live activity is only updated in the background', async () => {
    AppState.currentState = 'background';

    await createIosLockScreen().apply({ entries: [TODAY] });

    expect(JSON.parse(mockModule.updateActivities.mock.lastCall[0])).toEqual(TODAY);
    expect(mockModule.restartActivity).not.toHaveBeenCalled();
  });

  test('the live activity ends after the cruise', async () => {
    await createIosLockScreen().apply({ entries: [buildLockScreenEntry({ phase: 'past' })] });

    expect(mockModule.endActivities).toHaveBeenCalledTimes(1);
    expect(mockModule.restartActivity).not.toHaveBeenCalled();
  });

  test('null clears the widgets and the live activity', async () => {
    await createIosLockScreen().apply(null);

    expect(mockModule.setWidgetEntries).toHaveBeenCalledWith('[]');
    expect(mockModule.endActivities).toHaveBeenCalledTimes(1);
  });
} else {
  test('today’s entry is an ongoing notification that times out at midnight', async () => {
    await androidLockScreen.apply({ entries: [TODAY] });

    expect(displayedNotifications.get('progress:2026-07-08')).toMatchObject({
      title: '2,600 points · Day 4 of 8',
      body: '2,500 tier · 1,400 to next',
      data: { route: '/log-points?cruiseId=cruise-1' },
      android: {
        ongoing: true,
        autoCancel: false,
        visibility: AndroidVisibility.PUBLIC,
        timeoutAfter: 2 * HOUR_MS,
        progress: { current: 6, max: 100 },
      },
    });
  });

  test('its channel makes no sound and does not vibrate', async () => {
    await androidLockScreen.apply({ entries: [TODAY] });

    const [channel] = notifeeModule.createChannel.mock.lastCall!;
    expect(channel).toMatchObject({ id: 'progress', vibration: false });
    expect(channel).not.toHaveProperty('sound');
  });

  test('a cruise that starts tomorrow appears at midnight and not before', async () => {
    const upcoming = buildLockScreenEntry({ phase: 'upcoming' });

    await androidLockScreen.apply({ entries: [upcoming, TOMORROW] });

    expect(displayedNotifications.size).toBe(0);
    expect(triggerNotifications.get('progress:2026-07-09')).toMatchObject({
      notification: { android: { timeoutAfter: 24 * HOUR_MS } },
      trigger: { timestamp: toTimestamp('2026-07-09T00:00') },
    });
  });

  test('a new day replaces the previous notification and its own late alarm', async () => {
    await androidLockScreen.apply({ entries: [TODAY, TOMORROW] });
    jest.setSystemTime(toTimestamp('2026-07-09T00:05'));

    await androidLockScreen.apply({ entries: [TOMORROW] });

    expect([...displayedNotifications.keys()]).toEqual(['progress:2026-07-09']);
    expect(triggerNotifications.size).toBe(0);
  });

  test('the top tier fills the progress bar', async () => {
    await androidLockScreen.apply({ entries: [buildLockScreenEntry({ fraction: 1 })] });

    expect(displayedNotifications.get('progress:2026-07-08').android.progress.current).toBe(100);
  });

  test('null clears the progress notifications and keeps the reminders', async () => {
    await androidLockScreen.apply({ entries: [TODAY, TOMORROW] });
    displayedNotifications.set('redeem_evening:cruise-1', {});
    triggerNotifications.set('cert_4d:certificate-1', { notification: {}, trigger: {} });

    await androidLockScreen.apply(null);

    expect([...displayedNotifications.keys()]).toEqual(['redeem_evening:cruise-1']);
    expect([...triggerNotifications.keys()]).toEqual(['cert_4d:certificate-1']);
  });
}
