import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';

import bundledTiers from '@/constants/default-tiers.json';
import bundledShips from '@/constants/ships.json';
import type { CatalogSummary } from '@/lib/domain/catalog';

import type { CatalogCache, StoredCatalog } from './catalog-cache';

/** Its data is the stored catalog, and fetching it runs an update. */
export const CATALOG_QUERY_KEY = ['catalog'];
export const SAILINGS_QUERY_KEY = ['sailings'];

const DEFAULT_TIERS = bundledTiers.map((tier) => ({ ...tier, freePlayUsd: null, hasFlyer: false }));

export const CatalogCacheContext = createContext<CatalogCache | null>(null);

export function useCatalogCache(): CatalogCache {
  const cache = useContext(CatalogCacheContext);
  if (!cache) throw new Error('useCatalogCache was called outside CatalogProvider');
  return cache;
}

/** Completes `stored` with the data that is bundled with the app. */
export function toCatalogSummary(stored: StoredCatalog | null): CatalogSummary {
  return {
    ships: stored?.ships ?? bundledShips,
    charts: stored?.charts ?? [],
    defaultTiers: DEFAULT_TIERS,
    nextChartDate: stored?.nextChartDate ?? null,
  };
}

/** Updates the catalog, then retries the charts that could not be read. Never rejects. */
export async function refreshCatalog(queryClient: QueryClient): Promise<void> {
  await queryClient.refetchQueries({ queryKey: CATALOG_QUERY_KEY }, { cancelRefetch: false });
  if (queryClient.getQueryState(CATALOG_QUERY_KEY)?.status === 'error') return;
  await queryClient.refetchQueries({
    queryKey: SAILINGS_QUERY_KEY,
    predicate: (query) => query.state.status === 'error',
  });
}
