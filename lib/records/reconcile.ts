import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { CatalogSummary } from '@/lib/domain/catalog';
import { toCalendarDate } from '@/lib/domain/dates';
import { getLockScreenState } from '@/lib/domain/lock-screen';
import type { Records } from '@/lib/domain/records';
import {
  MAX_PENDING_REMINDERS,
  type Reminder,
  type ReminderKind,
} from '@/lib/domain/reminders/reminder';
import { listReminders } from '@/lib/domain/reminders/reminder-schedule';
import type { PermissionStatus } from '@/lib/services/platform';
import type { Services } from '@/lib/services/services';

export interface ReconcileInput {
  records: Records;
  catalog: CatalogSummary;
  disabledReminderKinds: readonly ReminderKind[];
  isLockScreenEnabled: boolean;
}

export interface ReconcileStatus {
  /** The notification permission as the OS reports it; null until it has been read. */
  permission: PermissionStatus | null;
  /** True when the last run could not bring every reminder up to date. */
  hasFailed: boolean;
}

/** Runs never overlap and never reject. Requests made during a run share the next one. */
export interface Reconciler {
  statusStore: Omit<StoreApi<ReconcileStatus>, 'setState'>;
  /** Applies what differs from the previous run. */
  update(input: ReconcileInput): Promise<void>;
  /** Applies the last input in full, since the OS can drop or shift what it was given. */
  refresh(): Promise<void>;
}

interface ReminderRow {
  reminder: Reminder;
  osNotificationId: string;
}

type ReconcileServices = Pick<Services, 'clock' | 'errorReporter' | 'lockScreen' | 'notifier'>;

export function createReconciler(services: ReconcileServices): Reconciler {
  const { clock, errorReporter, lockScreen, notifier } = services;
  const statusStore = createStore<ReconcileStatus>(() => ({ permission: null, hasFailed: false }));
  const rowsById = new Map<string, ReminderRow>();
  let appliedLockScreenJson: string | null = null;
  let latestInput: ReconcileInput | null = null;
  let request: 'none' | 'update' | 'refresh' = 'none';
  let queue = Promise.resolve();

  /** Reports a rejection of `operation`, and resolves to whether it succeeded. */
  function settleOperation(operation: Promise<unknown>): Promise<boolean> {
    return operation.then(
      () => true,
      (error: unknown) => {
        errorReporter.report(error);
        return false;
      },
    );
  }

  // Before this launch has scheduled a reminder, its pending notification has the reminder's id.
  function getOsId({ id }: Reminder): string {
    return rowsById.get(id)?.osNotificationId ?? id;
  }

  async function scheduleReminder(reminder: Reminder): Promise<void> {
    rowsById.delete(reminder.id);
    rowsById.set(reminder.id, { reminder, osNotificationId: await notifier.schedule(reminder) });
  }

  async function applyReminders(input: ReconcileInput, isRefresh: boolean): Promise<void> {
    const permission = await notifier.getPermission();
    statusStore.setState({ permission });
    const pendingIds = new Set(await notifier.listPendingIds());
    const now = clock.getNow();
    const { records, catalog, disabledReminderKinds } = input;
    const allReminders =
      permission === 'granted'
        ? listReminders(records, catalog, disabledReminderKinds, toCalendarDate(now))
        : [];
    // An inexact alarm can still be pending after its time, and must be left to fire.
    const reminders = allReminders
      .filter((reminder) => reminder.fireAt > now || pendingIds.has(getOsId(reminder)))
      .slice(0, MAX_PENDING_REMINDERS);

    const results: boolean[] = [];
    const expectedIds = new Set(reminders.map(getOsId));
    for (const osId of pendingIds) {
      if (!expectedIds.has(osId)) results.push(await settleOperation(notifier.cancel(osId)));
    }
    for (const reminder of reminders) {
      const isCurrent =
        pendingIds.has(getOsId(reminder)) && shallow(rowsById.get(reminder.id)?.reminder, reminder);
      if (reminder.fireAt <= clock.getNow() || (isCurrent && !isRefresh)) continue;
      results.push(await settleOperation(scheduleReminder(reminder)));
    }
    statusStore.setState({ hasFailed: results.includes(false) });
  }

  async function applyLockScreen(input: ReconcileInput, isRefresh: boolean): Promise<void> {
    const today = toCalendarDate(clock.getNow());
    const { records, catalog, isLockScreenEnabled } = input;
    const state = isLockScreenEnabled ? getLockScreenState(records, catalog, today) : null;
    const json = JSON.stringify(state);
    if (json === appliedLockScreenJson && !isRefresh) return;
    appliedLockScreenJson = null;
    await lockScreen.apply(state);
    appliedLockScreenJson = json;
  }

  async function runRequest(): Promise<void> {
    if (request === 'none' || !latestInput) return;
    const isRefresh = request === 'refresh';
    request = 'none';
    const [didRemindersRun] = await Promise.all([
      settleOperation(applyReminders(latestInput, isRefresh)),
      settleOperation(applyLockScreen(latestInput, isRefresh)),
    ]);
    if (!didRemindersRun) statusStore.setState({ hasFailed: true });
  }

  function enqueueRequest(kind: 'update' | 'refresh'): Promise<void> {
    if (request !== 'refresh') request = kind;
    queue = queue.then(runRequest);
    return queue;
  }

  return {
    statusStore,
    update(input) {
      latestInput = input;
      return enqueueRequest('update');
    },
    refresh: () => enqueueRequest('refresh'),
  };
}
