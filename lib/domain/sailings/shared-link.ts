import { CABIN_TYPES } from '../cabins';
import type { Departure, Ship } from '../catalog';
import { getMonth, isCalendarDate } from '../dates';

import { applyFilters, type FilterItem } from './filter-index';
import {
  EMPTY_FILTERS,
  LIST_FILTER_KEYS,
  listActiveFilterKeys,
  MAX_QUERY_LENGTH,
  type FilterSet,
  type ListFilterKey,
} from './filter-set';

export const MAX_LINK_LENGTH = 4_000;

const MAX_NAMED_VALUES = 3;
const MAX_NAMED_VALUE_LENGTH = 40;
const LINK_PREFIX = 'tidemark://shared-sailings';
const LINK_PATTERN = /tidemark:\/{2,3}shared-sailings\/?(?:\?([^\s#]*))?/i;
const TRAILING_PUNCTUATION = /[.,;!?)>"'”’]+$/;

export interface SharedFilters {
  filters: FilterSet;
  /** What the link held that is not a known filter value. */
  ignoredValues: string[];
}

export type LinkParseResult =
  ({ status: 'valid' } & SharedFilters) | { status: 'not_a_link' } | { status: 'too_long' };

/** Lists are written as repeated keys, because values can contain commas. */
export function createSharedLink(filters: FilterSet): string {
  const params = new URLSearchParams();
  for (const key of LIST_FILTER_KEYS) filters[key].forEach((value) => params.append(key, value));
  if (filters.nightsMin !== null) params.append('nightsMin', String(filters.nightsMin));
  if (filters.nightsMax !== null) params.append('nightsMax', String(filters.nightsMax));
  if (filters.coversTwoGuests) params.append('guests', '2');
  if (filters.query !== '') params.append('query', filters.query);
  // An unescaped final period would be read as the end of a sentence.
  const queryString = params.toString().replace(/\./g, '%2E');
  return queryString === '' ? LINK_PREFIX : `${LINK_PREFIX}?${queryString}`;
}

function isListFilterKey(key: string): key is ListFilterKey {
  return LIST_FILTER_KEYS.some((listKey) => listKey === key);
}

function isWellFormed(key: ListFilterKey, value: string): boolean {
  if (key === 'cabinType') return CABIN_TYPES.some((cabinType) => cabinType === value);
  return key === 'month' ? isCalendarDate(`${value}-01`) : value !== '';
}

/** Returns null for an unknown `key` or a malformed `value`. */
function applyParam(filters: FilterSet, key: string, value: string): FilterSet | null {
  if (isListFilterKey(key) && isWellFormed(key, value)) {
    return { ...filters, [key]: [...new Set([...filters[key], value])] };
  }
  if ((key === 'nightsMin' || key === 'nightsMax') && /^\d{1,3}$/.test(value)) {
    return { ...filters, [key]: Number(value) };
  }
  if (key === 'guests' && value === '2') return { ...filters, coversTwoGuests: true };
  if (key === 'query' && value.length <= MAX_QUERY_LENGTH) return { ...filters, query: value };
  return null;
}

/** Returns the first shared link in `text` without the message around it, or ''. */
export function extractSharedLink(text: string): string {
  return LINK_PATTERN.exec(text)?.[0] ?? '';
}

/** Reads the first shared link in `text`, which can be a whole message. Never throws. */
export function parseSharedLink(text: string): LinkParseResult {
  const match = LINK_PATTERN.exec(text);
  if (!match) return { status: 'not_a_link' };
  if (match[0].length > MAX_LINK_LENGTH) return { status: 'too_long' };

  let filters = EMPTY_FILTERS;
  const ignoredValues: string[] = [];
  const queryString = (match[1] ?? '').replace(TRAILING_PUNCTUATION, '');
  new URLSearchParams(queryString).forEach((value, key) => {
    const updated = applyParam(filters, key, value);
    if (updated) filters = updated;
    else ignoredValues.push(value || key);
  });
  return { status: 'valid', filters, ignoredValues };
}

/** Moves the ships, classes, regions and ports that this catalog lacks to `ignoredValues`. */
export function dropUnknownValues(
  shared: SharedFilters,
  ships: readonly Ship[],
  sailings: readonly Departure[],
): SharedFilters {
  const knownValues = {
    ship: ships.map((ship) => ship.id),
    class: ships.map((ship) => ship.class),
    region: sailings.map((sailing) => sailing.region),
    homePort: sailings.map((sailing) => sailing.homePort),
  };
  const filters = { ...shared.filters };
  const ignoredValues = [...shared.ignoredValues];
  for (const key of ['ship', 'class', 'region', 'homePort'] as const) {
    ignoredValues.push(...filters[key].filter((value) => !knownValues[key].includes(value)));
    filters[key] = filters[key].filter((value) => knownValues[key].includes(value));
  }
  return { filters, ignoredValues };
}

/** The filters to share from one sailing: `filters` if they select it, else its ship and month. */
export function getSailingShareFilters(
  item: FilterItem,
  filters: FilterSet,
  ships: readonly Ship[],
): FilterSet {
  const isSelected =
    listActiveFilterKeys(filters).length > 0 && applyFilters([item], filters, ships).length > 0;
  if (isSelected) return filters;
  const { shipId, sailDate } = item.sailing;
  return { ...EMPTY_FILTERS, ship: [shipId], month: [getMonth(sailDate)] };
}

/** `Not found on this chart: “Moon”, “tent” and 2 more.` */
export function describeIgnoredValues(values: readonly string[]): string {
  const named = values
    .slice(0, MAX_NAMED_VALUES)
    .map((value) => `“${value.slice(0, MAX_NAMED_VALUE_LENGTH)}”`);
  const otherCount = values.length - named.length;
  return `Not found on this chart: ${named.join(', ')}${otherCount > 0 ? ` and ${otherCount} more` : ''}.`;
}
