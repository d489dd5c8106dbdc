import { createBackup, importBackup, planImport } from '@/lib/domain/snapshots/backup';
import { deleteRecord, putRecord } from '@/lib/domain/snapshots/changes';
import { EMPTY_SNAPSHOT } from '@/lib/domain/snapshots/snapshot';
import { serializeSnapshot } from '@/lib/domain/snapshots/snapshot-file';
import { getVisibleRecords } from '@/lib/domain/snapshots/visible-records';
import { pickBackup } from '@/lib/records/pick-backup';
import { buildCertificate, buildCruise, buildPointEntry } from '@/test/support/builders';
import { openPhone } from '@/test/support/sync-phone';

const toSnapshot = (collections) => ({ ...EMPTY_SNAPSHOT, ...collections });
const pickFile = (file) => pickBackup({ pickFile: async () => file });
const pickText = (text) => pickFile({ byteCount: text.length, readText: async () => text });
const importRecords = (local, backup) =>
  getVisibleRecords(importBackup(toSnapshot(local), toSnapshot(backup), 100));

const TOMBSTONE = { id: 'cruise-1', updatedAt: 50, isDeleted: true };
const VALID_TEXT = serializeSnapshot(toSnapshot({ cruises: [buildCruise({ notes: 'Zoë' })] }), 1);

test('export, Delete all data, then import restores everything on both phones', async () => {
  const cloudFiles = new Map();
  const [first, second] = [await openPhone('a', cloudFiles), await openPhone('b', cloudFiles)];
  await first.save(
    putRecord('cruises', buildCruise()),
    putRecord('pointEntries', buildPointEntry()),
    putRecord('certificates', buildCertificate()),
  );
  const { backup } = await pickText(createBackup(first.getSnapshot(), 1).text);
  await first.reset();
  for (const phone of [first, second]) await phone.sync();

  await first.storage.snapshotStore.update((local) => importBackup(local, backup.snapshot, 1));
  for (const phone of [first, second]) await phone.sync();

  expect(second.getRecords()).toMatchObject({
    cruises: [{ shipId: 'wonder' }],
    pointEntries: [{ balance: 2600 }],
    certificates: [{ value: 1200 }],
  });
});

test('a backup holds nothing of a deleted cruise', async () => {
  const phone = await openPhone('a');
  await phone.save(
    putRecord('cruises', buildCruise()),
    putRecord('pointEntries', buildPointEntry()),
  );
  await phone.save(deleteRecord('cruises', 'cruise-1'));
  expect(createBackup(phone.getSnapshot(), 1).text).not.toContain('cruise-1');
});

test('the summary counts added, updated and unchanged records', () => {
  const local = [buildCruise({ id: 'same' }), buildCruise({ id: 'edited' })];
  const backup = [
    buildCruise({ id: 'same', updatedAt: 9 }),
    buildCruise({ id: 'edited', updatedAt: 9, notes: 'later' }),
    buildCruise({ id: 'new' }),
  ];
  const { counts } = planImport(toSnapshot({ cruises: local }), toSnapshot({ cruises: backup }));
  expect(counts.cruises).toEqual({ addedCount: 1, updatedCount: 1, unchangedCount: 1 });
});

test('an edit made after the backup is kept', () => {
  const { cruises } = importRecords(
    { cruises: [buildCruise({ updatedAt: 9, notes: 'later' })] },
    { cruises: [buildCruise({ notes: 'earlier' })] },
  );
  expect(cruises).toMatchObject([{ notes: 'later', updatedAt: 9 }]);
});

test('a deleted cruise comes back with the later version of its hidden entry', () => {
  const records = importRecords(
    { cruises: [TOMBSTONE], pointEntries: [buildPointEntry({ updatedAt: 9, balance: 3000 })] },
    { cruises: [buildCruise()], pointEntries: [buildPointEntry()] },
  );
  expect(records).toMatchObject({
    cruises: [{ updatedAt: 100 }],
    pointEntries: [{ balance: 3000 }],
  });
});

test('importing a sync file applies none of its deletions', () => {
  expect(
    importRecords({ cruises: [buildCruise()] }, { cruises: [TOMBSTONE] }).cruises,
  ).toHaveLength(1);
});

test('a second import changes nothing', () => {
  const backup = toSnapshot({ cruises: [buildCruise({ updatedAt: 500 })] });
  expect(planImport(importBackup(EMPTY_SNAPSHOT, backup, 100), backup).changes).toEqual([]);
});

test('a backup that an editor reformatted reads the same', async () => {
  const text = `\uFEFF${JSON.stringify(JSON.parse(VALID_TEXT), null, 2).replaceAll('\n', '\r\n')}`;
  expect((await pickText(text)).backup.snapshot.cruises).toEqual([buildCruise({ notes: 'Zoë' })]);
});

test.each([
  ['empty', '', 'isn’t a complete Tidemark backup'],
  ['truncated', VALID_TEXT.slice(0, -20), 'isn’t a complete Tidemark backup'],
  ['foreign', '{"name":"other"}', 'wasn’t made by Tidemark'],
  ['newer', '{"app":"tidemark","schemaVersion":2}', 'newer version of Tidemark'],
  ['incomplete', '{"app":"tidemark","schemaVersion":1}', 'This backup has a missing'],
  ['miswritten', VALID_TEXT.replace('2026-07-05', '07/05/26'), 'Cruise 1 in this backup'],
])('a file that is %s is refused with its cause', async (_, text, message) => {
  expect(await pickText(text)).toEqual({ errorMessage: expect.stringContaining(message) });
});

test('an oversized file is refused without being read', async () => {
  const readText = jest.fn();
  expect((await pickFile({ byteCount: 20_000_001, readText })).errorMessage).toContain('20 MB');
  expect(readText).not.toHaveBeenCalled();
});

test('a file that cannot be read gives a message', async () => {
  const file = { byteCount: 1, readText: () => Promise.reject(new Error('Not text')) };
  expect((await pickFile(file)).errorMessage).toContain('couldn’t be opened');
});
