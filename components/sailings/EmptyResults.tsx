import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useCatalog, useCatalogStatus } from '@/lib/catalog/hooks';
import { formatCount } from '@/lib/domain/format';
import { applyFilters, type FilterIndex } from '@/lib/domain/sailings/filter-index';
import { findFilterToLoosen } from '@/lib/domain/sailings/filter-options';
import {
  clearFilter,
  describeFilter,
  EMPTY_FILTERS,
  FILTER_LABELS,
} from '@/lib/domain/sailings/filter-set';
import type { Listing } from '@/lib/domain/sailings/listings';
import type { PointsSource } from '@/lib/domain/sailings/points-source';
import { formatTier } from '@/lib/domain/tiers';

import { useFilters, useSetBrowserState } from './browser-store';

interface EmptyResultsProps {
  index: FilterIndex;
  source: PointsSource;
  lockedListings: readonly Listing[];
}

/** Explains why a chart that has loaded shows no sailing, and offers the step that changes it. */
export function EmptyResults({ index, source, lockedListings }: EmptyResultsProps): ReactNode {
  const { ships } = useCatalog();
  const { refresh } = useCatalogStatus();
  const filters = useFilters();
  const setBrowserState = useSetBrowserState();
  const showLocked = (): void => setBrowserState({ isLockedShown: true });

  if (index.items.length === 0 && lockedListings.length > 0) {
    const tier = formatTier(source.tier);
    const hasFlyer = source.tier?.hasFlyer;
    return (
      <EmptyState
        isCompact
        icon="document-text-outline"
        title={hasFlyer ? 'No sailings left at this tier' : 'List not available yet'}
        message={
          hasFlyer
            ? `Every sailing of the ${tier} has departed. Other tiers still have some.`
            : `Until the ${tier}’s list is out, other tiers give an idea of it.`
        }
        action={{ label: 'Show other tiers', onPress: showLocked }}
      />
    );
  }
  if (index.items.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="boat-outline"
        title="No upcoming sailings"
        message="This chart lists nothing that has yet to sail. A newer one may be out."
        action={{ label: 'Check for updates', icon: 'refresh', onPress: refresh }}
      />
    );
  }

  const lockedMatchCount = applyFilters(lockedListings, filters, ships).length;
  if (lockedMatchCount > 0) {
    return (
      <EmptyState
        isCompact
        icon="lock-closed-outline"
        title="None at your tier"
        message={`${formatCount(lockedMatchCount, 'sailing matches', 'sailings match')} at other tiers.`}
        action={{ label: 'Show other tiers', onPress: showLocked }}
      />
    );
  }

  const loosening = findFilterToLoosen(index, filters);
  if (!loosening) {
    return (
      <EmptyState
        isCompact
        icon="funnel-outline"
        title="No sailings match"
        message="Clearing one filter isn’t enough, so start again with fewer."
        action={{
          label: 'Clear all filters',
          onPress: () => setBrowserState({ filters: EMPTY_FILTERS }),
        }}
      />
    );
  }
  const { key, count } = loosening;
  const name = key === 'query' ? 'the search' : `the ${FILTER_LABELS[key]} filter`;
  return (
    <EmptyState
      isCompact
      icon="funnel-outline"
      title="No sailings match"
      message={`Without ${describeFilter(filters, key, ships)} you would see ${formatCount(count, 'sailing')}.`}
      action={{
        label: `Clear ${name}`,
        onPress: () => setBrowserState({ filters: clearFilter(filters, key) }),
      }}
    />
  );
}
