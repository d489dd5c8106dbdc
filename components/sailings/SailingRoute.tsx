import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCatalog, useChartSailings } from '@/lib/catalog/hooks';
import type { Chart, Sailing } from '@/lib/domain/catalog';
import { getSailingChartId } from '@/lib/domain/sailings/sailing-id';

import { MissingSailing } from './MissingSailing';

interface SailingRouteProps {
  children(sailing: Sailing, chart: Chart): ReactNode;
}

/** Renders `children` with the sailing of the route's `sailingId` param, once it is loaded. */
export function SailingRoute({ children }: SailingRouteProps): ReactNode {
  const { sailingId = '' } = useLocalSearchParams<{ sailingId?: string }>();
  const chart = useCatalog().charts.find(({ id }) => id === getSailingChartId(sailingId)) ?? null;
  const chartSailings = useChartSailings(chart);
  const sailing =
    chartSailings.status === 'ready' && chartSailings.sailings.find(({ id }) => id === sailingId);

  if (!chart || !sailing) return <MissingSailing isLoading={chartSailings.status === 'loading'} />;
  return children(sailing, chart);
}
