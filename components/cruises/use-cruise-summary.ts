import { useShallow } from 'zustand/shallow';

import { useCatalog } from '@/lib/catalog/hooks';
import { summarizeCruise, type CruiseSummary } from '@/lib/domain/cruises/cruise-summary';
import type { Cruise } from '@/lib/domain/records';
import { useRecords } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

export function useCruise(cruiseId: string | undefined): Cruise | undefined {
  return useRecords(({ cruises }) => cruises.find(({ id }) => id === cruiseId));
}

/** Points logged on another cruise do not re-render the caller. */
export function useCruiseSummary(cruise: Cruise): CruiseSummary {
  const entries = useRecords(
    useShallow(({ pointEntries }) => pointEntries.filter(({ cruiseId }) => cruiseId === cruise.id)),
  );
  return summarizeCruise(cruise, entries, useCatalog(), useToday());
}
