import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { formatCount } from '@/lib/domain/format';
import { SORT_LABELS, type SortKey } from '@/lib/domain/sailings/sorting';

import { useSetBrowserState } from './browser-store';
import { useChartCaption } from './use-chart-caption';

interface ResultsHeaderProps {
  chartId: string;
  count: number;
  sortKey: SortKey;
  sortKeys: readonly SortKey[];
}

export function ResultsHeader({
  chartId,
  count,
  sortKey,
  sortKeys,
}: ResultsHeaderProps): ReactNode {
  const setBrowserState = useSetBrowserState();
  const chartCaption = useChartCaption(chartId);
  const [isSortOpen, setIsSortOpen] = useState(false);

  function handleSort(key: SortKey): void {
    setBrowserState({ sortKey: key });
    setIsSortOpen(false);
  }

  return (
    <View>
      <Row isWrapping gap={0} style={styles.line}>
        <View style={styles.titles}>
          <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.6}>
            {formatCount(count, 'sailing')}
          </Text>
          <Text variant="caption" color={colors.textMuted} maxFontSizeMultiplier={1.4}>
            {chartCaption}
          </Text>
        </View>
        <Touchable
          aria-label={`Sort: ${SORT_LABELS[sortKey]}`}
          aria-expanded={isSortOpen}
          onPress={() => setIsSortOpen(!isSortOpen)}
          style={styles.sort}
        >
          <Icon name="swap-vertical" size={17} color={colors.accent} />
          <Text variant="label" color={colors.accent}>
            {SORT_LABELS[sortKey]}
          </Text>
        </Touchable>
      </Row>
      {isSortOpen && (
        <View role="radiogroup" aria-label="Sort by" style={styles.options}>
          {sortKeys.map((key) => (
            <Chip
              key={key}
              role="radio"
              label={SORT_LABELS[key]}
              isSelected={key === sortKey}
              onPress={() => handleSort(key)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  sort: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
