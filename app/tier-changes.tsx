import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CruiseRoute } from '@/components/cruises/CruiseRoute';
import { TierChangesScreen } from '@/components/decisions/TierChangesScreen';
import { CHANGE_KINDS } from '@/lib/domain/decisions/tier-comparison';

export default function TierChangesRoute(): ReactNode {
  const params = useLocalSearchParams<{ kind?: string; filters?: 'on' | 'off' }>();
  const kind = CHANGE_KINDS.find((candidate) => candidate === params.kind) ?? 'added';
  return (
    <CruiseRoute>
      {(cruise) => (
        <TierChangesScreen cruise={cruise} kind={kind} isFiltered={params.filters === 'on'} />
      )}
    </CruiseRoute>
  );
}
