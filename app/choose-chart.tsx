import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChartChooser } from '@/components/offer-codes/ChartChooser';
import { MissingRecord } from '@/components/offer-codes/MissingRecord';
import { useCruiseSummary } from '@/components/offer-codes/use-cruise-summary';

export default function ChooseChartRoute(): ReactNode {
  const { cruiseId } = useLocalSearchParams<{ cruiseId?: string }>();
  const summary = useCruiseSummary(cruiseId);
  return summary ? <ChartChooser summary={summary} /> : <MissingRecord name="cruise" />;
}
