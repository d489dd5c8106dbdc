import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useCatalogStatus } from '@/lib/catalog/hooks';
import { formatDate, toCalendarDate } from '@/lib/domain/dates';
import { describePreview, type PointsSource } from '@/lib/domain/sailings/points-source';

import { NoteLine } from './NoteLine';

/** Warns that the chart in use is a Preview, or that the catalog could not be refreshed. */
export function CatalogNotices({ source }: { source: PointsSource }): ReactNode {
  const { fetchedAt, hasFailed } = useCatalogStatus();
  if (!source.chart || fetchedAt === null || (!source.isPreview && !hasFailed)) return null;

  return (
    <View aria-live="polite" style={styles.notices}>
      {source.isPreview && (
        <NoteLine
          icon="alert-circle-outline"
          color={colors.warning}
          text={describePreview(source.chart, source.expectedChartId)}
        />
      )}
      {hasFailed && (
        <NoteLine
          icon="cloud-offline-outline"
          text={`Couldn’t refresh. Last updated ${formatDate(toCalendarDate(fetchedAt))}. Pull down to try again.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
