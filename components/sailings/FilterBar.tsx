import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { sizes, spacing } from '@/constants/theme';
import {
  EMPTY_FILTERS,
  FILTER_LABELS,
  isFilterActive,
  listActiveFilterKeys,
  MAX_QUERY_LENGTH,
  OPTION_FILTER_KEYS,
} from '@/lib/domain/sailings/filter-set';
import type { PointsParams } from '@/lib/domain/sailings/points-source';
import { parseSharedLink } from '@/lib/domain/sailings/shared-link';

import { ActiveFilters } from './ActiveFilters';
import { useFilters, useSetBrowserState } from './browser-store';
import { getFilterHref } from './hrefs';
import { usePasteLink, useReceiveLink } from './use-shared-links';

/** In a shorter window the search field is a button until it is used, to leave room for results. */
const MIN_SEARCH_FIELD_WINDOW_HEIGHT = 640;

/** The search field, the filters that can be added, and the filters that are set. */
export function FilterBar({ params }: { params: PointsParams }): ReactNode {
  const filters = useFilters();
  const setBrowserState = useSetBrowserState();
  const receiveLink = useReceiveLink();
  const pasteLink = usePasteLink();
  const activeCount = listActiveFilterKeys(filters).length;
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [isSearching, setIsSearching] = useState(false);
  const hasRoom = height >= MIN_SEARCH_FIELD_WINDOW_HEIGHT && !isLargeText;
  const isSearchShown = hasRoom || isSearching || filters.query !== '';

  function handleSearch(text: string): void {
    if (parseSharedLink(text).status !== 'not_a_link') return receiveLink(text);
    setBrowserState({ filters: { ...filters, query: text.slice(0, MAX_QUERY_LENGTH) } });
  }

  return (
    <View style={styles.bar}>
      {isSearchShown && (
        <View style={styles.search}>
          <SearchField
            label="Search sailings"
            placeholder={isLargeText ? 'Search' : 'Ship, port, region or itinerary'}
            autoFocus={isSearching}
            onFocus={() => setIsSearching(true)}
            onBlur={() => setIsSearching(false)}
            value={filters.query}
            onChangeText={handleSearch}
          />
        </View>
      )}
      <ScrollView
        // Remounting returns the row to its start, where Clear all is.
        key={activeCount}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {!isSearchShown && (
          <IconButton
            variant="raised"
            icon="search"
            label="Search"
            onPress={() => setIsSearching(true)}
          />
        )}
        {activeCount > 1 && (
          <Chip
            label="Clear all"
            icon="close"
            onPress={() => setBrowserState({ filters: EMPTY_FILTERS })}
          />
        )}
        {OPTION_FILTER_KEYS.filter((key) => !isFilterActive(filters, key)).map((key) => (
          <Chip
            key={key}
            label={FILTER_LABELS[key]}
            trailingIcon="chevron-down"
            onPress={() => router.navigate(getFilterHref(key, params))}
          />
        ))}
        {!filters.coversTwoGuests && (
          <Chip
            label={FILTER_LABELS.coversTwoGuests}
            icon="people"
            onPress={() => setBrowserState({ filters: { ...filters, coversTwoGuests: true } })}
          />
        )}
        <Chip label="Paste a shared link" icon="link" onPress={pasteLink} />
      </ScrollView>
      <ActiveFilters params={params} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.xs },
  search: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.xs },
  chips: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
