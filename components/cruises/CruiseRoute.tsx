import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import type { Cruise } from '@/lib/domain/records';

import { MissingCruiseScreen } from './MissingCruiseScreen';
import { useCruise } from './use-cruise-summary';

/** Renders `children` with the cruise of the route's `cruiseId` param, if it still exists. */
export function CruiseRoute({ children }: { children(cruise: Cruise): ReactNode }): ReactNode {
  const { cruiseId } = useLocalSearchParams<{ cruiseId?: string }>();
  const cruise = useCruise(cruiseId);
  if (!cruise) return <MissingCruiseScreen />;
  // A notification can change the param of an open form, whose state belongs to one cruise.
  return <Fragment key={cruise.id}>{children(cruise)}</Fragment>;
}
