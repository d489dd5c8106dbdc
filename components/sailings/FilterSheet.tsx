import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { closeScreen } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { useCatalog } from '@/lib/catalog/hooks';
import { formatCount, formatNumber } from '@/lib/domain/format';
import { countMatches, type FilterIndex } from '@/lib/domain/sailings/filter-index';
import {
  listFilterOptions,
  listRegionsByPort,
  toggleFilterOption,
  togglePortRegion,
} from '@/lib/domain/sailings/filter-options';
import {
  clearFilter,
  FILTER_LABELS,
  isFilterActive,
  type OptionFilterKey,
} from '@/lib/domain/sailings/filter-set';
import type { PointsSource } from '@/lib/domain/sailings/points-source';

import { useFilters, useSetBrowserState } from './browser-store';
import { OptionRow } from './OptionRow';
import { useListingIndex } from './use-listing-index';

const REGION_ORDERS = [
  { value: 'name', label: 'A to Z' },
  { value: 'port', label: 'By port' },
] as const;

const SUBTITLES: Partial<Record<OptionFilterKey, string>> = {
  nights: 'Tick the shortest and the longest',
  cabinType: 'The cabin shown for each sailing',
};

function Options({
  index,
  filterKey,
}: {
  index: FilterIndex;
  filterKey: OptionFilterKey;
}): ReactNode {
  const { ships } = useCatalog();
  const filters = useFilters();
  const setBrowserState = useSetBrowserState();
  // A value that was selected on another chart keeps its row, so that it can be deselected.
  const [initialValues] = useState(filterKey === 'nights' ? [] : filters[filterKey]);
  const options = listFilterOptions(index, filters, filterKey, ships, initialValues);

  if (options.length === 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="Nothing to filter"
        message="No sailings are listed for this tier. Close this and show other tiers."
      />
    );
  }
  return (
    <ListGroup>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          option={option}
          onPress={() =>
            setBrowserState({
              filters: toggleFilterOption(filters, filterKey, options, option.value),
            })
          }
        />
      ))}
    </ListGroup>
  );
}

function RegionsByPort({ index }: { index: FilterIndex }): ReactNode {
  const filters = useFilters();
  const setBrowserState = useSetBrowserState();
  const ports = listRegionsByPort(index, filters);

  return ports.map(({ homePort, regions }) => (
    <Section key={homePort} title={homePort}>
      <ListGroup>
        {regions.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            groupLabel={`from ${homePort}`}
            onPress={() =>
              setBrowserState({ filters: togglePortRegion(filters, ports, homePort, option.value) })
            }
          />
        ))}
      </ListGroup>
    </Section>
  ));
}

interface FilterSheetProps {
  filterKey: OptionFilterKey;
  source: PointsSource;
}

/** The options of one filter. Each tap applies at once, so closing the sheet loses nothing. */
export function FilterSheet({ filterKey, source }: FilterSheetProps): ReactNode {
  const filters = useFilters();
  const setBrowserState = useSetBrowserState();
  const { index } = useListingIndex(source);
  const [regionOrder, setRegionOrder] = useState<'name' | 'port'>('name');
  const isByPort = regionOrder === 'port';
  const editedKeys: OptionFilterKey[] = isByPort ? ['region', 'homePort'] : [filterKey];
  const matchCount = countMatches(index, filters);
  const isLargeText = useIsLargeText();
  const matchText = isLargeText ? formatNumber(matchCount) : formatCount(matchCount, 'sailing');

  return (
    <Screen
      isModal
      title={FILTER_LABELS[filterKey]}
      subtitle={SUBTITLES[filterKey]}
      footer={
        <Row>
          <Button
            variant="secondary"
            label="Clear"
            isDisabled={!editedKeys.some((key) => isFilterActive(filters, key))}
            onPress={() => setBrowserState({ filters: editedKeys.reduce(clearFilter, filters) })}
          />
          <Button
            label={matchCount > 0 ? `Show ${matchText}` : 'No sailings'}
            onPress={closeScreen}
            style={styles.submit}
          />
        </Row>
      }
    >
      {filterKey === 'region' && index.items.length > 0 && (
        <SegmentedControl
          label="Sort regions"
          options={REGION_ORDERS}
          value={regionOrder}
          onChange={(order) => setRegionOrder(order)}
        />
      )}
      {isByPort ? <RegionsByPort index={index} /> : <Options index={index} filterKey={filterKey} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { flex: 1 },
});
