import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SailingDetail } from '@/components/sailings/SailingDetail';
import { SailingRoute } from '@/components/sailings/SailingRoute';
import { usePointsSource } from '@/components/sailings/use-points-source';
import type { PointsParams } from '@/lib/domain/sailings/points-source';

export default function SailingDetailRoute(): ReactNode {
  const { sailingId, ...params } = useLocalSearchParams<PointsParams & { sailingId: string }>();
  const source = usePointsSource(params);
  return (
    <SailingRoute>
      {(sailing, chart) => <SailingDetail sailing={sailing} chart={chart} source={source} />}
    </SailingRoute>
  );
}
