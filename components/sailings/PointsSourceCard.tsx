import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PreviewBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LabelledSwitch, SwitchRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTint, sizes, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import type { PointsSource } from '@/lib/domain/sailings/points-source';
import { formatTier } from '@/lib/domain/tiers';

import { useBrowserState, useSetBrowserState } from './browser-store';
import { getPointsSourceHref } from './hrefs';

function ExploringBar(): ReactNode {
  return (
    <Touchable onPress={() => router.setParams({ tierId: undefined })} style={styles.exploring}>
      <Text variant="detail">Exploring</Text>
      <Row gap={6} style={styles.shrinking}>
        <Icon name="arrow-undo" size={16} color={colors.accent} />
        <Text variant="label" color={colors.accent}>
          Back to my points
        </Text>
      </Row>
    </Touchable>
  );
}

interface PointsSourceCardProps {
  source: PointsSource;
  hasLockedSailings: boolean;
  /** Takes one line, so that filtered or empty results start higher on the screen. */
  isCompact: boolean;
}

/** Says whose points the list uses, and lets the user change that. */
export function PointsSourceCard({
  source,
  hasLockedSailings,
  isCompact,
}: PointsSourceCardProps): ReactNode {
  const ship = useCatalog().ships.find(({ id }) => id === source.cruise?.shipId);
  const setBrowserState = useSetBrowserState();
  const lockedSwitch = {
    title: 'Show locked sailings',
    value: useBrowserState((state) => state.isLockedShown),
    onChange: (isLockedShown: boolean) => setBrowserState({ isLockedShown }),
  };
  const headline = source.kind === 'chart' && !source.tier ? 'Every tier' : formatTier(source.tier);
  const description = `${source.title} · ${source.detail}`;

  return (
    <Card isFlush>
      <Row gap={0}>
        <ShipBackdrop shipClass={ship?.class} hasShip={false} />
        <Touchable
          aria-label={`Whose points: ${headline}, ${description}`}
          onPress={() => router.navigate(getPointsSourceHref(source.params))}
          style={styles.summary}
        >
          <Row isSpread={!isCompact} gap={spacing.xxs}>
            <Row isWrapping style={styles.shrinking}>
              <Text variant={isCompact ? 'subheading' : 'heading'}>{headline}</Text>
              {source.isPreview && !isCompact && <PreviewBadge isOnGradient />}
            </Row>
            <Row gap={spacing.xxs}>
              {!isCompact && (
                <Text variant="label" maxFontSizeMultiplier={1.2}>
                  Change
                </Text>
              )}
              <Icon name="chevron-forward" size={16} color={colors.text} />
            </Row>
          </Row>
          {!isCompact && (
            <Text variant="detail" color={colors.textOnGradient}>
              {description}
            </Text>
          )}
        </Touchable>
        {isCompact && hasLockedSailings && (
          <View style={styles.compactSwitch}>
            <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.2}>
              Show locked
            </Text>
            <LabelledSwitch {...lockedSwitch} />
          </View>
        )}
      </Row>
      {source.params.tierId && <ExploringBar />}
      {!isCompact && hasLockedSailings && <SwitchRow {...lockedSwitch} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  shrinking: { flexShrink: 1 },
  compactSwitch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  exploring: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    ...getTint(colors.accent),
  },
});
