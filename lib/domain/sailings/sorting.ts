import { getCabinRank } from '../cabins';
import { compareKeys } from '../compare';
import { getMonth, type CalendarMonth } from '../dates';

import { groupBy } from '../group-by';
import type { Listing, Standing } from './listings';

const SORT_KEYS = ['date', 'cabin', 'longest', 'shortest', 'port', 'upgrade'] as const;

export type SortKey = (typeof SORT_KEYS)[number];

export const SORT_LABELS: Record<SortKey, string> = {
  date: 'Soonest',
  cabin: 'Best cabin',
  longest: 'Most nights',
  shortest: 'Fewest nights',
  port: 'Home port',
  upgrade: 'Closest upgrade',
};

export interface MonthHeader {
  month: CalendarMonth;
  count: number;
}

const SORT_VALUE_GETTERS: Record<Exclude<SortKey, 'date'>, (item: Listing) => number | string> = {
  cabin: ({ offer }) => -(getCabinRank(offer.cabinType) * 2 + Number(offer.guestCount === 2)),
  longest: ({ sailing }) => -sailing.nights,
  shortest: ({ sailing }) => sailing.nights,
  port: ({ sailing }) => sailing.homePort,
  upgrade: ({ upgradeLine }) =>
    upgradeLine?.kind === 'upgrade' ? upgradeLine.pointsNeeded : Infinity,
};

/** `listings` is ascending by sail date, and ties keep that order. */
export function sortListings(listings: readonly Listing[], sortKey: SortKey): readonly Listing[] {
  if (sortKey === 'date') return listings;
  // Every sort value has few distinct values, so grouping costs less than comparing listings.
  const groups = groupBy(listings, SORT_VALUE_GETTERS[sortKey]);
  const sortedGroups = [...groups].sort((a, b) => compareKeys(a[0], b[0])).map((entry) => entry[1]);
  return new Array<Listing>().concat(...sortedGroups);
}

/** Puts a header before each month's listings. `listings` is ascending by sail date. */
export function insertMonthHeaders(listings: readonly Listing[]): (MonthHeader | Listing)[] {
  const groups = groupBy(listings, ({ sailing }) => getMonth(sailing.sailDate));
  return [...groups].flatMap(([month, group]) => [{ month, count: group.length }, ...group]);
}

/** Sorting by upgrade needs an upgrade line, which is gone once no more points can be earned. */
export function listSortKeys({ canEarn }: Pick<Standing, 'canEarn'>): SortKey[] {
  return SORT_KEYS.filter((sortKey) => canEarn || sortKey !== 'upgrade');
}
