import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getSailingHref } from '@/components/sailings/hrefs';
import { NoteLine } from '@/components/sailings/NoteLine';
import { SailingRow } from '@/components/sailings/SailingRow';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import { useCatalog, type ChartSailings } from '@/lib/catalog/hooks';
import type { SavedSailing } from '@/lib/domain/records';
import { getReward, hasDeparted } from '@/lib/domain/sailings/listings';
import { formatChartName, type PointsSource } from '@/lib/domain/sailings/points-source';
import { describeDeparture, findDeparture } from '@/lib/domain/sailings/saved';
import { deleteRecord } from '@/lib/domain/snapshots/changes';
import { useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';
import { useToday } from '@/lib/services/time';

interface SavedRowProps {
  save: SavedSailing;
  source: PointsSource;
  chartSailings: ChartSailings;
  /** Shows the move buttons. */
  isReordering: boolean;
  /** Absent for the first row. */
  onMoveUp?(): void;
  /** Absent for the last row. */
  onMoveDown?(): void;
}

function describeMissingReward(source: PointsSource, { status }: ChartSailings): string {
  if (status === 'loading') return 'Looking up the cabin…';
  if (status === 'unavailable' || !source.chart) return 'No chart on this phone shows its cabin';
  return `Not on the ${formatChartName(source.chart.id)}`;
}

export function SavedRow({
  save,
  source,
  chartSailings,
  isReordering,
  onMoveUp,
  onMoveDown,
}: SavedRowProps): ReactNode {
  const { ships } = useCatalog();
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  const today = useToday();
  const { departure } = save;
  const name = describeDeparture(departure, ships);
  const isDeparted = hasDeparted(departure, today);
  const sailing =
    chartSailings.status === 'ready' && !isDeparted
      ? findDeparture(chartSailings.sailings, departure)
      : null;
  const moves = [
    { name: 'moveUp', label: 'Move up', shortLabel: 'Up', icon: 'arrow-up', onPress: onMoveUp },
    {
      name: 'moveDown',
      label: 'Move down',
      shortLabel: 'Down',
      icon: 'arrow-down',
      onPress: onMoveDown,
    },
  ] as const;

  async function handleRemove(): Promise<void> {
    const isConfirmed =
      isDeparted ||
      (await dialogs.confirm({
        title: 'Remove this sailing?',
        message: name,
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) await saveChanges(deleteRecord('savedSailings', save.id));
  }

  const moveBar = (
    <Row style={styles.moveBar}>
      {moves.map(({ label, shortLabel, icon, onPress }) => (
        <Button
          key={label}
          variant="secondary"
          isCompact
          icon={icon}
          label={shortLabel}
          accessibilityLabel={`${label} ${name}`}
          isDisabled={!onPress}
          onPress={() => onPress?.()}
          style={styles.moveButton}
        />
      ))}
    </Row>
  );
  const removeButton = (
    <IconButton
      icon={isDeparted ? 'trash-outline' : 'heart'}
      label={`Remove ${name}`}
      color={isDeparted ? colors.danger : colors.accent}
      onPress={handleRemove}
    />
  );

  return (
    <SailingRow
      sailing={sailing ?? departure}
      reward={sailing && getReward(sailing.offers, source)}
      isPreview={sailing !== null && source.isPreview}
      accessory={removeButton}
      footer={isReordering && moveBar}
      onPress={
        sailing ? () => router.navigate(getSailingHref(sailing.id, source.params)) : undefined
      }
      accessibilityActions={moves
        .filter(({ onPress }) => onPress)
        .map((move) => ({ name: move.name, label: move.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        moves.find((move) => move.name === nativeEvent.actionName)?.onPress?.()
      }
    >
      {!sailing && (
        <NoteLine
          icon={isDeparted ? 'time-outline' : 'document-text-outline'}
          text={isDeparted ? 'Departed' : describeMissingReward(source, chartSailings)}
        />
      )}
    </SailingRow>
  );
}

const styles = StyleSheet.create({
  moveBar: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  moveButton: { flex: 1 },
});
