import { compareKeys } from '../compare';
import { addDays, countDays, type CalendarDate, type Timestamp } from '../dates';
import { formatCount } from '../format';
import type { Cruise, Draft } from '../records';

export type CruisePhase = 'active' | 'upcoming' | 'past';

export type CruiseDates = Pick<Cruise, 'sailDate' | 'disembarkDate'>;

export function createCruise(
  id: string,
  fields: CruiseDates & Pick<Cruise, 'shipId' | 'notes'>,
  now: Timestamp,
): Draft<Cruise> {
  return {
    id,
    ...fields,
    createdAt: now,
    chartId: null,
    confirmedTierId: null,
    offerCode: null,
    isCertificatePromptDismissed: false,
    goal: null,
    pointsLimit: null,
  };
}

export function getCruiseRoute({ id }: Cruise): string {
  return `/cruises/${encodeURIComponent(id)}`;
}

export function getCruisePhase(cruise: CruiseDates, today: CalendarDate): CruisePhase {
  if (today < cruise.sailDate) return 'upcoming';
  return today > cruise.disembarkDate ? 'past' : 'active';
}

export function countNights(cruise: CruiseDates): number {
  return countDays(cruise.sailDate, cruise.disembarkDate);
}

/** The day before disembarking, or null for a cruise without a night. */
export function getLastFullDay(cruise: CruiseDates): CalendarDate | null {
  return countNights(cruise) > 0 ? addDays(cruise.disembarkDate, -1) : null;
}

/** `Day 3 of 8`. The sail date is day 1 and the disembark date is the last day. */
export function formatTripDay(cruise: CruiseDates, today: CalendarDate): string {
  return `Day ${countDays(cruise.sailDate, today) + 1} of ${countNights(cruise) + 1}`;
}

/** `Sails tomorrow` or `Sails in 12 days` */
export function formatDaysToSail(cruise: CruiseDates, today: CalendarDate): string {
  const dayCount = countDays(today, cruise.sailDate);
  return dayCount === 1 ? 'Sails tomorrow' : `Sails in ${formatCount(dayCount, 'day')}`;
}

/**
 * Groups `cruises` by phase, each group starting with the cruise that matters most: the one
 * that is boarding on a turnaround day, the next to sail, and the last to have ended.
 */
export function groupCruises(
  cruises: readonly Cruise[],
  today: CalendarDate,
): Record<CruisePhase, Cruise[]> {
  const ascending = [...cruises].sort((a, b) => compareKeys(a.sailDate, b.sailDate));
  const filterByPhase = (phase: CruisePhase): Cruise[] =>
    ascending.filter((cruise) => getCruisePhase(cruise, today) === phase);
  return {
    active: filterByPhase('active').reverse(),
    upcoming: filterByPhase('upcoming'),
    past: filterByPhase('past').reverse(),
  };
}
