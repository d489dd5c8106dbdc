import * as fc from 'fast-check';

import ships from '@/constants/ships.json';
import { CABIN_TYPES } from '@/lib/domain/cabins';
import { EMPTY_FILTERS } from '@/lib/domain/sailings/filter-set';
import {
  createSharedLink,
  dropUnknownValues,
  parseSharedLink,
} from '@/lib/domain/sailings/shared-link';
import { buildDeparture } from '@/test/support/builders';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const textArbitrary = fc.oneof(
  fc.constantFrom('Canada & New England', 'Miami, Florida', 'Colón', 'a+b #1 100%', 'St.', '(x)'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 8 }),
);
const valuesArbitrary = fc.uniqueArray(textArbitrary, { maxLength: 4 });
const nightsArbitrary = fc.option(fc.integer({ min: 1, max: 60 }));

const filtersArbitrary = fc.record({
  ship: valuesArbitrary,
  class: valuesArbitrary,
  region: valuesArbitrary,
  homePort: valuesArbitrary,
  cabinType: fc.shuffledSubarray([...CABIN_TYPES]),
  month: fc.shuffledSubarray(['2026-11', '2026-12', '2027-01']),
  nightsMin: nightsArbitrary,
  nightsMax: nightsArbitrary,
  coversTwoGuests: fc.boolean(),
  query: fc.oneof(fc.constant(''), textArbitrary),
});

test('any FilterSet survives the round trip, also inside a sentence', () => {
  fc.assert(
    fc.property(filtersArbitrary, (filters) => {
      const link = createSharedLink(filters);
      const expected = { status: 'valid', filters, ignoredValues: [] };

      expect(parseSharedLink(link)).toEqual(expected);
      expect(parseSharedLink(`Look at these (${link}). Coming?`)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text after the link’s prefix parses', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(parseSharedLink(`tidemark://shared-sailings?%E0%A4%A=${text}`).status).toBe('valid');
    }),
    PROPERTY_OPTIONS,
  );
});

test('a list is written as repeated keys', () => {
  expect(createSharedLink({ ...EMPTY_FILTERS, region: ['Alaska', 'Canada & New England'] })).toBe(
    'tidemark://shared-sailings?region=Alaska&region=Canada+%26+New+England',
  );
});

test('unknown keys and malformed values are ignored and listed', () => {
  const link = 'tidemark://shared-sailings?region=Alaska&cabinType=tent&month=2026-13&plus=true';

  expect(parseSharedLink(link)).toEqual({
    status: 'valid',
    filters: { ...EMPTY_FILTERS, region: ['Alaska'] },
    ignoredValues: ['tent', '2026-13', 'true'],
  });
});

test('values that the catalog lacks are ignored and listed', () => {
  const filters = { ...EMPTY_FILTERS, ship: ['icon', 'titanic'], region: ['Caribbean', 'Moon'] };

  expect(dropUnknownValues({ filters, ignoredValues: [] }, ships, [buildDeparture()])).toEqual({
    filters: { ...EMPTY_FILTERS, ship: ['icon'], region: ['Caribbean'] },
    ignoredValues: ['titanic', 'Moon'],
  });
});

test.each([
  ['', 'not_a_link'],
  ['https://example.com/?region=Alaska', 'not_a_link'],
  ['tidemark://shared-sailings?query='.padEnd(4000, 'a'), 'valid'],
  ['tidemark://shared-sailings?query='.padEnd(4001, 'a'), 'too_long'],
])('text %# has the expected status', (text, expectedStatus) => {
  expect(parseSharedLink(text).status).toBe(expectedStatus);
});
