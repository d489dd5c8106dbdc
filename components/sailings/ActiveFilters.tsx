import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, radii, sizes, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import {
  clearFilter,
  describeFilter,
  FILTER_LABELS,
  listActiveFilterKeys,
  type FilterKey,
} from '@/lib/domain/sailings/filter-set';
import type { PointsParams } from '@/lib/domain/sailings/points-source';

import { useFilters, useSetBrowserState } from './browser-store';
import { getFilterHref } from './hrefs';

// With large text on a small phone the chips scroll, so that the results keep some room.
const MAX_HEIGHT_FRACTION = 0.25;

interface ActiveFilterChipProps {
  filterKey: Exclude<FilterKey, 'query'>;
  params: PointsParams;
}

/** A pill with two targets: its label reopens the filter, and its cross clears it. */
function ActiveFilterChip({ filterKey, params }: ActiveFilterChipProps): ReactNode {
  const { ships } = useCatalog();
  const filters = useFilters();
  const setBrowserState = useSetBrowserState();
  const description = describeFilter(filters, filterKey, ships);
  const label = (
    <Text variant="label" color={colors.accent} maxFontSizeMultiplier={1.4}>
      {description}
    </Text>
  );

  return (
    <View style={styles.chip}>
      <View style={styles.pill} />
      {filterKey === 'coversTwoGuests' ? (
        <View style={styles.label}>{label}</View>
      ) : (
        <Touchable
          aria-label={`${FILTER_LABELS[filterKey]}: ${description}`}
          onPress={() => router.navigate(getFilterHref(filterKey, params))}
          style={styles.label}
        >
          {label}
        </Touchable>
      )}
      <Touchable
        aria-label={`Clear ${FILTER_LABELS[filterKey]}`}
        onPress={() => setBrowserState({ filters: clearFilter(filters, filterKey) })}
        style={styles.clear}
      >
        <Icon name="close" size={17} color={colors.accent} />
      </Touchable>
    </View>
  );
}

export function ActiveFilters({ params }: { params: PointsParams }): ReactNode {
  const activeKeys = listActiveFilterKeys(useFilters());
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  // The search field shows the query.
  const chipKeys = activeKeys.filter((key) => key !== 'query');
  if (chipKeys.length === 0) return null;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={{ maxHeight }}
      contentContainerStyle={styles.chips}
    >
      {chipKeys.map((key) => (
        <ActiveFilterChip key={key} filterKey={key} params={params} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
  chip: { maxWidth: '100%', minHeight: sizes.touchTarget, flexDirection: 'row' },
  pill: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
    ...getTint(colors.accent),
  },
  label: { flexShrink: 1, justifyContent: 'center', paddingLeft: 14, paddingVertical: spacing.sm },
  clear: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -6,
  },
});
