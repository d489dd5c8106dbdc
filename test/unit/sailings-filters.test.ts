import * as fc from 'fast-check';

import ships from '@/constants/ships.json';
import { CABIN_TYPES } from '@/lib/domain/cabins';
import { applyFilters, createFilterIndex } from '@/lib/domain/sailings/filter-index';
import {
  findFilterToLoosen,
  listFilterOptions,
  listRegionsByPort,
  toggleFilterOption,
  togglePortRegion,
} from '@/lib/domain/sailings/filter-options';
import {
  describeFilter,
  EMPTY_FILTERS,
  OPTION_FILTER_KEYS,
} from '@/lib/domain/sailings/filter-set';
import { buildDeparture } from '@/test/support/builders';
import { buildOffer } from '@/test/support/catalog-reply';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const VALUES = {
  ship: ['icon', 'oasis', 'wonder'],
  class: ['Icon', 'Oasis'],
  region: ['Alaska', 'Bahamas', 'Bermuda'],
  homePort: ['Miami, Florida', 'Seattle, Washington'],
  month: ['2026-11', '2026-12'],
  cabinType: [...CABIN_TYPES],
};

const itemArbitrary = fc.record({
  sailing: fc.record({
    shipId: fc.constantFrom(...VALUES.ship),
    shipClass: fc.constantFrom(...VALUES.class),
    region: fc.constantFrom(...VALUES.region),
    homePort: fc.constantFrom(...VALUES.homePort),
    sailDate: fc.constantFrom('2026-11-01', '2026-11-30', '2026-12-01'),
    nights: fc.integer({ min: 2, max: 12 }),
    itinerary: fc.constantFrom('Perfect Day Getaway', 'Glacier Cruise'),
  }),
  offer: fc.option(
    fc.record({
      cabinType: fc.constantFrom(...CABIN_TYPES),
      guestCount: fc.constantFrom(1, 2, null),
    }),
  ),
});

const itemsArbitrary = fc.array(itemArbitrary, { maxLength: 130, size: 'max' });

const filtersArbitrary = fc
  .record(
    {
      ...Object.fromEntries(Object.entries(VALUES).map(([key, list]) => [key, fc.subarray(list)])),
      nightsMin: fc.integer({ min: 2, max: 8 }),
      nightsMax: fc.integer({ min: 5, max: 12 }),
      coversTwoGuests: fc.boolean(),
      query: fc.constantFrom('miami', 'glacier alaska', 'wonder day', 'fjord', ' '),
    },
    { requiredKeys: [] },
  )
  .map((filters) => ({ ...EMPTY_FILTERS, ...filters }));

function filterPlainly(items, filters) {
  const accepts = (values, value) => values.length === 0 || values.includes(value);
  return items.filter(({ sailing, offer }) => {
    const shipName = ships.find(({ id }) => id === sailing.shipId).name;
    const text = [shipName, sailing.homePort, sailing.region, sailing.itinerary].join(' ');
    return (
      accepts(filters.ship, sailing.shipId) &&
      accepts(filters.class, sailing.shipClass) &&
      accepts(filters.region, sailing.region) &&
      accepts(filters.homePort, sailing.homePort) &&
      accepts(filters.month, sailing.sailDate.slice(0, 7)) &&
      accepts(filters.cabinType, offer?.cabinType) &&
      (filters.nightsMin === null || sailing.nights >= filters.nightsMin) &&
      (filters.nightsMax === null || sailing.nights <= filters.nightsMax) &&
      (!filters.coversTwoGuests || offer?.guestCount === 2) &&
      filters.query.split(' ').every((word) => text.toLowerCase().includes(word))
    );
  });
}

function buildIndex(departures) {
  const items = departures.map((fields) => ({
    sailing: buildDeparture(fields),
    offer: buildOffer('balcony'),
  }));
  return createFilterIndex(items, ships);
}

test('results equal those of a plain filter', () => {
  fc.assert(
    fc.property(itemsArbitrary, filtersArbitrary, (items, filters) => {
      expect(applyFilters(items, filters, ships)).toEqual(filterPlainly(items, filters));
    }),
    PROPERTY_OPTIONS,
  );
});

test('an option’s count equals a plain filter’s with that option alone', () => {
  const keyArbitrary = fc.constantFrom(...OPTION_FILTER_KEYS);
  fc.assert(
    fc.property(itemsArbitrary, filtersArbitrary, keyArbitrary, (items, filters, key) => {
      const index = createFilterIndex(items, ships);
      for (const { value, count } of listFilterOptions(index, filters, key, ships)) {
        const option =
          key === 'nights' ? { nightsMin: +value, nightsMax: +value } : { [key]: [value] };
        expect(count).toBe(filterPlainly(items, { ...filters, ...option }).length);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('the options and their order do not depend on the filters', () => {
  const keyArbitrary = fc.constantFrom(...OPTION_FILTER_KEYS);
  fc.assert(
    fc.property(itemsArbitrary, filtersArbitrary, keyArbitrary, (items, filters, key) => {
      const index = createFilterIndex(items, ships);
      const listValues = (filterSet) =>
        listFilterOptions(index, filterSet, key, ships).map(({ value }) => value);
      expect(listValues(filters)).toEqual(listValues(EMPTY_FILTERS));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['colon', 'COLÓN', '  curacao ', 'st johns', 'St. John’s', 'canada and new', 'Canada &'])(
  'the search "%s" ignores case, accents and punctuation',
  (query) => {
    const { items } = buildIndex([
      {
        homePort: 'Colón, Panama',
        region: 'Canada & New England',
        itinerary: "Curaçao & St. John's",
      },
      { homePort: 'Miami, Florida' },
    ]);

    expect(applyFilters(items, { ...EMPTY_FILTERS, query }, ships)).toEqual([items[0]]);
  },
);

test.each([
  [[4], '4 nights'],
  [[7, 3], '3–7 nights'],
  [[3, 7, 3], '4–7 nights'],
  [[3, 9, 9], '3–7 nights'],
  [[3, 9, 7], '3–4 nights'],
  [[4, 4, 9], '9 nights'],
])('toggling the lengths %j selects %s', (lengths, expectedDescription) => {
  const index = buildIndex([3, 4, 7, 9].map((nights) => ({ nights })));

  const filters = lengths.reduce((current, nights) => {
    const options = listFilterOptions(index, current, 'nights', ships);
    return toggleFilterOption(current, 'nights', options, String(nights));
  }, EMPTY_FILTERS);

  expect(describeFilter(filters, 'nights', ships)).toBe(expectedDescription);
});

describe('regions by port', () => {
  const index = buildIndex([
    { homePort: 'Seattle', region: 'Alaska' },
    { homePort: 'Miami', region: 'Caribbean' },
    { homePort: 'Miami', region: 'Bahamas' },
    { homePort: 'Miami', region: 'Bahamas' },
  ]);

  function togglePairs(...pairs) {
    const { homePort, region } = pairs.reduce(
      (filters, pair) => togglePortRegion(filters, listRegionsByPort(index, filters), ...pair),
      EMPTY_FILTERS,
    );
    return { homePort, region };
  }

  test('each port lists its own regions with their counts', () => {
    expect(listRegionsByPort(index, EMPTY_FILTERS)).toMatchObject([
      {
        homePort: 'Miami',
        regions: [
          { value: 'Bahamas', count: 2 },
          { value: 'Caribbean', count: 1 },
        ],
      },
      { homePort: 'Seattle', regions: [{ value: 'Alaska', count: 1 }] },
    ]);
  });

  test('selecting a region selects its port too', () => {
    expect(togglePairs(['Miami', 'Bahamas'])).toEqual({ homePort: ['Miami'], region: ['Bahamas'] });
  });

  test('deselecting one of a port’s two regions keeps the port', () => {
    expect(togglePairs(['Miami', 'Bahamas'], ['Miami', 'Caribbean'], ['Miami', 'Bahamas'])).toEqual(
      { homePort: ['Miami'], region: ['Caribbean'] },
    );
  });

  test('deselecting a port’s last region deselects the port', () => {
    expect(togglePairs(['Miami', 'Bahamas'], ['Seattle', 'Alaska'], ['Miami', 'Bahamas'])).toEqual({
      homePort: ['Seattle'],
      region: ['Alaska'],
    });
  });
});

test('the filter to loosen is the one that hides the most sailings', () => {
  const index = buildIndex([
    { region: 'Alaska', sailDate: '2026-08-01' },
    { region: 'Alaska', sailDate: '2026-08-08' },
    { region: 'Bahamas', sailDate: '2026-12-05' },
  ]);
  const filters = { ...EMPTY_FILTERS, region: ['Alaska'], month: ['2026-12'] };

  expect(findFilterToLoosen(index, filters)).toEqual({ key: 'month', count: 2 });
});
