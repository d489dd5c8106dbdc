import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import type { CruiseSummary } from '@/lib/domain/cruises/cruise-summary';
import { findPreviousEntry } from '@/lib/domain/cruises/point-entries';
import { formatDateTime } from '@/lib/domain/dates';
import { formatCount, formatSignedNumber } from '@/lib/domain/format';
import type { PointEntry } from '@/lib/domain/records';

import { HistoryChart } from './HistoryChart';

const COLLAPSED_ENTRY_COUNT = 3;

interface EntryRowProps {
  entry: PointEntry;
  previous: PointEntry | undefined;
}

function EntryRow({ entry, previous }: EntryRowProps): ReactNode {
  const params = { cruiseId: entry.cruiseId, entryId: entry.id };
  return (
    <Touchable
      accessibilityHint="Edits this entry"
      onPress={() => router.navigate({ pathname: '/log-points', params })}
      style={styles.row}
    >
      <View style={styles.rowText}>
        <Row isWrapping rowGap={0}>
          <Text variant="bodyStrong">{formatCount(entry.balance, 'point')}</Text>
          {previous && (
            <Text variant="label" color={colors.textSecondary} isTabular>
              {formatSignedNumber(entry.balance - previous.balance)}
            </Text>
          )}
        </Row>
        <Text variant="detail" color={colors.textSecondary}>
          {formatDateTime(entry.loggedAt)}
        </Text>
        {entry.note !== '' && (
          <Text variant="detail" numberOfLines={2}>
            {entry.note}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

export function PointsHistory({ summary }: { summary: CruiseSummary }): ReactNode {
  const { entries, tiers } = summary;
  const [isExpanded, setIsExpanded] = useState(false);
  const shownEntries = entries.slice(isExpanded ? 0 : -COLLAPSED_ENTRY_COUNT).reverse();

  return (
    <Section title="Points history">
      {entries.length === 0 ? (
        <Card>
          <Text color={colors.textSecondary}>
            No points yet. Read your balance on any slot machine or ask at the host desk, then tap
            Log points.
          </Text>
        </Card>
      ) : (
        <ListGroup>
          {entries.length > 1 && (
            <View style={styles.chart}>
              <HistoryChart entries={entries} tiers={tiers} />
            </View>
          )}
          {shownEntries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} previous={findPreviousEntry(entries, entry)} />
          ))}
          {entries.length > COLLAPSED_ENTRY_COUNT && (
            <Button
              label={isExpanded ? 'Show fewer' : `Show all ${entries.length} entries`}
              variant="plain"
              isCompact
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </ListGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { padding: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowText: { flex: 1 },
});
