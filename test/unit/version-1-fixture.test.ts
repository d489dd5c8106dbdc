import { readFileSync } from 'node:fs';

import { createBackup, importBackup } from '@/lib/domain/snapshots/backup';
import { EMPTY_SNAPSHOT } from '@/lib/domain/snapshots/snapshot';
import { parseSnapshotFile } from '@/lib/domain/snapshots/snapshot-file';
import { getVisibleRecords } from '@/lib/domain/snapshots/visible-records';
import { openStorage } from '@/lib/records/storage';
import { createFakeFileStore } from '@/test/fakes/file-store';
import { openPhone } from '@/test/support/sync-phone';

// These files stand for the data on users' phones. Never edit or regenerate them.
const readFixture = (name) => readFileSync(`test/fixtures/version-1/${name}`, 'utf8');

const storedData = JSON.parse(readFixture('records.b.json')).data;

/** Read without a schema, so that a field which a later schema drops fails the comparison. */
const omitUpdatedAt = (records) => records.map(({ updatedAt, ...fields }) => fields);
const EXPECTED_RECORDS = {
  cruises: omitUpdatedAt(storedData.cruises.slice(0, 2)),
  pointEntries: omitUpdatedAt(storedData.pointEntries),
  certificates: omitUpdatedAt(storedData.certificates),
  checklistItems: omitUpdatedAt(storedData.checklistItems),
  savedSailings: omitUpdatedAt(storedData.savedSailings).reverse(),
};

function openFixtureStorage() {
  const paths = ['records/records.a.json', 'records/records.b.json', 'device/preferences.a.json'];
  return openStorage(
    createFakeFileStore(paths.map((path) => [path, readFixture(path.split('/')[1])])),
  );
}

function importText(text) {
  return getVisibleRecords(importBackup(EMPTY_SNAPSHOT, parseSnapshotFile(text).snapshot, 1));
}

test('the stored records open whole', async () => {
  const { snapshotStore, recordsStore } = await openFixtureStorage();
  expect(snapshotStore.hasDamagedFile).toBe(false);
  expect(snapshotStore.getState()).toMatchObject(storedData);
  expect(recordsStore.getState()).toMatchObject(EXPECTED_RECORDS);
});

test('the goal, the points limit and the booking open', async () => {
  const { cruises, certificates } = (await openFixtureStorage()).recordsStore.getState();
  expect(cruises[0]).toMatchObject({ goal: { cabinType: 'balcony' }, pointsLimit: 4000 });
  expect(certificates[0].booking).toMatchObject({ reservationNumber: '0451234', freePlayUsd: 250 });
});

test('the stored preferences open whole', async () => {
  const { preferencesStore } = await openFixtureStorage();
  const { data } = JSON.parse(readFixture('preferences.a.json'));
  expect(preferencesStore.getState()).toMatchObject(data);
});

test('the sync file reaches a third phone through a second one', async () => {
  const cloudFiles = new Map([['first.json', readFixture('sync-file.json')]]);
  await (await openPhone('second', cloudFiles)).sync();
  cloudFiles.delete('first.json');
  const third = await openPhone('third', cloudFiles);
  await third.sync();
  expect(third.getSnapshot()).toMatchObject(storedData);
});

test('the backup imports whole', () => {
  expect(importText(readFixture('backup.json'))).toMatchObject(EXPECTED_RECORDS);
});

test('a new backup of the stored records imports whole', async () => {
  const { snapshotStore } = await openFixtureStorage();
  const { text } = createBackup(snapshotStore.getState(), 1);
  expect(importText(text)).toMatchObject(EXPECTED_RECORDS);
});
