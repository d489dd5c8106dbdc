import { createFakeLockScreen } from '@/dev/stand-ins/lock-screen';
import { createFakeNotifier, type FakeNotifier } from '@/dev/stand-ins/notifier';
import { formatDateTime } from '@/lib/domain/dates';
import type { Records } from '@/lib/domain/records';
import { createReconciler, type ReconcileInput } from '@/lib/records/reconcile';

import { buildCatalogSummary, toTimestamp } from './builders';

/** `cert_10d Aug 1, 9:00 AM` for each pending reminder whose kind starts with `kindPrefix`. */
export function describePending(notifier: FakeNotifier, kindPrefix = '') {
  return notifier
    .getPending()
    .filter(({ kind }) => kind.startsWith(kindPrefix))
    .map(({ kind, fireAt }) => `${kind} ${formatDateTime(fireAt)}`);
}

export function buildReconcileInput(
  records: Partial<Records>,
  overrides: Partial<ReconcileInput> = {},
): ReconcileInput {
  return {
    records: {
      cruises: [],
      pointEntries: [],
      certificates: [],
      checklistItems: [],
      savedSailings: [],
      ...records,
    },
    catalog: buildCatalogSummary({ charts: [] }),
    disabledReminderKinds: [],
    isLockScreenEnabled: true,
    ...overrides,
  };
}

/** A reconciler on stand-ins, with the clock stopped at `localDateTime`. */
export function createTestReconciler(localDateTime: string) {
  const clock = { now: toTimestamp(localDateTime), getNow: () => clock.now };
  const errors: unknown[] = [];
  const services = {
    clock,
    errorReporter: { report: (error: unknown) => void errors.push(error) },
    lockScreen: createFakeLockScreen(),
    notifier: createFakeNotifier(clock, 'granted'),
  };
  return { ...services, services, errors, reconciler: createReconciler(services) };
}
