import * as fc from 'fast-check';

import { mergeSnapshots } from '@/lib/domain/snapshots/merge';
import { EMPTY_SNAPSHOT } from '@/lib/domain/snapshots/snapshot';
import { buildCruise } from '@/test/support/builders';
import { sortSnapshot } from '@/test/support/sync-phone';

// Few ids and times, so that conflicts and ties are common.
const versionArbitrary = fc
  .record({
    id: fc.constantFrom('a', 'b', 'c'),
    updatedAt: fc.integer({ min: 1, max: 3 }),
    notes: fc.constantFrom('x', 'y', null),
  })
  .map(({ notes, ...key }) =>
    notes === null ? { ...key, isDeleted: true } : buildCruise({ ...key, notes }),
  );

const snapshotArbitrary = fc
  .record({
    resetAt: fc.nat(2),
    cruises: fc.uniqueArray(versionArbitrary, { selector: ({ id }) => id }),
  })
  .map((fields) => ({ ...EMPTY_SNAPSHOT, ...fields }));

const merge = (a, b) => sortSnapshot(mergeSnapshots(a, b));
const mergeCruises = (a, b) =>
  mergeSnapshots({ ...EMPTY_SNAPSHOT, cruises: [a] }, { ...EMPTY_SNAPSHOT, cruises: [b] }).cruises;

test('merge is commutative', () => {
  fc.assert(
    fc.property(snapshotArbitrary, snapshotArbitrary, (a, b) => {
      expect(merge(a, b)).toEqual(merge(b, a));
    }),
    { seed: 1 },
  );
});

test('merge is associative', () => {
  fc.assert(
    fc.property(snapshotArbitrary, snapshotArbitrary, snapshotArbitrary, (a, b, c) => {
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
    }),
    { seed: 1 },
  );
});

test('merging a copy returns the same object, so nothing is saved or rendered', () => {
  fc.assert(
    fc.property(snapshotArbitrary, (a) => {
      expect(mergeSnapshots(a, JSON.parse(JSON.stringify(a)))).toBe(a);
    }),
    { seed: 1 },
  );
});

test('the later version wins', () => {
  const later = buildCruise({ updatedAt: 2, notes: 'a' });
  expect(mergeCruises(buildCruise({ updatedAt: 1, notes: 'z' }), later)).toEqual([later]);
});

test('a deletion wins a tie', () => {
  const tombstone = { id: 'cruise-1', updatedAt: 1, isDeleted: true };
  expect(mergeCruises(buildCruise({ updatedAt: 1 }), tombstone)).toEqual([tombstone]);
});
