import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingSailing } from '@/components/sailings/MissingSailing';
import { SailingDetail } from '@/components/sailings/SailingDetail';
import { usePointsSource } from '@/components/sailings/use-points-source';
import { useCatalog, useChartSailings } from '@/lib/catalog/hooks';
import type { PointsParams } from '@/lib/domain/sailings/points-source';
import { getSailingChartId } from '@/lib/domain/sailings/sailing-id';

export default function SailingRoute(): ReactNode {
  const { sailingId, ...params } = useLocalSearchParams<PointsParams & { sailingId: string }>();
  const source = usePointsSource(params);
  const chart = useCatalog().charts.find(({ id }) => id === getSailingChartId(sailingId)) ?? null;
  const chartSailings = useChartSailings(chart);
  const sailing =
    chartSailings.status === 'ready' && chartSailings.sailings.find(({ id }) => id === sailingId);

  if (!chart || !sailing) return <MissingSailing isLoading={chartSailings.status === 'loading'} />;
  return <SailingDetail sailing={sailing} chart={chart} source={source} />;
}
