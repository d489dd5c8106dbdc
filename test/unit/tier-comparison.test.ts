import * as fc from 'fast-check';

import { CABIN_TYPES } from '@/lib/domain/cabins';
import {
  CHANGE_KINDS,
  compareTiers,
  countChanges,
  describeChange,
  describeFreePlayChange,
  filterChanges,
  getTierStep,
  listChangesOfKind,
} from '@/lib/domain/decisions/tier-comparison';
import { EMPTY_FILTERS } from '@/lib/domain/sailings/filter-set';
import { getTierIndex } from '@/lib/domain/tiers';
import { buildTiers } from '@/test/support/builders';
import { hasReferenceData, loadReferenceChart } from '@/test/support/catalog-reference';
import { buildSailing, type OfferInput } from '@/test/support/catalog-reply';

const INTERIOR_FOR_ONE = { cabinType: 'interior', guestCount: 1 } as const;
const BALCONY_FOR_ONE = { cabinType: 'balcony', guestCount: 1 } as const;

test.each<[OfferInput, OfferInput, string, string]>([
  [null, 'balcony', 'added', 'Added: Balcony for 2 guests'],
  ['balcony', null, 'removed', 'Removed: Balcony for 2 guests'],
  ['interior', 'balcony', 'upgraded', 'Interior → Balcony for 2 guests'],
  [INTERIOR_FOR_ONE, 'balcony', 'upgraded', 'Interior → Balcony, and adds a second guest'],
  ['interior', BALCONY_FOR_ONE, 'upgraded', 'Interior → Balcony, but drops the second guest'],
  ['balcony', 'interior', 'downgraded', 'Balcony → Interior for 2 guests'],
  [BALCONY_FOR_ONE, 'interior', 'downgraded', 'Balcony → Interior, but adds a second guest'],
  ['balcony', BALCONY_FOR_ONE, 'downgraded', 'Balcony, drops the second guest'],
  [BALCONY_FOR_ONE, 'balcony', 'second_guest', 'Balcony, adds a second guest'],
  ['balcony', 'balcony', 'unchanged', 'Same: Balcony for 2 guests'],
  [{ guestCount: null }, 'interior', 'unchanged', 'Same: Interior for 2 guests'],
])('%j to %j is %s: "%s"', (current, next, expectedKind, expectedText) => {
  const changes = compareTiers([buildSailing({ offers: [current, next] })], 0);

  expect(changes.map((change) => [change.kind, describeChange(change)])).toEqual([
    [expectedKind, expectedText],
  ]);
});

test('below the lowest tier every sailing of that tier is added', () => {
  expect(compareTiers([buildSailing()], -1)).toMatchObject([{ kind: 'added' }]);
});

test('the groups hold every sailing of either tier exactly once', () => {
  const offer = fc.option(
    fc.record({
      cabinType: fc.constantFrom(...CABIN_TYPES),
      guestCount: fc.constantFrom(1, 2, null),
    }),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(offer, offer, offer), { maxLength: 40 }), (offerLists) => {
      const sailings = offerLists.map((offers, index) =>
        buildSailing({ shipId: `ship-${index}`, offers }),
      );
      const changes = compareTiers(sailings, 1);

      const groupedIds = CHANGE_KINDS.flatMap((kind) =>
        listChangesOfKind(changes, changes.slice(-2), kind).map(({ sailing }) => sailing.id),
      );

      const expectedIds = sailings
        .filter(({ offers }) => offers[1] || offers[2])
        .map(({ id }) => id);
      expect(groupedIds.sort()).toEqual(expectedIds.sort());
    }),
    { seed: 7 },
  );
});

test('a cabin filter keeps a sailing that loses that cabin', () => {
  const changes = compareTiers(
    [
      buildSailing({ shipId: 'icon', offers: ['balcony', 'interior'] }),
      buildSailing({ shipId: 'star', offers: ['interior', 'interior'] }),
    ],
    0,
  );

  const matches = filterChanges(changes, { ...EMPTY_FILTERS, cabinType: ['balcony'] }, []);

  expect(matches.map(({ sailing }) => sailing.shipId)).toEqual(['icon']);
});

test.each([
  [100, 150, '$100 → $150'],
  [null, 50, 'None listed → $50'],
  [100, 100, '$100 at both tiers'],
  [null, null, null],
])('FreePlay from %s to %s reads %j', (current, next, expected) => {
  const tiers = buildTiers().map((tier, index) => ({
    ...tier,
    freePlayUsd: index ? next : current,
  }));

  expect(describeFreePlayChange(getTierStep(tiers, 800)!)).toBe(expected);
});

(hasReferenceData ? test : test.skip)('on chart 2505C, 2,000 to 3,000 points removes 380', () => {
  const { chart, sailings } = loadReferenceChart('2505C');

  const counts = countChanges(compareTiers(sailings, getTierIndex(chart.tiers, 2000)));

  expect(counts.removed).toBe(380);
});
