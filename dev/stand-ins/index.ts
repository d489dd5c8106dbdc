import type { Snapshot } from '@/lib/domain/snapshots/snapshot';
import type { Preferences } from '@/lib/records/preferences';
import { openStorage } from '@/lib/records/storage';
import type { FileStore } from '@/lib/services/file-store';
import type { Clock, PermissionStatus } from '@/lib/services/platform';

import {
  createFakeBilling,
  FREE_ENTITLEMENT,
  type FakeBilling,
  type FakeBillingOptions,
} from './billing';
import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeLockScreen, type FakeLockScreen } from './lock-screen';
import { createFakeNotifier, type FakeNotifier } from './notifier';

/** The state of the phone at launch, for a screen test or a screenshot. It is plain JSON. */
export interface DeviceSetup {
  records?: Partial<Snapshot>;
  /** Defaults to a user who has finished onboarding. */
  preferences?: Partial<Preferences>;
  /** Raw files by path, written after the records and preferences. */
  files?: Record<string, string>;
  /** The store's entitlement defaults to the one in `preferences`. */
  billing?: Partial<FakeBillingOptions>;
  notificationPermission?: PermissionStatus;
  cameraPermission?: PermissionStatus;
}

export interface StandIns {
  billing: FakeBilling;
  camera: FakeCamera;
  clock: Clock;
  lockScreen: FakeLockScreen;
  notifier: FakeNotifier;
}

/** The stand-ins that the browser preview and the screen tests share. */
export function createStandIns(setup: DeviceSetup): StandIns {
  const clock = { getNow: () => Date.now() };
  const entitlement = setup.preferences?.entitlement ?? FREE_ENTITLEMENT;
  return {
    billing: createFakeBilling(clock, { entitlement, ...setup.billing }),
    camera: createFakeCamera(setup.cameraPermission ?? 'granted'),
    clock,
    lockScreen: createFakeLockScreen(),
    notifier: createFakeNotifier(clock, setup.notificationPermission ?? 'granted'),
  };
}

export async function seedFiles(fileStore: FileStore, setup: DeviceSetup): Promise<void> {
  const { snapshotStore, preferencesStore } = await openStorage(fileStore);
  if (setup.records) await snapshotStore.update((current) => ({ ...current, ...setup.records }));
  await preferencesStore.update((current) => ({
    ...current,
    hasOnboarded: true,
    hasRequestedNotifications: setup.notificationPermission !== 'undetermined',
    ...setup.preferences,
  }));
  for (const [path, text] of Object.entries(setup.files ?? {})) {
    await fileStore.writeText(path, text);
  }
}
