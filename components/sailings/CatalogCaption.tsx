import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useCatalogStatus } from '@/lib/catalog/hooks';
import { formatDate, formatShortDate, toCalendarDate } from '@/lib/domain/dates';
import {
  describePreview,
  formatChartName,
  type PointsSource,
} from '@/lib/domain/sailings/points-source';
import { useServices } from '@/lib/services/services';

interface CatalogCaptionProps {
  source: PointsSource;
  /** Leaves out the routine facts and keeps the warnings. */
  isCompact: boolean;
}

/** Names the chart in use, and says how current it is. */
export function CatalogCaption({ source, isCompact }: CatalogCaptionProps): ReactNode {
  const { catalogLabel } = useServices().config;
  const { fetchedAt, hasFailed } = useCatalogStatus();
  if (!source.chart || fetchedAt === null) return null;

  const fetchedOn = toCalendarDate(fetchedAt);
  const facts = [
    !isCompact && source.kind !== 'chart' && formatChartName(source.chart.id),
    !isCompact && !hasFailed && `Updated ${formatShortDate(fetchedOn)}`,
    catalogLabel,
  ].filter(Boolean);
  if (facts.length === 0 && !source.isPreview && !hasFailed) return null;

  return (
    <View style={styles.caption}>
      {facts.length > 0 && (
        <Text variant="caption" color={colors.textMuted}>
          {facts.join(' · ')}
        </Text>
      )}
      {source.isPreview && (
        <Text variant="detail" color={colors.warning}>
          {describePreview(source.chart, source.expectedChartId)}
        </Text>
      )}
      {hasFailed && (
        <Row aria-live="polite">
          <Icon name="cloud-offline-outline" size={18} />
          <Text variant="detail" color={colors.textSecondary}>
            Couldn’t refresh. Last updated {formatDate(fetchedOn)}. Pull down to try again.
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
