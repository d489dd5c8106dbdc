import type { CatalogSummary } from './catalog';
import { summarizeCruise, type CruiseSummary } from './cruises/cruise-summary';
import {
  countNights,
  formatTripDay,
  getCruiseRoute,
  groupCruises,
  type CruisePhase,
} from './cruises/cruises';
import { addDays, formatDate, formatShortDate, type CalendarDate } from './dates';
import { formatCount, formatNumber } from './format';
import type { Cruise, Records } from './records';
import { formatPointsToNext, formatTier } from './tiers';

const MAX_ENTRY_COUNT = 64;

/**
 * What the widgets show from local midnight of `date` until the next entry. The text is final, so
 * native code formats nothing. A locked phone is visible to others: no offer code or note goes here.
 */
export interface LockScreenEntry {
  date: CalendarDate;
  /** Only an `active` entry gets a live activity or an ongoing notification. */
  phase: CruisePhase;
  /** The in-app path that a tap opens. */
  route: string;
  shipName: string;
  /** `Day 3 of 8`, `Next cruise` or `Last cruise` */
  status: string;
  /** The text inside the ring: `2,600` or `Nov 14` */
  value: string;
  /** `2,600 points` or `Sails Nov 14, 2026` */
  headline: string;
  /** `2,500 tier · 1,400 to next`, `2,500 tier` or `7 nights` */
  detail: string;
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
}

export interface LockScreenState {
  /** Today's entry, then one per date on which the content changes while the app stays closed. */
  entries: readonly LockScreenEntry[];
}

function createEntry(summary: CruiseSummary, date: CalendarDate): LockScreenEntry {
  const { cruise, phase, shipName, balance, progress } = summary;
  const pointsEntry = {
    date,
    phase,
    shipName,
    route: getCruiseRoute(cruise),
    value: formatNumber(balance),
    headline: formatCount(balance, 'point'),
    fraction: progress.fraction,
  };
  switch (phase) {
    case 'active':
      return {
        ...pointsEntry,
        route: `/log-points?cruiseId=${encodeURIComponent(cruise.id)}`,
        status: formatTripDay(cruise, date),
        detail: `${formatTier(progress.tier)} · ${formatPointsToNext(progress)}`,
      };
    case 'past':
      return { ...pointsEntry, status: 'Last cruise', detail: formatTier(summary.effectiveTier) };
    case 'upcoming':
      return {
        ...pointsEntry,
        status: 'Next cruise',
        value: formatShortDate(cruise.sailDate),
        headline: `Sails ${formatDate(cruise.sailDate)}`,
        detail: formatCount(countNights(cruise), 'night'),
        fraction: 0,
      };
  }
}

/** `today`, then each later day of `cruises` and the day after each, up to `MAX_ENTRY_COUNT`. */
function listChangeDates(cruises: readonly Cruise[], today: CalendarDate): CalendarDate[] {
  const { active, upcoming } = groupCruises(cruises, today);
  const dates = [today];
  let date = today;
  for (const { sailDate, disembarkDate } of [...active, ...upcoming]) {
    while (date <= disembarkDate && dates.length < MAX_ENTRY_COUNT) {
      date = date < sailDate ? sailDate : addDays(date, 1);
      dates.push(date);
    }
  }
  return dates;
}

/** Follows the active cruise, else the next one, else the last one. Null without any cruise. */
export function getLockScreenState(
  records: Records,
  catalog: CatalogSummary,
  today: CalendarDate,
): LockScreenState | null {
  // Of the past cruises only the last can be shown, so the loop reads no other's records.
  const groups = groupCruises(records.cruises, today);
  const cruises = [...groups.past.slice(0, 1), ...groups.active, ...groups.upcoming];
  const cruiseIds = new Set(cruises.map(({ id }) => id));
  const pointEntries = records.pointEntries.filter(({ cruiseId }) => cruiseIds.has(cruiseId));

  const entries = listChangeDates(cruises, today).flatMap((date) => {
    const { active, upcoming, past } = groupCruises(cruises, date);
    const cruise = active[0] ?? upcoming[0] ?? past[0];
    if (!cruise) return [];
    return createEntry(summarizeCruise(cruise, pointEntries, catalog, date), date);
  });
  return entries.length > 0 ? { entries } : null;
}
