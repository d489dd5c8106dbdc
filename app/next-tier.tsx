import type { ReactNode } from 'react';

import { CruiseRoute } from '@/components/cruises/CruiseRoute';
import { NextTierScreen } from '@/components/decisions/NextTierScreen';

export default function NextTierRoute(): ReactNode {
  return <CruiseRoute>{(cruise) => <NextTierScreen cruise={cruise} />}</CruiseRoute>;
}
