import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { toCalendarDate } from '@/lib/domain/dates';
import { listNeededChartIds } from '@/lib/domain/sailings/needed-charts';
import { useStorage, type AppStorage } from '@/lib/records/storage';
import { useServices, type Services } from '@/lib/services/services';

import { createCatalogCache, type CatalogCache, type StoredCatalog } from './catalog-cache';
import {
  CATALOG_QUERY_KEY,
  CatalogCacheContext,
  refreshCatalog,
  toCatalogSummary,
} from './catalog-context';

const FOREGROUND_REFRESH_INTERVAL_MS = 60 * 60 * 1000;

interface CatalogSession {
  cache: CatalogCache;
  queryClient: QueryClient;
}

function getStoredCatalog(queryClient: QueryClient): StoredCatalog | null {
  return queryClient.getQueryData<StoredCatalog | null>(CATALOG_QUERY_KEY) ?? null;
}

async function openCatalog(services: Services, storage: AppStorage): Promise<CatalogSession> {
  const cache = createCatalogCache(services.fileStore, services.catalogClient);
  const queryClient = new QueryClient({
    defaultOptions: {
      // The queries read the disk, so they run offline too. Only `refreshCatalog` repeats them.
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnMount: false,
        refetchOnWindowFocus: false,
      },
    },
  });
  queryClient.setQueryDefaults(CATALOG_QUERY_KEY, {
    queryFn: () => {
      const now = services.clock.getNow();
      const neededChartIds = listNeededChartIds(
        storage.recordsStore.getState(),
        toCatalogSummary(getStoredCatalog(queryClient)),
        toCalendarDate(now),
      );
      return cache.update({ now, neededChartIds });
    },
  });

  // Logging points needs only the bundled data, so an unreadable summary must not stop the launch.
  const stored = await cache.load().catch((error: unknown) => {
    services.errorReporter.report(error);
    return null;
  });
  queryClient.setQueryData(CATALOG_QUERY_KEY, stored);
  return { cache, queryClient };
}

/** Renders `children` once the stored summary is read, and keeps the catalog up to date. */
export function CatalogProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const storage = useStorage();
  const [session, setSession] = useState<CatalogSession | null>(null);

  useEffect(() => {
    void openCatalog(services, storage).then(setSession);
  }, [services, storage]);

  useEffect(() => {
    if (!session) return;
    const { queryClient } = session;
    void refreshCatalog(queryClient);
    return services.lifecycle.onForeground(() => {
      const fetchedAt = getStoredCatalog(queryClient)?.fetchedAt ?? 0;
      // The clock can also have been set back.
      const elapsedMs = Math.abs(services.clock.getNow() - fetchedAt);
      if (elapsedMs >= FOREGROUND_REFRESH_INTERVAL_MS) void refreshCatalog(queryClient);
    });
  }, [services, session]);

  if (!session) return null;
  return (
    <QueryClientProvider client={session.queryClient}>
      <CatalogCacheContext value={session.cache}>{children}</CatalogCacheContext>
    </QueryClientProvider>
  );
}
