import type { ReactNode } from 'react';

import { CruiseRoute } from '@/components/cruises/CruiseRoute';
import { TierExplorerScreen } from '@/components/tiers/TierExplorerScreen';

export default function TierExplorerRoute(): ReactNode {
  return <CruiseRoute>{(cruise) => <TierExplorerScreen cruise={cruise} />}</CruiseRoute>;
}
