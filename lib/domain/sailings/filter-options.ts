import { getCabinRank, type CabinType } from '../cabins';
import type { Ship } from '../catalog';

import { compareKeys } from '../compare';
import { countMatches, countOptions, type FilterIndex } from './filter-index';
import {
  clearFilter,
  EMPTY_FILTERS,
  formatFilterValue,
  isFilterActive,
  isInNightsRange,
  listActiveFilterKeys,
  type FilterKey,
  type FilterSet,
  type OptionFilterKey,
} from './filter-set';

export interface FilterOption {
  value: string;
  label: string;
  /** The sailings that have this value and satisfy the other filters. */
  count: number;
  isSelected: boolean;
}

export interface PortRegions {
  homePort: string;
  regions: FilterOption[];
}

export interface Loosening {
  key: FilterKey;
  /** The sailings that match once the filter is cleared. */
  count: number;
}

function compareValues(key: OptionFilterKey, a: string, b: string): number {
  if (key === 'nights') return Number(a) - Number(b);
  if (key === 'cabinType') return getCabinRank(a as CabinType) - getCabinRank(b as CabinType);
  return compareKeys(a, b);
}

function isValueSelected(filters: FilterSet, key: OptionFilterKey, value: string): boolean {
  if (key !== 'nights') return filters[key].includes(value);
  return isFilterActive(filters, key) && isInNightsRange(filters, Number(value));
}

/**
 * Lists every value in `index`, and `extraValues`. Neither the values nor their order depend on
 * `filters`, so selecting an option never moves the list.
 */
export function listFilterOptions(
  index: FilterIndex,
  filters: FilterSet,
  key: OptionFilterKey,
  ships: readonly Ship[],
  extraValues: readonly string[] = [],
): FilterOption[] {
  const counts = countOptions(index, filters, key);
  return [...new Set([...counts.keys(), ...extraValues])]
    .sort((a, b) => compareValues(key, a, b))
    .map((value) => ({
      value,
      label: formatFilterValue(key, value, ships),
      count: counts.get(value) ?? 0,
      isSelected: isValueSelected(filters, key, value),
    }));
}

/** The length filter is one range: a value outside it extends it, and one inside it shrinks it. */
function toggleNights(filters: FilterSet, options: FilterOption[], nights: number): FilterSet {
  const selected = options.filter(({ isSelected }) => isSelected).map(({ value }) => Number(value));
  let lengths = [...selected, nights];
  if (nights === selected[0]) lengths = selected.slice(1);
  else if (selected.includes(nights)) lengths = selected.filter((length) => length < nights);

  if (lengths.length === 0) return clearFilter(filters, 'nights');
  return { ...filters, nightsMin: Math.min(...lengths), nightsMax: Math.max(...lengths) };
}

function addValue(values: readonly string[], value: string): readonly string[] {
  return values.includes(value) ? values : [...values, value];
}

/** `options` is the result of `listFilterOptions` for the same `filters` and `key`. */
export function toggleFilterOption(
  filters: FilterSet,
  key: OptionFilterKey,
  options: FilterOption[],
  value: string,
): FilterSet {
  if (key === 'nights') return toggleNights(filters, options, Number(value));
  const values = filters[key];
  const toggled = values.includes(value) ? values.filter((v) => v !== value) : [...values, value];
  return { ...filters, [key]: toggled };
}

/** Lists each home port with its regions. A pair is selected when both of its values are. */
export function listRegionsByPort(index: FilterIndex, filters: FilterSet): PortRegions[] {
  return [...index.fields.homePort.keys()].sort().map((homePort) => {
    const portFilter = { homePort: [homePort] };
    const totals = countOptions(index, { ...EMPTY_FILTERS, ...portFilter }, 'region');
    const regions = listFilterOptions(index, { ...filters, ...portFilter }, 'region', [])
      .filter(({ value }) => totals.get(value) !== 0)
      .map((option) => ({
        ...option,
        isSelected: option.isSelected && filters.homePort.includes(homePort),
      }));
    return { homePort, regions };
  });
}

/** `ports` is the result of `listRegionsByPort` for the same `filters`. */
export function togglePortRegion(
  filters: FilterSet,
  ports: readonly PortRegions[],
  homePort: string,
  region: string,
): FilterSet {
  const selectedPairs = ports.flatMap((port) =>
    port.regions
      .filter(({ isSelected }) => isSelected)
      .map(({ value }) => ({ homePort: port.homePort, region: value })),
  );
  const portPairs = selectedPairs.filter((pair) => pair.homePort === homePort);
  if (!portPairs.some((pair) => pair.region === region)) {
    return {
      ...filters,
      homePort: addValue(filters.homePort, homePort),
      region: addValue(filters.region, region),
    };
  }

  // A FilterSet cannot exclude one pair. Drop the port with its last region, else the region.
  const keptPairs = selectedPairs.filter((pair) =>
    portPairs.length === 1 ? pair.homePort !== homePort : pair.region !== region,
  );
  return {
    ...filters,
    homePort: [...new Set(keptPairs.map((pair) => pair.homePort))],
    region: [...new Set(keptPairs.map((pair) => pair.region))],
  };
}

/** Returns the filter whose removal gives the most sailings, or null if no single one gives any. */
export function findFilterToLoosen(index: FilterIndex, filters: FilterSet): Loosening | null {
  const candidates = listActiveFilterKeys(filters)
    .map((key) => ({ key, count: countMatches(index, clearFilter(filters, key)) }))
    .filter(({ count }) => count > 0);
  return candidates.sort((a, b) => b.count - a.count)[0] ?? null;
}
