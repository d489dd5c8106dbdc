import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PointsSourceSheet } from '@/components/sailings/PointsSourceSheet';
import { usePointsSource } from '@/components/sailings/use-points-source';
import type { PointsParams } from '@/lib/domain/sailings/points-source';

export default function WhosePointsRoute(): ReactNode {
  const source = usePointsSource(useLocalSearchParams<PointsParams>());
  return <PointsSourceSheet selectedSource={source} />;
}
