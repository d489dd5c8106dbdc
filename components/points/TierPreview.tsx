import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import type { Tier } from '@/lib/domain/catalog';
import { parsePoints } from '@/lib/domain/cruises/points-input';
import { formatPointsToNext, formatTier, getTierProgress } from '@/lib/domain/tiers';

interface TierPreviewProps {
  balanceText: string;
  /** Stands in while `balanceText` is not a valid balance. */
  currentBalance: number;
  tiers: readonly Tier[];
}

/** The tier that the typed balance gives, which makes a wrong digit easy to spot. */
export function TierPreview({ balanceText, currentBalance, tiers }: TierPreviewProps): ReactNode {
  const parsed = parsePoints(balanceText);
  const progress = getTierProgress(tiers, 'points' in parsed ? parsed.points : currentBalance);
  return (
    <Card>
      <Row isSpread isWrapping>
        <Text variant="bodyStrong">{formatTier(progress.tier)}</Text>
        <Text variant="label" color={colors.accent}>
          {formatPointsToNext(progress)}
        </Text>
      </Row>
      <ProgressBar fraction={progress.fraction} />
    </Card>
  );
}
