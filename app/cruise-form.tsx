import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CruiseFormScreen } from '@/components/cruises/CruiseFormScreen';
import { CruiseRoute } from '@/components/cruises/CruiseRoute';

export default function CruiseFormRoute(): ReactNode {
  const { cruiseId, phase } = useLocalSearchParams<{ cruiseId?: string; phase?: 'past' }>();
  if (cruiseId === undefined) return <CruiseFormScreen startsInPast={phase === 'past'} />;
  return <CruiseRoute>{(cruise) => <CruiseFormScreen cruise={cruise} />}</CruiseRoute>;
}
