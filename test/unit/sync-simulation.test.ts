import * as fc from 'fast-check';

import { deleteRecord, putRecord } from '@/lib/domain/snapshots/changes';
import { buildCruise } from '@/test/support/builders';
import { openPhone, sortSnapshot } from '@/test/support/sync-phone';

const HOUR_MS = 3_600_000;
const PHONE_NAMES = ['a', 'b', 'c'];
const SKEWS_MS = [0, -90_000, 3 * HOUR_MS, -48 * HOUR_MS, 9_000 * HOUR_MS];
const FAULTS = ['offline', 'rejected', 'truncated', 'downloading', 'diskFull'];

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(0, 1, 60_000, 5 * HOUR_MS),
  id: fc.constantFrom('1', '2', '3', '4'),
  fileName: fc.constantFrom(...PHONE_NAMES.map((name) => `${name}.json`)),
  action: fc.oneof(
    { weight: 12, arbitrary: fc.constant('edit') },
    { weight: 4, arbitrary: fc.constant('delete') },
    { weight: 1, arbitrary: fc.constant('reset') },
    { weight: 12, arbitrary: fc.constant('sync') },
    { weight: 10, arbitrary: fc.constantFrom(...FAULTS) },
  ),
});

const historyArbitrary = fc.record({
  skews: fc.array(fc.constantFrom(...SKEWS_MS), { minLength: 3, maxLength: 3 }),
  steps: fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
});

async function syncPhone(phone, fault?, fileName?) {
  Object.assign(phone.syncStore, {
    unavailableReason: fault === 'offline' ? 'timeout' : null,
    writeFailure: fault === 'rejected' || fault === 'truncated' ? fault : null,
    downloadingNames: new Set(fault === 'downloading' ? [fileName] : []),
  });
  phone.fileStore.isDiskFull = fault === 'diskFull';
  await phone.sync();
  phone.fileStore.isDiskFull = false;
}

const listVersions = (phone) => phone.getSnapshot().cruises.map((record) => JSON.stringify(record));
const subtract = (versions, others) => versions.filter((version) => !others.includes(version));

/**
 * The model compares no timestamps. It records the versions that users wrote, and the versions
 * that their phone held and lost by that action.
 */
async function runHistory({ skews, steps }) {
  const cloudFiles = new Map();
  let realTime = 1_780_000_000_000;
  const phones = await Promise.all(
    PHONE_NAMES.map((name, index) => openPhone(name, cloudFiles, () => realTime + skews[index])),
  );
  const written = [];
  const replacedByPhone = phones.map(() => []);
  const resurrected = [];

  for (const [index, { phoneIndex, elapsedMs, id, fileName, action }] of steps.entries()) {
    const phone = phones[phoneIndex];
    const before = listVersions(phone);
    realTime += elapsedMs;
    if (action === 'edit') {
      await phone.save(putRecord('cruises', buildCruise({ id, notes: `step ${index}` })));
    } else if (action === 'delete') await phone.save(deleteRecord('cruises', id));
    else if (action === 'reset') await phone.reset();
    else await syncPhone(phone, action, fileName);

    const after = listVersions(phone);
    if (['edit', 'delete', 'reset'].includes(action)) {
      written.push(...subtract(after, before));
      replacedByPhone[phoneIndex].push(...subtract(before, after));
    }
    resurrected.push(...after.filter((version) => replacedByPhone[phoneIndex].includes(version)));
  }

  for (const phone of [...phones, ...phones]) await syncPhone(phone);
  const unreplaced = subtract(written, replacedByPhone.flat());
  return { phones, written, unreplaced, resurrected, final: listVersions(phones[0]) };
}

describe('1,000 histories of three phones with skewed clocks and faults', () => {
  let results;

  beforeAll(async () => {
    results = [];
    for (const history of fc.sample(historyArbitrary, { seed: 5, numRuns: 1_000 })) {
      results.push(await runHistory(history));
    }
  });

  test('all phones converge', () => {
    for (const { phones } of results) {
      const [first, ...others] = phones.map((phone) => sortSnapshot(phone.getSnapshot()));
      expect(others).toEqual([first, first]);
    }
  });

  test('an edit or deletion made after seeing another version always wins over it', () => {
    for (const { final, unreplaced } of results) expect(subtract(final, unreplaced)).toEqual([]);
  });

  test('a version that has no concurrent rival for its record is kept', () => {
    for (const { final, unreplaced } of results) {
      const getId = (version) => JSON.parse(version).id;
      const unrivalled = unreplaced.filter((version) =>
        unreplaced.every((other) => other === version || getId(other) !== getId(version)),
      );
      expect(subtract(unrivalled, final)).toEqual([]);
    }
  });

  test('sync never brings back a version that the user deleted or replaced', () => {
    expect(results.flatMap(({ resurrected }) => resurrected)).toEqual([]);
  });

  test('most histories contain a conflict', () => {
    const conflicted = results.filter(({ final, unreplaced }) => unreplaced.length > final.length);
    expect(conflicted.length).toBeGreaterThan(500);
  });
});
