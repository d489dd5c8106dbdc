import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { SaveButton } from '@/components/saved/SaveButton';
import { useTabBarPadding } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { colors, sizes, spacing } from '@/constants/theme';
import { useCatalogStatus } from '@/lib/catalog/hooks';
import { formatMonth } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/format';
import type { Listing } from '@/lib/domain/sailings/listings';
import type { PointsSource } from '@/lib/domain/sailings/points-source';
import type { MonthHeader } from '@/lib/domain/sailings/sorting';

import { getSailingHref } from './hrefs';
import { SailingRow } from './SailingRow';

type ListItem = Listing | MonthHeader;

interface SailingListProps {
  items: readonly ListItem[];
  source: PointsSource;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  header: ReactNode;
  emptyState: ReactElement;
}

export function SailingList({
  items,
  source,
  scrollResetKey,
  header,
  emptyState,
}: SailingListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const paddingBottom = useTabBarPadding();
  const { refresh } = useCatalogStatus();
  // An automatic refresh shows no spinner, because on iOS it would push the list down.
  const [isPulling, setIsPulling] = useState(false);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  async function handlePull(): Promise<void> {
    setIsPulling(true);
    await refresh();
    setIsPulling(false);
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('month' in item) {
      return (
        <View style={styles.month}>
          <SectionHeader
            title={formatMonth(item.month)}
            detail={formatCount(item.count, 'sailing')}
          />
        </View>
      );
    }
    return (
      <View style={styles.row}>
        <SailingRow
          sailing={item.sailing}
          reward={item}
          isPreview={source.isPreview}
          accessory={<SaveButton departure={item.sailing} />}
          onPress={() => router.navigate(getSailingHref(item.sailing.id, source.params))}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => ('month' in item ? item.month : item.sailing.id)}
      getItemType={(item) => ('month' in item ? 'month' : 'sailing')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      refreshControl={
        <RefreshControl
          refreshing={isPulling}
          onRefresh={handlePull}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.xs },
  month: { paddingVertical: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
