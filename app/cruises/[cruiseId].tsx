import type { ReactNode } from 'react';

import { CruiseDetailScreen } from '@/components/cruises/CruiseDetailScreen';
import { CruiseRoute } from '@/components/cruises/CruiseRoute';

export default function CruiseDetailRoute(): ReactNode {
  return <CruiseRoute>{(cruise) => <CruiseDetailScreen cruise={cruise} />}</CruiseRoute>;
}
