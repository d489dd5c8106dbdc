import {
  useCatalog,
  useCatalogStatus,
  useChartSailings,
  type ChartSailings,
} from '@/lib/catalog/hooks';
import { createFilterIndex, type FilterIndex } from '@/lib/domain/sailings/filter-index';
import { createListings, type Listing } from '@/lib/domain/sailings/listings';
import type { PointsSource } from '@/lib/domain/sailings/points-source';
import { useToday } from '@/lib/services/time';

import { useBrowserState } from './browser-store';

export interface ListingIndex {
  chartSailings: ChartSailings;
  /** The listings before any filter. It is empty until the chart is ready. */
  index: FilterIndex<Listing>;
  /** The listings that the user's tier lacks, whether or not `index` includes them. */
  lockedListings: Listing[];
}

export function useListingIndex({ chart, tiers, points, canEarn }: PointsSource): ListingIndex {
  const { ships } = useCatalog();
  const today = useToday();
  const isLockedShown = useBrowserState((state) => state.isLockedShown);
  const { fetchedAt, hasFailed } = useCatalogStatus();
  const storedSailings = useChartSailings(chart);
  const isFirstDownload = fetchedAt === null && !hasFailed;
  const chartSailings: ChartSailings = isFirstDownload ? { status: 'loading' } : storedSailings;
  const sailings = chartSailings.status === 'ready' ? chartSailings.sailings : null;

  const listings = createListings(sailings ?? [], { tiers, points, canEarn }, today);
  const available = listings.filter(({ access }) => access !== 'locked');
  return {
    chartSailings,
    index: createFilterIndex(isLockedShown ? listings : available, ships),
    lockedListings: listings.filter(({ access }) => access === 'locked'),
  };
}
