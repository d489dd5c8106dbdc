import { applyChanges, putRecord } from '@/lib/domain/snapshots/changes';
import { NewerVersionError } from '@/lib/records/document-file';
import { openStorage } from '@/lib/records/storage';
import { createFakeFileStore } from '@/test/fakes/file-store';
import { buildCruise, buildPointEntry } from '@/test/support/builders';

const SLOT_A = 'records/records.a.json';
const SLOT_B = 'records/records.b.json';

const save = (storage, change) =>
  storage.snapshotStore.update((snapshot) => applyChanges(snapshot, [change], 1_000));
const saveNotes = (storage, notes) => save(storage, putRecord('cruises', buildCruise({ notes })));
const getNotes = (storage) => storage.recordsStore.getState().cruises[0]?.notes;
const loadNotes = async (files) => getNotes(await openStorage(createFakeFileStore(files)));

async function openWithNotes(...notesHistory) {
  const fileStore = createFakeFileStore();
  const storage = await openStorage(fileStore);
  for (const notes of notesHistory) await saveNotes(storage, notes);
  return { fileStore, storage };
}

/** Returns the disk as a kill would leave it after each removal and each written character. */
async function recordDiskStates(files, runTask) {
  const fileStore = createFakeFileStore(files);
  const states = [];
  const storage = await openStorage({
    ...fileStore,
    async writeText(path, text) {
      for (let length = 0; length <= text.length; length += 1) {
        states.push(new Map(fileStore.files.set(path, text.slice(0, length))));
      }
    },
    async remove(path) {
      fileStore.files.delete(path);
      states.push(new Map(fileStore.files));
    },
  });
  await runTask(storage);
  return states;
}

async function listOutcomes(states) {
  return [...new Set(await Promise.all(states.map(loadNotes)))];
}

describe('a kill at any step', () => {
  test.each([
    [[], undefined],
    [['old'], 'old'],
    [['older', 'old'], 'old'],
  ])('of a save after %j leaves the old or the new state', async (history, oldNotes) => {
    const { fileStore } = await openWithNotes(...history);
    const states = await recordDiskStates(fileStore.files, (storage) => saveNotes(storage, 'new'));
    expect(await listOutcomes(states)).toEqual([oldNotes, 'new']);
  });

  test('of a save after an earlier kill leaves the old or the new state', async () => {
    const { fileStore } = await openWithNotes('old');
    fileStore.files.set(SLOT_B, '{"schemaVersion":1,"seq');
    const states = await recordDiskStates(fileStore.files, (storage) => saveNotes(storage, 'new'));
    expect(await listOutcomes(states)).toEqual(['old', 'new']);
  });

  test('of removing old copies leaves the current state', async () => {
    const { fileStore } = await openWithNotes('older', 'current');
    const states = await recordDiskStates(fileStore.files, ({ snapshotStore }) =>
      snapshotStore.removeOldCopies(),
    );
    expect(await listOutcomes(states)).toEqual(['current']);
  });
});

test('a full disk rejects every save and loses nothing', async () => {
  const { fileStore, storage } = await openWithNotes('older', 'old');
  fileStore.isDiskFull = true;
  await expect(saveNotes(storage, 'new')).rejects.toThrow('No space left');
  await expect(saveNotes(storage, 'new')).rejects.toThrow('No space left');
  expect(getNotes(storage)).toBe('old');
  expect(await loadNotes(fileStore.files)).toBe('old');
});

test('a save succeeds once the disk has space again', async () => {
  const { fileStore, storage } = await openWithNotes('old');
  fileStore.isDiskFull = true;
  await expect(saveNotes(storage, 'lost')).rejects.toThrow();
  fileStore.isDiskFull = false;
  await saveNotes(storage, 'new');
  expect(await loadNotes(fileStore.files)).toBe('new');
});

test('overlapping saves are all stored', async () => {
  const { fileStore, storage } = await openWithNotes();
  await Promise.all(
    ['a', 'b', 'c'].map((id) => save(storage, putRecord('cruises', buildCruise({ id })))),
  );
  expect((await openStorage(fileStore)).recordsStore.getState().cruises).toHaveLength(3);
});

test('a record that breaks its schema is refused before it reaches the disk', async () => {
  const { fileStore, storage } = await openWithNotes('old');
  const change = putRecord('pointEntries', buildPointEntry({ balance: NaN }));
  await expect(save(storage, change)).rejects.toThrow();
  expect((await openStorage(fileStore)).snapshotStore.hasDamagedFile).toBe(false);
});

test('corrupt files are reported and kept aside', async () => {
  const fileStore = createFakeFileStore([
    [SLOT_A, 'corrupt a'],
    [SLOT_B, 'corrupt b'],
  ]);
  const storage = await openStorage(fileStore);
  await saveNotes(storage, 'new');
  expect(storage.snapshotStore.hasDamagedFile).toBe(true);
  expect(Object.fromEntries(fileStore.files)).toMatchObject({
    'records/records-damaged/1.txt': 'corrupt a',
    'records/records-damaged/2.txt': 'corrupt b',
  });
});

test('a newer slot with an invalid record falls back to the older slot', async () => {
  const { fileStore } = await openWithNotes('old', 'new');
  fileStore.files.set(SLOT_B, fileStore.files.get(SLOT_B).replace('2026-07-05', 'invalid'));
  const storage = await openStorage(fileStore);
  expect([getNotes(storage), storage.snapshotStore.hasDamagedFile]).toEqual(['old', true]);
});

test('a file of a newer release stops the launch and is left as it is', async () => {
  const { fileStore } = await openWithNotes('old');
  fileStore.files.set(SLOT_B, '{"schemaVersion":2}');
  const filesBefore = new Map(fileStore.files);
  await expect(openStorage(fileStore)).rejects.toThrow(NewerVersionError);
  expect(fileStore.files).toEqual(filesBefore);
});

test('logging points keeps the identity of the other collections', async () => {
  const { storage } = await openWithNotes('old');
  const { cruises } = storage.recordsStore.getState();
  await save(storage, putRecord('pointEntries', buildPointEntry()));
  expect(storage.recordsStore.getState().cruises).toBe(cruises);
});
