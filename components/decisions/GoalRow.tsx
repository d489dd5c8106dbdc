import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { useCatalog, useChartSailings, type ChartSailings } from '@/lib/catalog/hooks';
import { CABIN_LABELS } from '@/lib/domain/cabins';
import type { CruiseSummary } from '@/lib/domain/cruises/cruise-summary';
import type { CalendarDate } from '@/lib/domain/dates';
import { getGoalProgress } from '@/lib/domain/decisions/goal';
import type { Goal } from '@/lib/domain/records';
import { hasDeparted } from '@/lib/domain/sailings/listings';
import { describeDeparture, findDeparture } from '@/lib/domain/sailings/saved';
import { useToday } from '@/lib/services/time';

function describeProgress(
  { departure, cabinType }: Goal,
  chartSailings: ChartSailings,
  { tiers, effectivePoints, isPreview }: CruiseSummary,
  today: CalendarDate,
): { text: string; isReached?: boolean } {
  if (hasDeparted(departure, today)) return { text: 'This sailing has departed' };
  if (chartSailings.status === 'loading') return { text: 'Checking the chart…' };
  if (chartSailings.status === 'unavailable') return { text: 'The chart isn’t on this phone' };

  const sailing = findDeparture(chartSailings.sailings, departure);
  if (!sailing) return { text: 'Not on this cruise’s chart' };
  const progress = getGoalProgress(cabinType, sailing.offers, tiers, effectivePoints);
  const status = isPreview ? `${progress.text} · Preview` : progress.text;
  return {
    text: [status, progress.passedTierNote].filter(Boolean).join('\n'),
    isReached: progress.isReached,
  };
}

export function GoalRow({ summary }: { summary: CruiseSummary }): ReactNode {
  const { id: cruiseId, goal } = summary.cruise;
  const { ships } = useCatalog();
  const chartSailings = useChartSailings(summary.chart);
  const today = useToday();
  const openGoal = (): void => router.navigate({ pathname: '/goal', params: { cruiseId } });

  if (!goal)
    return (
      <ListRow
        icon="flag"
        title="Set a goal"
        subtitle="A cabin on a saved sailing"
        onPress={openGoal}
      />
    );
  const { text, isReached } = describeProgress(goal, chartSailings, summary, today);
  return (
    <ListRow
      icon={isReached ? 'checkmark-circle' : 'flag'}
      iconColor={isReached ? colors.success : colors.accent}
      title={`Goal: ${CABIN_LABELS[goal.cabinType]} on ${describeDeparture(goal.departure, ships)}`}
      subtitle={text}
      onPress={openGoal}
    />
  );
}
