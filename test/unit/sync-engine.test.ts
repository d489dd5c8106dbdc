import { putRecord } from '@/lib/domain/snapshots/changes';
import { createSyncEngine, DOWNLOAD_RETRY_MS, EDIT_DEBOUNCE_MS } from '@/lib/records/sync-engine';
import { buildCruise } from '@/test/support/builders';
import { openPhone } from '@/test/support/sync-phone';

async function startEngine(configure = (phone) => {}) {
  const phone = await openPhone('own');
  configure(phone);
  const listeners = new Set<() => void>();
  const lifecycle = {
    onForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const engine = createSyncEngine({ ...phone, lifecycle }, phone.storage);
  const stop = engine.start();
  await jest.advanceTimersByTimeAsync(0);
  return { phone, engine, stop, enterForeground: () => listeners.forEach((notify) => notify()) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('syncs at launch and stores the time', async () => {
  const { phone } = await startEngine();
  expect(phone.storage.preferencesStore.getState().lastSyncedAt).toBe(1_000);
});

test('retries a failed sync on foreground', async () => {
  const { phone, engine, enterForeground } = await startEngine(({ syncStore }) => {
    syncStore.unavailableReason = 'timeout';
  });
  expect(engine.resultStore.getState()).toEqual({ isSynced: false, issue: 'timeout' });
  phone.syncStore.unavailableReason = null;
  enterForeground();
  await jest.advanceTimersByTimeAsync(0);
  expect(engine.resultStore.getState()).toEqual({ isSynced: true, issue: null });
});

test('a burst of edits gives one write', async () => {
  const { phone } = await startEngine();
  await phone.save(putRecord('cruises', buildCruise({ notes: 'first' })));
  await phone.save(putRecord('cruises', buildCruise({ notes: 'second' })));
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);
  expect(phone.syncStore.writeCount).toBe(2);
  expect(phone.syncStore.files.get('own.json')).toContain('second');
});

test('a save does not wait for a sync that hangs', async () => {
  const { phone } = await startEngine(({ syncStore }) => {
    syncStore.read = () => new Promise(() => {});
  });
  await phone.save(putRecord('cruises', buildCruise()));
  expect(phone.getRecords().cruises).toHaveLength(1);
});

test('reads a file again once it has had time to download', async () => {
  const other = await openPhone('other');
  await other.save(putRecord('cruises', buildCruise()));
  await other.sync();
  const { phone } = await startEngine(({ syncStore }) => {
    syncStore.files.set('other.json', other.syncStore.files.get('other.json'));
    syncStore.downloadingNames.add('other.json');
  });
  phone.syncStore.downloadingNames.clear();
  await jest.advanceTimersByTimeAsync(DOWNLOAD_RETRY_MS);
  expect(phone.getRecords().cruises).toHaveLength(1);
});

test('stopping cancels the pending sync', async () => {
  const { phone, stop } = await startEngine();
  await phone.save(putRecord('cruises', buildCruise()));
  stop();
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);
  expect(phone.syncStore.writeCount).toBe(1);
});
