import type { ReactNode } from 'react';

import { CruiseRoute } from '@/components/cruises/CruiseRoute';
import { GoalScreen } from '@/components/decisions/GoalScreen';

export default function GoalRoute(): ReactNode {
  return <CruiseRoute>{(cruise) => <GoalScreen cruise={cruise} />}</CruiseRoute>;
}
