import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import type { CruiseSummary } from '@/lib/domain/cruises/cruise-summary';
import { countChanges } from '@/lib/domain/decisions/tier-comparison';
import { formatNumber } from '@/lib/domain/format';

import { useTierComparison, type ReadyComparison } from './use-tier-comparison';

function ChangeTotals({ comparison }: { comparison: ReadyComparison }): ReactNode {
  const counts = countChanges(comparison.changes);
  const betterCount = counts.added + counts.upgraded + counts.second_guest;
  const worseCount = counts.removed + counts.downgraded;
  return (
    <>
      <StatStrip
        stats={[
          { label: 'new or better', value: formatNumber(betterCount), color: colors.success },
          { label: 'gone or worse', value: formatNumber(worseCount), color: colors.warning },
          { label: 'unchanged', value: formatNumber(counts.unchanged) },
        ]}
      />
      {comparison.savedVerdict !== null && (
        <Text variant="detail" color={colors.textSecondary}>
          {comparison.savedVerdict}
        </Text>
      )}
    </>
  );
}

/** Renders nothing once the cruise has ended, at the top tier, or without a chart. */
export function NextTierCard({ summary }: { summary: CruiseSummary }): ReactNode {
  const comparison = useTierComparison(summary);
  if (summary.phase === 'past' || !('step' in comparison)) return null;

  const hasLists = comparison.status !== 'missing_list';
  const params = { cruiseId: summary.cruise.id };
  return (
    <Card
      onPress={hasLists ? () => router.navigate({ pathname: '/next-tier', params }) : undefined}
    >
      <Row isSpread>
        <Text variant="bodyStrong">
          Sailings at the next tier ({formatNumber(comparison.step.nextTier.minPoints)})
        </Text>
        {hasLists && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
      </Row>
      {comparison.status === 'loading' && <Skeleton height={41} />}
      {comparison.status === 'ready' && <ChangeTotals comparison={comparison} />}
      {!hasLists && (
        <Text variant="detail" color={colors.textSecondary}>
          The comparison appears once both tiers’ lists are available.
        </Text>
      )}
    </Card>
  );
}
