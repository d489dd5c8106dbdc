import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PreviewBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import type { PointsSource } from '@/lib/domain/sailings/points-source';
import { formatTier } from '@/lib/domain/tiers';

import { useBrowserState, useSetBrowserState } from './browser-store';
import { getPointsSourceHref } from './hrefs';

function getHeadline({ kind, tier, params }: PointsSource): string {
  if (params.tierId) return `Exploring the ${formatTier(tier)}`;
  return kind === 'chart' ? 'Every tier' : formatTier(tier);
}

interface PointsSourceCardProps {
  source: PointsSource;
  hasLockedSailings: boolean;
}

/** Says whose points the list uses, and lets the user change that. */
export function PointsSourceCard({ source, hasLockedSailings }: PointsSourceCardProps): ReactNode {
  const ship = useCatalog().ships.find(({ id }) => id === source.cruise?.shipId);
  const isLockedShown = useBrowserState((state) => state.isLockedShown);
  const setBrowserState = useSetBrowserState();

  return (
    <Card isFlush>
      <Touchable
        accessibilityHint="Changes whose points the sailings use"
        onPress={() => router.push(getPointsSourceHref(source.params))}
        style={styles.summary}
      >
        <ShipBackdrop shipClass={ship?.class} hasShip={false} />
        <Row isSpread>
          <Row isWrapping style={styles.headline}>
            <Text variant="heading">{getHeadline(source)}</Text>
            {source.isPreview && <PreviewBadge isOnGradient />}
          </Row>
        <Row gap={spacing.xxs}>
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            Change
          </Text>
          <Icon name="chevron-forward" size={16} color={colors.text} />
        </Row>
        </Row>
        <Text variant="detail" color={colors.textOnGradient}>
          {source.title} · {source.detail}
        </Text>
      </Touchable>
      {source.params.tierId && (
        <ListRow
          title="Back to my points"
          titleColor={colors.accent}
          trailing={<Icon name="arrow-undo" color={colors.accent} />}
          onPress={() => router.setParams({ tierId: undefined })}
        />
      )}
      {hasLockedSailings && (
        <SwitchRow
          title="Show locked sailings"
          value={isLockedShown}
          onChange={(value) => setBrowserState({ isLockedShown: value })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  headline: { flex: 1, rowGap: spacing.xxs },
});
