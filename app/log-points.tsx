import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CruiseRoute } from '@/components/cruises/CruiseRoute';
import { LogPointsScreen } from '@/components/points/LogPointsScreen';

export default function LogPointsRoute(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  return (
    <CruiseRoute>{(cruise) => <LogPointsScreen cruise={cruise} entryId={entryId} />}</CruiseRoute>
  );
}
