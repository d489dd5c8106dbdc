import { CABIN_LABELS, type CabinType } from '../cabins';
import { formatShipClass, getShipName, UNKNOWN_CATEGORY, type Ship } from '../catalog';
import { formatMonth } from '../dates';
import { formatCount } from '../format';

export const MAX_QUERY_LENGTH = 100;

/** The filters that hold a list of accepted values. An empty list accepts every value. */
export const LIST_FILTER_KEYS = [
  'ship',
  'class',
  'region',
  'cabinType',
  'homePort',
  'month',
] as const;

export type ListFilterKey = (typeof LIST_FILTER_KEYS)[number];

/** The filters that have a sheet of options, in the order of the filter bar. */
export const OPTION_FILTER_KEYS = [
  'region',
  'month',
  'nights',
  'homePort',
  'cabinType',
  'ship',
  'class',
] as const;

export type OptionFilterKey = (typeof OPTION_FILTER_KEYS)[number];

const FILTER_KEYS = [...OPTION_FILTER_KEYS, 'coversTwoGuests', 'query'] as const;

export type FilterKey = (typeof FILTER_KEYS)[number];

export interface FilterSet extends Record<ListFilterKey, readonly string[]> {
  nightsMin: number | null;
  nightsMax: number | null;
  coversTwoGuests: boolean;
  query: string;
}

export const EMPTY_FILTERS: FilterSet = {
  ship: [],
  class: [],
  region: [],
  cabinType: [],
  homePort: [],
  month: [],
  nightsMin: null,
  nightsMax: null,
  coversTwoGuests: false,
  query: '',
};

export const FILTER_LABELS: Record<FilterKey, string> = {
  ship: 'Ship',
  class: 'Class',
  region: 'Region',
  cabinType: 'Cabin',
  nights: 'Length',
  homePort: 'Home port',
  month: 'Month',
  coversTwoGuests: 'Covers 2 guests',
  query: 'Search',
};

export function isFilterActive(filters: FilterSet, key: FilterKey): boolean {
  if (key === 'nights') return filters.nightsMin !== null || filters.nightsMax !== null;
  if (key === 'coversTwoGuests') return filters.coversTwoGuests;
  if (key === 'query') return filters.query.trim() !== '';
  return filters[key].length > 0;
}

export function listActiveFilterKeys(filters: FilterSet): FilterKey[] {
  return FILTER_KEYS.filter((key) => isFilterActive(filters, key));
}

export function clearFilter(filters: FilterSet, key: FilterKey): FilterSet {
  if (key === 'nights') return { ...filters, nightsMin: null, nightsMax: null };
  return { ...filters, [key]: EMPTY_FILTERS[key] };
}

export function isInNightsRange({ nightsMin, nightsMax }: FilterSet, nights: number): boolean {
  return nights >= (nightsMin ?? 0) && nights <= (nightsMax ?? Infinity);
}

/** `Miami` for `Miami, Florida`. */
export function getPortCity(homePort: string): string {
  return homePort.split(',')[0] ?? homePort;
}

export function formatFilterValue(
  key: OptionFilterKey,
  value: string,
  ships: readonly Ship[],
): string {
  if (key === 'ship') return getShipName(ships, value);
  if (key === 'class') return formatShipClass(value);
  if (key === 'region' && value === UNKNOWN_CATEGORY) return 'Other regions';
  if (key === 'cabinType') return CABIN_LABELS[value as CabinType];
  if (key === 'month') return formatMonth(value);
  if (key === 'nights') return formatCount(Number(value), 'night');
  return value;
}

function describeNights({ nightsMin, nightsMax }: FilterSet): string {
  if (nightsMax === null) return `${nightsMin}+ nights`;
  const maxText = formatCount(nightsMax, 'night');
  if (nightsMin === null) return `Up to ${maxText}`;
  return nightsMin === nightsMax ? maxText : `${nightsMin}–${maxText}`;
}

/** `Miami` and `Nov 2026` for `Miami, Florida` and `November 2026`. */
function shortenLabel(key: ListFilterKey, label: string): string {
  if (key === 'homePort') return getPortCity(label);
  if (key === 'month') return `${label.slice(0, 3)} ${label.slice(-4)}`;
  return label;
}

/** Describes an active filter in a few words: `Alaska`, `Alaska +2` or `3–5 nights`. */
export function describeFilter(filters: FilterSet, key: FilterKey, ships: readonly Ship[]): string {
  if (key === 'nights') return describeNights(filters);
  if (key === 'coversTwoGuests') return FILTER_LABELS.coversTwoGuests;
  if (key === 'query') return `“${filters.query.trim()}”`;

  const [value = '', ...otherValues] = filters[key];
  const label = shortenLabel(key, formatFilterValue(key, value, ships));
  return otherValues.length > 0 ? `${label} +${otherValues.length}` : label;
}
