import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { EMPTY_FILTERS, type FilterSet } from '@/lib/domain/sailings/filter-set';
import type { SortKey } from '@/lib/domain/sailings/sorting';
import type { Preferences } from '@/lib/records/preferences';
import { useStorage } from '@/lib/records/storage';
import { useServices } from '@/lib/services/services';

/** What the user has chosen in the Sailings browser. Only `pendingLink` outlasts the app. */
export interface BrowserState {
  filters: FilterSet;
  sortKey: SortKey;
  isLockedShown: boolean;
  pendingLink: Preferences['pendingLink'];
  /** What the last shared link held that was left out. */
  ignoredValues: readonly string[];
}

const INITIAL_STATE: Omit<BrowserState, 'pendingLink'> = {
  filters: EMPTY_FILTERS,
  sortKey: 'date',
  isLockedShown: false,
  ignoredValues: [],
};

const BrowserStoreContext = createContext<StoreApi<BrowserState> | null>(null);

function useBrowserStore(): StoreApi<BrowserState> {
  const store = useContext(BrowserStoreContext);
  if (!store) throw new Error('useBrowserStore was called outside BrowserStoreProvider');
  return store;
}

export function useBrowserState<T>(selector: (state: BrowserState) => T): T {
  return useStore(useBrowserStore(), selector);
}

export function useSetBrowserState(): (fields: Partial<BrowserState>) => void {
  return useBrowserStore().setState;
}

/** The filters that are set in the Sailings browser. `applyFilters` applies them to sailings. */
export function useFilters(): FilterSet {
  return useBrowserState((state) => state.filters);
}

export function BrowserStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const { errorReporter } = useServices();
  const { preferencesStore } = useStorage();
  const [store] = useState(() =>
    createStore<BrowserState>(() => ({
      ...INITIAL_STATE,
      pendingLink: preferencesStore.getState().pendingLink,
    })),
  );
  const pendingLink = useStore(store, (state) => state.pendingLink);

  // A pending purchase can take days. If the write fails, the link still opens in this launch.
  useEffect(() => {
    preferencesStore
      .update((current) =>
        current.pendingLink === pendingLink ? current : { ...current, pendingLink },
      )
      .catch(errorReporter.report);
  }, [pendingLink, preferencesStore, errorReporter]);

  return <BrowserStoreContext value={store}>{children}</BrowserStoreContext>;
}
