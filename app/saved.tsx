import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePointsSource } from '@/components/sailings/use-points-source';
import { SavedSailings } from '@/components/saved/SavedSailings';
import type { PointsParams } from '@/lib/domain/sailings/points-source';

export default function SavedRoute(): ReactNode {
  const source = usePointsSource(useLocalSearchParams<PointsParams>());
  return <SavedSailings source={source} />;
}
