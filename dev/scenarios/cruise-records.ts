import type { PointEntry } from '@/lib/domain/records';
import { buildCruise, buildPointEntry } from '@/test/support/builders';

/** Entries of `cruiseId` on the evenings from `startDate`, in New York time. */
export function buildEntries(
  cruiseId: string,
  startDate: string,
  balances: number[],
): PointEntry[] {
  const start = Date.parse(`${startDate}T18:20:00-04:00`);
  return balances.map((balance, index) =>
    buildPointEntry({
      id: `${cruiseId}-entry-${index}`,
      cruiseId,
      balance,
      loggedAt: start + index * 13.3 * 3_600_000,
      note: index === 3 ? 'After the slot tournament' : '',
    }),
  );
}

export const ACTIVE_CRUISE = buildCruise({ notes: 'Cabin 9242. Host desk opens at 6 PM.' });
export const ACTIVE_ENTRIES = buildEntries('cruise-1', '2026-07-05', [350, 820, 1240, 1900, 2600]);

export const UPCOMING_CRUISE = buildCruise({
  id: 'upcoming',
  shipId: 'icon',
  sailDate: '2026-10-17',
  disembarkDate: '2026-10-24',
});

export const PAST_CRUISE = buildCruise({
  id: 'past',
  shipId: 'radiance',
  sailDate: '2026-04-18',
  disembarkDate: '2026-04-25',
});

export const TIMELINE_RECORDS = {
  cruises: [ACTIVE_CRUISE, UPCOMING_CRUISE, PAST_CRUISE],
  pointEntries: [...ACTIVE_ENTRIES, ...buildEntries('past', '2026-04-19', [900, 2750, 4120])],
};
