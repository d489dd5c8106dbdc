import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';

import { getSailingsHref } from '@/components/sailings/hrefs';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ScreenFrame, screenStyles } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useChartSailings } from '@/lib/catalog/hooks';
import { shortenShipName } from '@/lib/domain/catalog';
import { formatCount } from '@/lib/domain/format';
import type { PointsSource } from '@/lib/domain/sailings/points-source';
import { moveSave } from '@/lib/domain/sailings/saved';
import { formatTier } from '@/lib/domain/tiers';
import { useRecords, useSaveChanges } from '@/lib/records/hooks';

import { DepartedBanner, FreeLimitBanner } from './SavedBanners';
import { SavedRow } from './SavedRow';

export function SavedSailings({ source }: { source: PointsSource }): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const saves = useRecords((records) => records.savedSailings);
  const saveChanges = useSaveChanges();
  const chartSailings = useChartSailings(source.chart);
  const [isReordering, setIsReordering] = useState(false);
  // The grid keeps a dragged order of its own, so it is remounted when storing that order fails.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const canReorder = saves.length > 1;

  async function handleMove(fromIndex: number, toIndex: number): Promise<void> {
    if (fromIndex === toIndex) return;
    const isStored = await saveChanges(moveSave(saves, fromIndex, toIndex));
    if (!isStored) setFailedMoveCount((count) => count + 1);
  }

  return (
    <ScreenFrame>
      <ScreenHeader
        title="Saved sailings"
        subtitle={
          source.tier && saves.length > 0
            ? `${formatTier(source.tier)} · ${shortenShipName(source.title)}`
            : undefined
        }
      />
      <Animated.ScrollView
        ref={scrollableRef}
        contentContainerStyle={[
          screenStyles.content,
          { paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        {saves.length === 0 ? (
          <EmptyState
            icon="heart-outline"
            title="No saved sailings"
            message="Tap the heart on a sailing you would take to keep it here."
            action={{
              label: 'Browse sailings',
              onPress: () => router.dismissTo(getSailingsHref(source.params)),
            }}
          />
        ) : (
          <>
            <DepartedBanner saves={saves} />
            {canReorder && (
              <Row isSpread isWrapping gap={0} style={styles.toolbar}>
                <Text role="heading" variant="subheading">
                  {formatCount(saves.length, 'sailing')}
                </Text>
                <Button
                  variant="plain"
                  isCompact
                  icon={isReordering ? 'checkmark' : 'reorder-three'}
                  label={isReordering ? 'Done' : 'Reorder'}
                  onPress={() => setIsReordering(!isReordering)}
                />
              </Row>
            )}
            <Sortable.Grid
              key={failedMoveCount}
              data={[...saves]}
              rowGap={spacing.sm}
              overDrag="vertical"
              activeItemScale={1.03}
              dragActivationDelay={300}
              hapticsEnabled
              scrollableRef={scrollableRef}
              onDragEnd={({ fromIndex, toIndex }) => handleMove(fromIndex, toIndex)}
              renderItem={({ item, index }) => (
                <SavedRow
                  save={item}
                  source={source}
                  chartSailings={chartSailings}
                  isReordering={isReordering && canReorder}
                  onMoveUp={index > 0 ? () => handleMove(index, index - 1) : undefined}
                  onMoveDown={
                    index < saves.length - 1 ? () => handleMove(index, index + 1) : undefined
                  }
                />
              )}
            />
            {canReorder && (
              <Text variant="detail" color={colors.textMuted} isCentered style={styles.hint}>
                Hold and drag a sailing to reorder
              </Text>
            )}
            <FreeLimitBanner saves={saves} />
          </>
        )}
      </Animated.ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginVertical: -spacing.md, marginLeft: spacing.xs, marginRight: -spacing.sm },
  hint: { flexShrink: 0 },
});
