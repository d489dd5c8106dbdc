import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { press, renderApp } from '@/test/support/render-app';

const renderFirstLaunch = (path = '/') =>
  renderApp({ path, preferences: { hasOnboarded: false }, notificationPermission: 'undetermined' });

function scrollPager(x: number) {
  fireEvent.scroll(screen.UNSAFE_getByProps({ pagingEnabled: true }), {
    nativeEvent: { contentOffset: { x, y: 0 } },
  });
}

test('the first page explains manual logging and states the independence', async () => {
  await renderFirstLaunch();

  expect(screen.getByText(/can’t read the casino’s system/)).toBeOnTheScreen();
  expect(screen.getByText(/independent of the cruise line/)).toBeOnTheScreen();
});

test('the last page requests notifications and leads to the empty Cruises', async () => {
  const { services } = await renderFirstLaunch();

  await press('Continue');
  await press('Continue');
  await press('Turn on reminders');

  expect(services.notifier.permission).toBe('granted');
  expect(screen.getByText('Add your first cruise.')).toBeOnTheScreen();
});

test('the request can be skipped, and onboarding does not return', async () => {
  const app = await renderFirstLaunch();

  await press('Skip');
  await press('Not now');
  await app.relaunch();

  expect(app.services.notifier.permission).toBe('undetermined');
  expect(screen.getByText('Add your first cruise.')).toBeOnTheScreen();
});

test('a link into a tab opens onboarding first', async () => {
  const app = await renderFirstLaunch('/checklist');

  expect(app.getPathname()).toBe('/onboarding');
});

test('a swipe changes the page', async () => {
  await renderFirstLaunch();

  scrollPager(Dimensions.get('window').width);

  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('the first frame of the page animation does not undo Continue', async () => {
  await renderFirstLaunch();
  await press('Continue');

  scrollPager(0.5);

  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the system back button returns to the previous page', async () => {
    await renderFirstLaunch();
    await press('Continue');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByLabelText('Page 1 of 3')).toBeOnTheScreen();
  });
}
