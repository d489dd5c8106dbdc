import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SailingsBrowser } from '@/components/sailings/SailingsBrowser';
import { usePointsSource } from '@/components/sailings/use-points-source';
import type { PointsParams } from '@/lib/domain/sailings/points-source';

export default function SailingsRoute(): ReactNode {
  const source = usePointsSource(useLocalSearchParams<PointsParams>());
  return <SailingsBrowser source={source} />;
}
