import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { colors, radii, spacing } from '@/constants/theme';
import { useCatalog, useCatalogStatus } from '@/lib/catalog/hooks';
import { formatChartName, type PointsSource } from '@/lib/domain/sailings/points-source';

import { getPointsSourceHref } from './hrefs';
import { SailingRowSkeletons } from './SailingRowSkeletons';

export function SailingSkeletons({ heights }: { heights: readonly number[] }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading sailings" style={styles.skeletons}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} borderRadius={radii.card} />
      ))}
    </View>
  );
}

interface MissingChartProps {
  source: PointsSource;
  isLoading: boolean;
}

/** Stands in for the list while the chart's sailings are loading or not on the phone. */
export function MissingChart({ source, isLoading }: MissingChartProps): ReactNode {
  const { charts } = useCatalog();
  const { fetchedAt, refresh } = useCatalogStatus();
  const retry = { label: 'Try again', icon: 'refresh', onPress: refresh } as const;

  if (isLoading) return <SailingRowSkeletons />;
  if (fetchedAt === null || source.chart) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color={colors.warning}
        title="Couldn’t download sailings"
        message="Connect once and they stay on your phone, even at sea. On ship Wi-Fi, sign in first. Logging points works without them."
        action={retry}
      />
    );
  }
  if (!charts.some((chart) => chart.hasSailings)) {
    return (
      <EmptyState
        icon="compass-outline"
        title="No charts yet"
        message="Sailings appear here as soon as the first reward chart is published."
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      icon="document-text-outline"
      title="This chart isn’t available"
      message={`Tidemark doesn’t have the ${formatChartName(source.expectedChartId)}. Your host can list its sailings, or you can browse a current chart.`}
      action={{
        label: 'Choose another chart',
        onPress: () => router.navigate(getPointsSourceHref(source.params)),
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.sm, paddingTop: spacing.sm },
});
