import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { screenStyles } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { useCatalog } from '@/lib/catalog/hooks';
import { selectMatches } from '@/lib/domain/sailings/filter-index';
import { describeFilter, listActiveFilterKeys } from '@/lib/domain/sailings/filter-set';
import { getSourceKey, type PointsSource } from '@/lib/domain/sailings/points-source';
import { insertMonthHeaders, listSortKeys, sortListings } from '@/lib/domain/sailings/sorting';

import { useBrowserState, useFilters } from './browser-store';
import { CatalogNotices } from './CatalogNotices';
import { EmptyResults } from './EmptyResults';
import { FilterBar } from './FilterBar';
import { getSavedHref } from './hrefs';
import { LinkNotices } from './LinkNotices';
import { MissingChart } from './MissingChart';
import { PointsSourceCard } from './PointsSourceCard';
import { ResultsHeader } from './ResultsHeader';
import { SailingList } from './SailingList';
import { useListingIndex } from './use-listing-index';
import { useApplyPendingLink, useShareFilters } from './use-shared-links';

export function SailingsBrowser({ source }: { source: PointsSource }): ReactNode {
  const { ships } = useCatalog();
  const filters = useFilters();
  const chosenSortKey = useBrowserState((state) => state.sortKey);
  const { chartSailings, index, lockedListings } = useListingIndex(source);
  const shareFilters = useShareFilters();
  useApplyPendingLink(chartSailings);

  const sortKeys = listSortKeys(source);
  const sortKey = sortKeys.includes(chosenSortKey) ? chosenSortKey : 'date';
  const listings = sortListings(selectMatches(index, filters), sortKey);
  const activeKeys = listActiveFilterKeys(filters);
  const isReady = chartSailings.status === 'ready';

  function handleShare(): void {
    const labels = activeKeys.map((key) => describeFilter(filters, key, ships));
    void shareFilters(filters, `Sailings: ${labels.join(' · ') || 'all'}`);
  }

  return (
    <View style={screenStyles.frame}>
      <TabHeader
        title="Sailings"
        actions={
          <>
            {source.chart && (
              <IconButton
                variant="raised"
                icon="share-outline"
                label="Share these filters"
                onPress={handleShare}
              />
            )}
            <IconButton
              variant="raised"
              icon="heart-outline"
              label="Saved sailings"
              onPress={() => router.navigate(getSavedHref(source.params))}
            />
          </>
        }
      />
      {source.chart && <FilterBar params={source.params} />}
      <SailingList
        items={sortKey === 'date' ? insertMonthHeaders(listings) : listings}
        source={source}
        scrollResetKey={JSON.stringify([filters, sortKey, getSourceKey(source), source.tier?.id])}
        header={
          <>
            <LinkNotices />
            {(source.chart || source.kind !== 'chart') && (
              <PointsSourceCard source={source} hasLockedSailings={lockedListings.length > 0} />
            )}
            <CatalogNotices source={source} />
            {source.chart && listings.length > 0 && (
              <ResultsHeader
                chartId={source.chart.id}
                count={listings.length}
                sortKey={sortKey}
                sortKeys={sortKeys}
              />
            )}
          </>
        }
        emptyState={
          isReady ? (
            <EmptyResults index={index} source={source} lockedListings={lockedListings} />
          ) : (
            <MissingChart source={source} isLoading={chartSailings.status === 'loading'} />
          )
        }
      />
    </View>
  );
}
