import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCruiseSummary } from '@/components/cruises/use-cruise-summary';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenFrame } from '@/components/ui/Screen';
import { closeScreen, ScreenHeader } from '@/components/ui/ScreenHeader';
import { sizes, spacing } from '@/constants/theme';
import { listChangesOfKind, type ChangeKind } from '@/lib/domain/decisions/tier-comparison';
import { formatCount } from '@/lib/domain/format';
import type { Cruise } from '@/lib/domain/records';
import { formatTier } from '@/lib/domain/tiers';

import { CHANGE_APPEARANCES } from './change-kinds';
import { ChangeRow } from './ChangeRow';
import { ComparisonPlaceholder } from './ComparisonPlaceholder';
import { useTierComparison } from './use-tier-comparison';

interface TierChangesScreenProps {
  cruise: Cruise;
  kind: ChangeKind;
  isFiltered: boolean;
}

export function TierChangesScreen({ cruise, kind, isFiltered }: TierChangesScreenProps): ReactNode {
  const summary = useCruiseSummary(cruise);
  const comparison = useTierComparison(summary, isFiltered);
  const insets = useSafeAreaInsets();
  const { label, icon, color } = CHANGE_APPEARANCES[kind];

  if (comparison.status !== 'ready') {
    return (
      <Screen title={label}>
        <ComparisonPlaceholder status={comparison.status} />
      </Screen>
    );
  }

  const changes = listChangesOfKind(comparison.changes, comparison.savedChanges, kind);
  const nextTier = formatTier(comparison.step.nextTier);
  const subtitle = `${formatCount(changes.length, 'sailing')} at the ${nextTier}`;
  return (
    <ScreenFrame>
      <ScreenHeader title={label} subtitle={isFiltered ? `${subtitle}, filtered` : subtitle} />
      {changes.length === 0 ? (
        <EmptyState
          icon={icon}
          color={color}
          title="No sailings in this group"
          message={
            isFiltered
              ? 'Go back and turn off your filters to see more.'
              : `Go back to see what else changes at the ${nextTier}.`
          }
          action={{ label: 'Go back', onPress: closeScreen }}
        />
      ) : (
        <FlashList
          data={changes}
          keyExtractor={({ sailing }) => sailing.id}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <ChangeRow change={item} summary={summary} />
            </View>
          )}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
});
