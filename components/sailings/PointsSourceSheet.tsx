import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PreviewBadge } from '@/components/ui/Badge';
import { Icon, IconTile } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, spacing } from '@/constants/theme';
import { formatDateRange } from '@/lib/domain/dates';
import {
  getSourceKey,
  listPointsSources,
  type PointsSource,
} from '@/lib/domain/sailings/points-source';
import { formatTier } from '@/lib/domain/tiers';

import { getSailingsHref } from './hrefs';
import { useSourceContext } from './use-points-source';

const GROUPS = {
  cruise: { title: 'Cruises', icon: 'boat' },
  certificate: { title: 'Certificates', icon: 'ticket' },
  chart: { title: 'No cruise', icon: 'compass' },
} as const;

function SourceRow({
  source,
  isSelected,
}: {
  source: PointsSource;
  isSelected: boolean;
}): ReactNode {
  const isLargeText = useIsLargeText();
  const { cruise, tier } = source;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => router.dismissTo(getSailingsHref(source.params))}
      style={styles.row}
    >
      {!isLargeText && (
        <IconTile
          name={GROUPS[source.kind].icon}
          color={isSelected ? colors.accent : colors.textSecondary}
        />
      )}
      <View style={styles.text}>
        <Row isWrapping>
          <Text variant="bodyStrong">{source.title}</Text>
          {source.isPreview && <PreviewBadge />}
        </Row>
        {source.kind === 'cruise' && cruise && (
          <Text variant="detail" color={colors.textSecondary}>
            {formatDateRange(cruise.sailDate, cruise.disembarkDate)}
          </Text>
        )}
        <Text variant="detail" color={tier ? colors.success : colors.textSecondary}>
          {tier ? `${formatTier(tier)} · ${source.detail}` : source.detail}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} color={colors.accent} />}
    </Touchable>
  );
}

export function PointsSourceSheet({ selectedSource }: { selectedSource: PointsSource }): ReactNode {
  const sources = listPointsSources(useSourceContext());
  const selectedKey = getSourceKey(selectedSource);

  return (
    <Screen isModal title="Whose points">
      <Text color={colors.textSecondary} style={styles.introduction}>
        Cabins follow the points you choose.
      </Text>
      {Object.entries(GROUPS).map(([kind, { title }]) => {
        const groupSources = sources.filter((source) => source.kind === kind);
        return (
          groupSources.length > 0 && (
            <Section
              key={kind}
              title={title}
              footnote={
                kind === 'chart'
                  ? 'With no cruise, each sailing shows the lowest tier that offers it.'
                  : undefined
              }
            >
              <ListGroup>
                {groupSources.map((source) => {
                  const key = getSourceKey(source);
                  return <SourceRow key={key} source={source} isSelected={key === selectedKey} />;
                })}
              </ListGroup>
            </Section>
          )
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
});
