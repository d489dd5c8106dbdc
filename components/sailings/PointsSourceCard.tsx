import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LabelledSwitch, SwitchRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, getTint, sizes, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import { shortenShipName } from '@/lib/domain/catalog';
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

function LockedSwitch(): ReactNode {
  const isLockedShown = useBrowserState((state) => state.isLockedShown);
  const setBrowserState = useSetBrowserState();
  const isLargeText = useIsLargeText();
  const switchProps = {
    title: 'Show locked sailings',
    value: isLockedShown,
    onChange: (value: boolean) => setBrowserState({ isLockedShown: value }),
  };
  if (isLargeText) return <SwitchRow {...switchProps} title="Show locked" />;
  return (
    <View style={styles.switch}>
      <LabelledSwitch {...switchProps} />
      <View aria-hidden>
        <Text variant="caption">Show locked</Text>
      </View>
    </View>
  );
}

interface PointsSourceCardProps {
  source: PointsSource;
  hasLockedSailings: boolean;
}

/** Says whose points the list uses, and lets the user change that. */
export function PointsSourceCard({ source, hasLockedSailings }: PointsSourceCardProps): ReactNode {
  const ship = useCatalog().ships.find(({ id }) => id === source.cruise?.shipId);
  const isLargeText = useIsLargeText();
  const isChart = source.kind === 'chart';
  const headline = isChart && !source.tier ? 'Every tier' : formatTier(source.tier);
  // The results' caption names the chart.
  const description = isChart
    ? source.detail
    : `${shortenShipName(source.title)} · ${source.detail}`;

  return (
    <Card isFlush>
      <Row gap={0}>
        <ShipBackdrop shipClass={ship?.class} hasShip={false} />
        <Touchable
          aria-label={`Whose points: ${headline}, ${source.title} · ${source.detail}`}
          onPress={() => router.navigate(getPointsSourceHref(source.params))}
          style={styles.summary}
        >
          <Row gap={6}>
            <Text variant="subheading" maxFontSizeMultiplier={1.6}>
              {headline}
            </Text>
            <Icon name="chevron-down-circle" size={18} color={colors.textOnGradient} />
          </Row>
          <Text variant="detail" color={colors.textOnGradient}>
            {description}
          </Text>
        </Touchable>
        {hasLockedSailings && !isLargeText && <LockedSwitch />}
      </Row>
      {source.params.tierId && <ExploringBar />}
      {hasLockedSailings && isLargeText && <LockedSwitch />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingVertical: 10, paddingLeft: spacing.lg, paddingRight: spacing.md },
  shrinking: { flexShrink: 1 },
  switch: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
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
    paddingVertical: spacing.sm,
    ...getTint(colors.accent),
  },
});
