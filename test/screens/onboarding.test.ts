import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@/test/support/render-app';

const renderFirstLaunch = (path = '/') =>
  renderApp({ path, preferences: { hasOnboarded: false }, notificationPermission: 'undetermined' });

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
