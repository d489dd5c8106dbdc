import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors, fonts } from '@/constants/theme';
import type { Tier } from '@/lib/domain/catalog';
import { formatShortDate, toCalendarDate } from '@/lib/domain/dates';
import { formatNumber } from '@/lib/domain/format';
import type { PointEntry } from '@/lib/domain/records';
import { getTierProgress } from '@/lib/domain/tiers';

const HEIGHT = 156;
const INSET = 8;
const LABEL_WIDTH = 48;
const MIN_LINE_GAP = 18;

/** Returns the tiers up to `maxPoints`, leaving out those whose labels would overlap. */
function listTierLines(tiers: readonly Tier[], maxPoints: number): Tier[] {
  const minGapPoints = (maxPoints * MIN_LINE_GAP) / (HEIGHT - 2 * INSET);
  const lines: Tier[] = [];
  for (const tier of tiers.filter(({ minPoints }) => minPoints <= maxPoints).reverse()) {
    const lineAbove = lines.at(-1);
    if (!lineAbove || lineAbove.minPoints - tier.minPoints >= minGapPoints) lines.push(tier);
  }
  return lines;
}

interface HistoryChartProps {
  /** Oldest first. Fewer than two draw nothing. */
  entries: readonly PointEntry[];
  tiers: readonly Tier[];
}

export function HistoryChart({ entries, tiers }: HistoryChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const first = entries[0];
  const last = entries.at(-1);
  if (!first || !last || first === last) return null;

  const maxBalance = Math.max(...entries.map(({ balance }) => balance));
  const maxPoints = getTierProgress(tiers, maxBalance).nextTier?.minPoints ?? maxBalance;
  const plotEnd = width - LABEL_WIDTH - INSET;
  const durationMs = Math.max(last.loggedAt - first.loggedAt, 1);
  const getX = (loggedAt: number): number =>
    INSET + ((loggedAt - first.loggedAt) / durationMs) * (plotEnd - INSET);
  const getY = (points: number): number =>
    HEIGHT - INSET - (points / maxPoints) * (HEIGHT - 2 * INSET);
  const line = entries.map((entry) => `${getX(entry.loggedAt)},${getY(entry.balance)}`).join(' ');
  const label = `Chart of points from ${formatNumber(first.balance)} to ${formatNumber(last.balance)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {width > 0 && (
          <G>
            {listTierLines(tiers, maxPoints).map(({ id, minPoints }) => (
              <G key={id}>
                <Line
                  x1={INSET}
                  x2={plotEnd}
                  y1={getY(minPoints)}
                  y2={getY(minPoints)}
                  stroke={colors.borderStrong}
                  strokeDasharray={[3, 4]}
                />
                <SvgText
                  x={width}
                  y={getY(minPoints) + 4}
                  textAnchor="end"
                  fontFamily={fonts.medium}
                  fontSize={12}
                  fill={colors.textMuted}
                >
                  {formatNumber(minPoints)}
                </SvgText>
              </G>
            ))}
            <Polygon
              points={`${INSET},${getY(0)} ${line} ${plotEnd},${getY(0)}`}
              fill={colors.accent}
              fillOpacity={0.12}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            <Circle cx={plotEnd} cy={getY(last.balance)} r={5} fill={colors.accent} />
          </G>
        )}
      </Svg>
      <Row isSpread style={{ paddingLeft: INSET, paddingRight: LABEL_WIDTH }}>
        {[first, last].map(({ id, loggedAt }) => (
          <Text key={id} variant="caption" color={colors.textMuted}>
            {formatShortDate(toCalendarDate(loggedAt))}
          </Text>
        ))}
      </Row>
    </View>
  );
}
