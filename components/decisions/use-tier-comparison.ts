import { useFilters } from '@/components/sailings/browser-store';
import { useCatalog } from '@/lib/catalog/hooks';
import type { CruiseSummary } from '@/lib/domain/cruises/cruise-summary';
import {
  compareTiers,
  describeSavedChanges,
  filterChanges,
  getTierStep,
  selectSavedChanges,
  type SailingChange,
  type TierStep,
} from '@/lib/domain/decisions/tier-comparison';
import { useRecords } from '@/lib/records/hooks';

import { useFutureSailings } from './use-future-sailings';

export interface ReadyComparison {
  status: 'ready';
  step: TierStep;
  changes: SailingChange[];
  /** Not affected by the filters. */
  savedChanges: SailingChange[];
  savedVerdict: string | null;
}

export type TierComparison =
  | ReadyComparison
  | { status: 'loading' | 'missing_list'; step: TierStep }
  | { status: 'top_tier' }
  | { status: 'no_chart' };

/** Compares the cruise's tier with the next. `isFiltered` applies the Sailings tab's filters. */
export function useTierComparison(summary: CruiseSummary, isFiltered = false): TierComparison {
  const { ships } = useCatalog();
  const filters = useFilters();
  const saves = useRecords((records) => records.savedSailings);
  const chartSailings = useFutureSailings(summary.chart);
  const step = getTierStep(summary.tiers, summary.effectivePoints);

  if (chartSailings.status === 'unavailable') return { status: 'no_chart' };
  if (!step) return { status: 'top_tier' };
  if (!step.hasLists) return { status: 'missing_list', step };
  if (chartSailings.status === 'loading') return { status: 'loading', step };

  const allChanges = compareTiers(chartSailings.sailings, step.tierIndex);
  const savedChanges = selectSavedChanges(allChanges, saves);
  return {
    status: 'ready',
    step,
    changes: isFiltered ? filterChanges(allChanges, filters, ships) : allChanges,
    savedChanges,
    savedVerdict: describeSavedChanges(savedChanges, saves.length),
  };
}
