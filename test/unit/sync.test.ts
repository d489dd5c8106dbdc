import { deleteRecord, putRecord } from '@/lib/domain/snapshots/changes';
import { EMPTY_SNAPSHOT } from '@/lib/domain/snapshots/snapshot';
import { serializeSnapshot } from '@/lib/domain/snapshots/snapshot-file';
import { MAX_SNAPSHOT_BYTES } from '@/lib/services/sync-store';
import { buildCertificate, buildCruise, buildPointEntry } from '@/test/support/builders';
import { openPhone } from '@/test/support/sync-phone';

const DAY_MS = 86_400_000;
const NEWER_FILE = JSON.stringify({ app: 'tidemark', schemaVersion: 2, data: {} });
const OVERSIZED_FILE = ' '.repeat(MAX_SNAPSHOT_BYTES + 1);

const putCruise = (fields = {}) => putRecord('cruises', buildCruise(fields));
const listIds = (records) => records.map(({ id }) => id).sort();

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync();
}

/** Both phones hold `cruise-1`. The clock of `fast` is a day ahead. */
async function openSyncedPhones() {
  const cloudFiles = new Map();
  const fast = await openPhone('fast', cloudFiles, () => 3 * DAY_MS);
  const slow = await openPhone('slow', cloudFiles, () => 2 * DAY_MS);
  await slow.save(putCruise({ notes: 'secret note' }));
  await syncInOrder(slow, fast);
  return { fast, slow, cloudFiles };
}

test('an unavailable directory keeps local data and names the reason', async () => {
  const phone = await openPhone('own');
  await phone.save(putCruise());
  phone.syncStore.unavailableReason = 'signed_out';
  expect(await phone.sync()).toEqual({ isSynced: false, issue: 'signed_out' });
  expect(listIds(phone.getRecords().cruises)).toEqual(['cruise-1']);
});

test('an unchanged snapshot is not written again', async () => {
  const phone = await openPhone('own');
  await syncInOrder(phone, phone);
  expect(phone.syncStore.writeCount).toBe(1);
});

test('a phone that lost its records recovers them from its own file', async () => {
  const { cloudFiles } = await openSyncedPhones();
  cloudFiles.delete('fast.json');
  const reinstalled = await openPhone('slow', cloudFiles);
  await reinstalled.sync();
  expect(listIds(reinstalled.getRecords().cruises)).toEqual(['cruise-1']);
});

test('a full disk stops the merge and is retried in full', async () => {
  const { fast, slow } = await openSyncedPhones();
  await fast.save(putCruise({ id: 'cruise-2' }));
  await fast.sync();
  slow.fileStore.isDiskFull = true;
  expect(await slow.sync()).toEqual({ isSynced: false, issue: 'storage_full' });
  slow.fileStore.isDiskFull = false;
  await slow.sync();
  expect(listIds(slow.getRecords().cruises)).toEqual(['cruise-1', 'cruise-2']);
});

test('a truncated own file is kept aside and repaired', async () => {
  const phone = await openPhone('own');
  phone.syncStore.writeFailure = 'truncated';
  expect(await phone.sync()).toEqual({ isSynced: false, issue: 'cloud_failed' });
  const truncatedText = phone.syncStore.files.get('own.json');
  phone.syncStore.writeFailure = null;
  expect(await phone.sync()).toEqual({ isSynced: true, issue: null });
  expect(phone.fileStore.files.get('records/records-damaged/sync-file.txt')).toBe(truncatedText);
});

test.each([
  ['newer', NEWER_FILE],
  ['oversized', OVERSIZED_FILE],
])('an own file that is %s is not overwritten', async (issue, text) => {
  const phone = await openPhone('own', new Map([['own.json', text]]));
  expect(await phone.sync()).toEqual({ isSynced: false, issue });
  expect(phone.syncStore.writeCount).toBe(0);
});

test.each([
  ['newer', NEWER_FILE],
  ['oversized', OVERSIZED_FILE],
  ['damaged', serializeSnapshot({ ...EMPTY_SNAPSHOT, cruises: [buildCruise(), { id: 'x' }] })],
])('another phone’s %s file is reported, kept and not merged in part', async (issue, text) => {
  const phone = await openPhone('own', new Map([['other.json', text]]));
  await phone.reset();
  expect(await phone.sync()).toEqual({ isSynced: true, issue });
  expect(phone.getSnapshot().cruises).toEqual([]);
  expect(phone.syncStore.files.has('other.json')).toBe(true);
});

test('a certificate written after its cruise was deleted elsewhere stays visible', async () => {
  const { fast, slow } = await openSyncedPhones();
  await slow.save(deleteRecord('cruises', 'cruise-1'));
  await fast.save(putRecord('certificates', buildCertificate()));
  await syncInOrder(fast, slow);
  expect(slow.getRecords()).toMatchObject({ cruises: [], certificates: [{ value: 1200 }] });
});

describe('Delete all data', () => {
  test('clears the other phone, also when that phone’s clock is ahead', async () => {
    const { fast, slow } = await openSyncedPhones();
    await fast.save(putCruise({ id: 'cruise-2' }));
    await syncInOrder(fast, slow);
    await slow.reset();
    await syncInOrder(slow, fast);
    expect(fast.getRecords().cruises).toEqual([]);
  });

  test('leaves no content in the cloud, also when it was done offline', async () => {
    const { fast, cloudFiles } = await openSyncedPhones();
    fast.syncStore.unavailableReason = 'timeout';
    await fast.reset();
    await fast.sync();
    fast.syncStore.unavailableReason = null;
    await fast.sync();
    expect([...cloudFiles.keys()]).toEqual(['fast.json']);
    expect(cloudFiles.get('fast.json')).not.toContain('secret note');
  });

  test('leaves no content on the other phone’s disk', async () => {
    const { fast, slow } = await openSyncedPhones();
    await fast.reset();
    await syncInOrder(fast, slow);
    expect([...slow.fileStore.files.values()].join()).not.toContain('secret note');
  });

  test('removes the files that the other phone exported', async () => {
    const { fast, slow } = await openSyncedPhones();
    await slow.fileStore.writeText('exports/tidemark-backup-2026-07-08.json', 'secret note');
    await fast.reset();
    await syncInOrder(fast, slow);
    expect(await slow.fileStore.listNames('exports')).toEqual([]);
  });

  test('keeps a cruise added later on an offline phone whose clock is behind', async () => {
    const { fast, slow } = await openSyncedPhones();
    await fast.reset();
    await fast.sync();
    await slow.save(putCruise({ id: 'cruise-2' }));
    await syncInOrder(slow, fast);
    expect(listIds(fast.getRecords().cruises)).toEqual(['cruise-2']);
  });

  test('keeps points logged later on an offline phone, with their cruise', async () => {
    const { fast, slow } = await openSyncedPhones();
    await slow.save(putRecord('pointEntries', buildPointEntry({ id: 'before' })));
    await syncInOrder(slow, fast);
    await fast.reset();
    await fast.sync();
    await slow.save(putRecord('pointEntries', buildPointEntry({ id: 'after' })));
    await syncInOrder(slow, fast);
    expect(fast.getRecords()).toMatchObject({
      cruises: [{ id: 'cruise-1' }],
      pointEntries: [{ id: 'after' }],
    });
  });

  test('does not touch a phone that joins the directory afterwards', async () => {
    const { fast, cloudFiles } = await openSyncedPhones();
    const joining = await openPhone('joining', cloudFiles, () => DAY_MS);
    await joining.save(putCruise({ id: 'cruise-2' }));
    await fast.reset();
    await syncInOrder(fast, joining);
    expect(listIds(joining.getRecords().cruises)).toEqual(['cruise-2']);
  });
});
