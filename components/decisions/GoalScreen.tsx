import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCruiseSummary } from '@/components/cruises/use-cruise-summary';
import { getSailingsHref } from '@/components/sailings/hrefs';
import { SailingSkeletons } from '@/components/sailings/MissingChart';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSaveAndClose } from '@/components/ui/use-save-and-close';
import { colors } from '@/constants/theme';
import type { Cruise, Goal } from '@/lib/domain/records';
import { findDeparture } from '@/lib/domain/sailings/saved';
import { putRecord } from '@/lib/domain/snapshots/changes';
import { useRecords, useSaveChanges } from '@/lib/records/hooks';

import { ComparisonPlaceholder } from './ComparisonPlaceholder';
import { GoalOptions } from './GoalOptions';
import { PreviewBanner } from './PreviewBanner';
import { useFutureSailings } from './use-future-sailings';

export function GoalScreen({ cruise }: { cruise: Cruise }): ReactNode {
  const summary = useCruiseSummary(cruise);
  const saves = useRecords((records) => records.savedSailings);
  const chartSailings = useFutureSailings(summary.chart);
  const saveChanges = useSaveChanges();
  const saveAndClose = useSaveAndClose();
  const sailings = saves.flatMap(({ departure }) =>
    chartSailings.status === 'ready'
      ? (findDeparture(chartSailings.sailings, departure) ?? [])
      : [],
  );

  function saveGoal(goal: Goal | null): Promise<void> {
    return saveAndClose(() => saveChanges(putRecord('cruises', { ...cruise, goal })));
  }

  return (
    <Screen
      title="Goal"
      subtitle={summary.shipName}
      footer={
        cruise.goal && (
          <Button label="Remove goal" variant="secondary" onPress={() => saveGoal(null)} />
        )
      }
    >
      <PreviewBanner resolution={summary} />
      {chartSailings.status === 'loading' && <SailingSkeletons heights={[240, 240]} />}
      {chartSailings.status === 'unavailable' && <ComparisonPlaceholder status="no_chart" />}
      {chartSailings.status === 'ready' && sailings.length === 0 && (
        <EmptyState
          icon="flag-outline"
          title={saves.length === 0 ? 'Save a sailing first' : 'No saved sailing is on this chart'}
          message="Save a sailing you would take, then pick its cabin here to see when you have enough points."
          action={{
            label: 'Browse sailings',
            onPress: () => router.dismissTo(getSailingsHref({ cruiseId: cruise.id })),
          }}
        />
      )}
      {sailings.length > 0 && (
        <Text color={colors.textSecondary}>
          Pick a cabin on one of your saved sailings. Your cruise will show when you have enough
          points for it.
        </Text>
      )}
      {sailings.map((sailing) => (
        <GoalOptions key={sailing.id} sailing={sailing} summary={summary} onPick={saveGoal} />
      ))}
    </Screen>
  );
}
