import { getShipName, type Departure, type Offer, type Ship } from '../catalog';
import { getMonth } from '../dates';

import {
  addIndex,
  countCommonIndexes,
  createBitset,
  intersectBitsets,
  selectItems,
  uniteBitsets,
  type Bitset,
} from './bitset';
import {
  isInNightsRange,
  listActiveFilterKeys,
  type FilterKey,
  type FilterSet,
  type OptionFilterKey,
} from './filter-set';

/** A sailing with the cabin shown for it, to which the cabin and guest filters apply. */
export interface FilterItem {
  sailing: Departure;
  offer: Offer | null;
}

type IndexedField = OptionFilterKey | 'guestCount' | 'itinerary';

/** For each value of each field, the indexes of the `items` that have it. */
export interface FilterIndex<T extends FilterItem = FilterItem> {
  items: readonly T[];
  fields: Record<IndexedField, Map<string, Bitset>>;
  searchEntries: { text: string; bitset: Bitset }[];
}

/** Ignores case, accents and punctuation, and reads `&` as `and`. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[.,:;"“”()/–-]/g, ' ');
}

function indexField<T>(
  items: readonly T[],
  getValue: (item: T) => string | undefined,
): Map<string, Bitset> {
  const bitsets = new Map<string, Bitset>();
  items.forEach((item, itemIndex) => {
    const value = getValue(item);
    if (value === undefined) return;
    let bitset = bitsets.get(value);
    if (!bitset) {
      bitset = createBitset(items.length);
      bitsets.set(value, bitset);
    }
    addIndex(bitset, itemIndex);
  });
  return bitsets;
}

export function createFilterIndex<T extends FilterItem>(
  items: readonly T[],
  ships: readonly Ship[],
): FilterIndex<T> {
  const fields = {
    ship: indexField(items, (item) => item.sailing.shipId),
    class: indexField(items, (item) => item.sailing.shipClass),
    region: indexField(items, (item) => item.sailing.region),
    homePort: indexField(items, (item) => item.sailing.homePort),
    month: indexField(items, (item) => getMonth(item.sailing.sailDate)),
    nights: indexField(items, (item) => String(item.sailing.nights)),
    itinerary: indexField(items, (item) => item.sailing.itinerary),
    cabinType: indexField(items, (item) => item.offer?.cabinType),
    guestCount: indexField(items, (item) => item.offer?.guestCount?.toString()),
  };
  const shipEntries = [...fields.ship].map(
    ([shipId, bitset]) => [getShipName(ships, shipId), bitset] as const,
  );
  const searchEntries = [
    ...shipEntries,
    ...fields.homePort,
    ...fields.region,
    ...fields.itinerary,
  ].map(([text, bitset]) => ({ text: normalizeSearchText(text), bitset }));
  return { items, fields, searchEntries };
}

function matchValues(index: FilterIndex, field: IndexedField, values: readonly string[]): Bitset {
  const bitsets = values.map((value) => index.fields[field].get(value));
  return uniteBitsets(
    index.items.length,
    bitsets.filter((bitset) => bitset !== undefined),
  );
}

/** Each word of `query` has to occur in the ship, port, region or itinerary. */
function matchQuery({ items, searchEntries }: FilterIndex, query: string): Bitset {
  const words = normalizeSearchText(query).match(/\S+/g) ?? [];
  const wordMatches = words.map((word) =>
    uniteBitsets(
      items.length,
      searchEntries.filter(({ text }) => text.includes(word)).map(({ bitset }) => bitset),
    ),
  );
  return intersectBitsets(items.length, wordMatches);
}

function matchFilter(index: FilterIndex, filters: FilterSet, key: FilterKey): Bitset {
  if (key === 'query') return matchQuery(index, filters.query);
  if (key === 'coversTwoGuests') return matchValues(index, 'guestCount', ['2']);
  if (key !== 'nights') return matchValues(index, key, filters[key]);

  const lengths = [...index.fields.nights.keys()];
  const acceptedLengths = lengths.filter((nights) => isInNightsRange(filters, Number(nights)));
  return matchValues(index, key, acceptedLengths);
}

function matchFilters(index: FilterIndex, filters: FilterSet, ignoredKey?: FilterKey): Bitset {
  const keys = listActiveFilterKeys(filters).filter((key) => key !== ignoredKey);
  return intersectBitsets(
    index.items.length,
    keys.map((key) => matchFilter(index, filters, key)),
  );
}

/** Returns the items that satisfy every filter, in their order in the index. */
export function selectMatches<T extends FilterItem>(
  index: FilterIndex<T>,
  filters: FilterSet,
): T[] {
  return selectItems(index.items, matchFilters(index, filters));
}

export function countMatches(index: FilterIndex, filters: FilterSet): number {
  const matches = matchFilters(index, filters);
  return countCommonIndexes(matches, matches);
}

/** For each value of `key`, counts the items that have it and satisfy the other filters. */
export function countOptions(
  index: FilterIndex,
  filters: FilterSet,
  key: OptionFilterKey,
): Map<string, number> {
  const otherMatches = matchFilters(index, filters, key);
  const counts = new Map<string, number>();
  index.fields[key].forEach((bitset, value) => {
    counts.set(value, countCommonIndexes(bitset, otherMatches));
  });
  return counts;
}

/** Filters once. To filter the same items repeatedly, keep an index and use `selectMatches`. */
export function applyFilters<T extends FilterItem>(
  items: readonly T[],
  filters: FilterSet,
  ships: readonly Ship[],
): T[] {
  return selectMatches(createFilterIndex(items, ships), filters);
}
