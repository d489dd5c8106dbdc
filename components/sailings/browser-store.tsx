import { createContext, useContext, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { EMPTY_FILTERS, type FilterSet } from '@/lib/domain/sailings/filter-set';
import type { SharedFilters } from '@/lib/domain/sailings/shared-link';
import type { SortKey } from '@/lib/domain/sailings/sorting';

/** What the user has chosen in the Sailings browser. It lasts until the app closes. */
export interface BrowserState {
  filters: FilterSet;
  sortKey: SortKey;
  isLockedShown: boolean;
  /** A shared link whose filters wait for onboarding, for Plus or for the chart to load. */
  pendingLink: (SharedFilters & { hasOfferedPlus: boolean }) | null;
  /** What the last shared link held that was left out. */
  ignoredValues: readonly string[];
}

const INITIAL_STATE: BrowserState = {
  filters: EMPTY_FILTERS,
  sortKey: 'date',
  isLockedShown: false,
  pendingLink: null,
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
  const [store] = useState(() => createStore(() => INITIAL_STATE));
  return <BrowserStoreContext value={store}>{children}</BrowserStoreContext>;
}
