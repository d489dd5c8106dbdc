import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { CatalogSummary, Chart, Sailing } from '@/lib/domain/catalog';
import type { Timestamp } from '@/lib/domain/dates';

import type { StoredCatalog } from './catalog-cache';
import {
  CATALOG_QUERY_KEY,
  refreshCatalog,
  SAILINGS_QUERY_KEY,
  toCatalogSummary,
  useCatalogCache,
} from './catalog-context';

export interface CatalogStatus {
  /** The time of the last successful update; null when there has been none. */
  fetchedAt: Timestamp | null;
  isRefreshing: boolean;
  /** True when the last update failed, so the catalog is that of `fetchedAt`. */
  hasFailed: boolean;
  /** Never rejects. */
  refresh(): Promise<void>;
}

export type ChartSailings =
  | { status: 'loading' }
  /** `sailings` is ascending by sail date, and includes those that have departed. */
  | { status: 'ready'; sailings: readonly Sailing[] }
  | { status: 'unavailable' };

const BUNDLED_SUMMARY = toCatalogSummary(null);

/** The result keeps its identity until an update changes its content. */
export function useCatalog(): CatalogSummary {
  const { data } = useQuery({ queryKey: CATALOG_QUERY_KEY, select: toCatalogSummary });
  return data ?? BUNDLED_SUMMARY;
}

export function useCatalogStatus(): CatalogStatus {
  const queryClient = useQueryClient();
  const { data, isFetching, isError } = useQuery<StoredCatalog | null>({
    queryKey: CATALOG_QUERY_KEY,
  });
  return {
    fetchedAt: data?.fetchedAt ?? null,
    isRefreshing: isFetching,
    hasFailed: isError,
    refresh: () => refreshCatalog(queryClient),
  };
}

/** Reads one chart's file. A null `chart` is `unavailable`. */
export function useChartSailings(chart: Chart | null): ChartSailings {
  const cache = useCatalogCache();
  const queryClient = useQueryClient();

  function readSailings(heldChart: Chart): Promise<Sailing[]> {
    return cache.readSailings(heldChart).catch(async () => {
      await queryClient.refetchQueries({ queryKey: CATALOG_QUERY_KEY });
      return cache.readSailings(heldChart);
    });
  }

  const { data: sailings, isError } = useQuery({
    queryKey: [...SAILINGS_QUERY_KEY, chart?.id, chart?.revision],
    queryFn: chart?.hasSailings ? () => readSailings(chart) : skipToken,
    structuralSharing: false,
  });
  if (!chart?.hasSailings || isError) return { status: 'unavailable' };
  return sailings ? { status: 'ready', sailings } : { status: 'loading' };
}
