import { getCalendarFit } from '@/lib/domain/sailings/calendar-fit';
import { listChartRows } from '@/lib/domain/sailings/chart-rows';
import { createListings } from '@/lib/domain/sailings/listings';
import { insertMonthHeaders, sortListings } from '@/lib/domain/sailings/sorting';
import { buildCruise, buildTiers } from '@/test/support/builders';
import { buildSailing } from '@/test/support/catalog-reply';

function listSailings(inputs, standing = {}) {
  return createListings(
    inputs.map((input) => buildSailing(input)),
    { tiers: buildTiers(), points: 2600, canEarn: true, ...standing },
    '2026-07-08',
  );
}

test.each([
  ['the user’s own cabin', 2600, ['interior', 'balcony', 'suite', null], 'unlocked', 'balcony'],
  ['the nearest higher cabin', 2600, ['suite', null, null, 'balcony'], 'locked', 'balcony'],
  ['a passed tier’s cabin', 2600, ['oceanview', null, null, null], 'locked', 'oceanview'],
  ['the lowest tier’s cabin', 0, [null, 'interior', 'suite', null], 'no_tier', 'interior'],
])('a listing shows %s', (_name, points, offers, access, cabinType) => {
  expect(listSailings([{ offers }], { points })).toMatchObject([{ access, offer: { cabinType } }]);
});

test('a tier without a flyer still lists the sailings of lower tiers as locked', () => {
  const tiers = buildTiers().map((tier) => ({ ...tier, hasFlyer: tier.id === '08' }));

  expect(listSailings([{ offers: ['balcony', null, null, null] }], { tiers })).toMatchObject([
    { access: 'locked', tier: { id: '08' }, upgradeLine: { kind: 'list_unavailable' } },
  ]);
});

test('a sailing is hidden from the day after it departs', () => {
  const listings = listSailings([{ sailDate: '2026-07-07' }, { sailDate: '2026-07-08' }]);

  expect(listings.map(({ sailing }) => sailing.sailDate)).toEqual(['2026-07-08']);
});

test('a listing has no upgrade line once no more points can be earned', () => {
  expect(listSailings([{}], { canEarn: false })[0].upgradeLine).toBeNull();
});

describe('sorting', () => {
  const listings = listSailings([
    {
      shipId: 'a',
      sailDate: '2026-08-01',
      nights: 7,
      homePort: 'Tampa',
      offers: [null, 'interior', null, 'suite'],
    },
    {
      shipId: 'b',
      sailDate: '2026-08-02',
      nights: 3,
      homePort: 'Miami',
      offers: [null, 'suite', null, null],
    },
    {
      shipId: 'c',
      sailDate: '2026-09-01',
      nights: 12,
      homePort: 'Miami',
      offers: [null, 'balcony', 'suite', null],
    },
  ]);

  test.each([
    ['date', 'abc'],
    ['cabin', 'bca'],
    ['longest', 'cab'],
    ['shortest', 'bac'],
    ['port', 'bca'],
    ['upgrade', 'cab'],
  ])('by %s gives the order %s', (sortKey, expectedOrder) => {
    const shipIds = sortListings(listings, sortKey).map(({ sailing }) => sailing.shipId);

    expect(shipIds.join('')).toBe(expectedOrder);
  });

  test('each month gets a header with its count', () => {
    expect(insertMonthHeaders(listings)).toEqual([
      { month: '2026-08', count: 2 },
      listings[0],
      listings[1],
      { month: '2026-09', count: 1 },
      listings[2],
    ]);
  });
});

describe('calendar fit with a cruise on Wonder from November 8 to 15', () => {
  const cruises = [buildCruise({ sailDate: '2026-11-08', disembarkDate: '2026-11-15' })];

  test.each([
    ['wonder', '2026-11-08', 'own_cruise'],
    ['oasis', '2026-11-14', 'overlap'],
    ['oasis', '2026-11-02', 'overlap'],
    ['wonder', '2026-11-15', 'back_to_back'],
    ['wonder', '2026-11-01', 'back_to_back'],
    ['oasis', '2026-11-15', null],
    ['wonder', '2026-11-16', null],
  ])('7 nights on %s from %s is %s', (shipId, sailDate, expectedFit) => {
    expect(getCalendarFit({ shipId, sailDate, nights: 7 }, cruises)).toBe(expectedFit);
  });
});

test('the chart table joins tiers that list nothing, except the user’s own', () => {
  const tiers = buildTiers();
  const { offers } = buildSailing({ offers: [null, null, null, 'suite'] });

  const rows = listChartRows(offers, tiers, tiers[2]);

  expect(rows.map(({ tier, lastTier }) => [tier.minPoints, lastTier.minPoints])).toEqual([
    [800, 2500],
    [4000, 4000],
    [6500, 6500],
  ]);
});
