import type { ReactNode } from 'react';

import { CruiseRoute } from '@/components/cruises/CruiseRoute';
import { ChartChooser } from '@/components/offer-codes/ChartChooser';

export default function ChooseChartRoute(): ReactNode {
  return <CruiseRoute>{(cruise) => <ChartChooser cruise={cruise} />}</CruiseRoute>;
}
