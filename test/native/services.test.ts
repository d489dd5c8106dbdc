import './support/notifee-module';

import { AppState, Linking, Platform, type AppStateStatus } from 'react-native';

import { DialogDatePicker, InlineDatePicker } from '@/lib/native/date-picker';
import { createNativeServices } from '@/lib/native/services';

jest.mock('expo-constants', () => ({
  expoConfig: require('@/app.config').default({ config: {} }),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@/modules/billing', () => ({
  requireBillingModule: () => ({ addListener: jest.fn() }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@/modules/cloud-sync');
jest.mock('@/modules/lock-screen');

test('the config comes from the app config and labels no catalog', () => {
  expect(createNativeServices().config).toEqual({
    appVersion: expect.stringMatching(/^\d+\.\d+\.\d+$/),
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    catalogLabel: null,
  });
});

test('each platform gets its own sync store and date picker', () => {
  expect(createNativeServices()).toMatchObject(
    Platform.select<object>({
      ios: { syncStore: { kind: 'icloud' }, DatePicker: InlineDatePicker },
      android: { syncStore: { kind: 'directory' }, DatePicker: DialogDatePicker },
    })!,
  );
});

test('ids are unique', () => {
  const { createId } = createNativeServices();

  expect(createId()).not.toBe(createId());
});

test('the clock is the system’s', () => {
  jest.useFakeTimers({ now: 1_783_500_000_000 });

  expect(createNativeServices().clock.getNow()).toBe(1_783_500_000_000);
});

test('system links open a URL and the app’s settings', async () => {
  const { systemLinks } = createNativeServices();

  await systemLinks.openUrl('https://example.com/terms');
  await systemLinks.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/terms');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the foreground listener is called only when the app becomes active', () => {
  const listener = jest.fn();
  createNativeServices().lifecycle.onForeground(listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  (['inactive', 'background', 'active'] as AppStateStatus[]).forEach(handleChange);

  expect(listener).toHaveBeenCalledTimes(1);
});
