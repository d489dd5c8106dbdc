import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { MissingRecord } from '@/components/offer-codes/MissingRecord';
import { OfferCodeConfirmed } from '@/components/offer-codes/OfferCodeConfirmed';
import { OfferCodeEntry } from '@/components/offer-codes/OfferCodeEntry';
import { useCruiseSummary } from '@/components/offer-codes/use-cruise-summary';

export default function ScanRoute(): ReactNode {
  const { cruiseId } = useLocalSearchParams<{ cruiseId?: string }>();
  const summary = useCruiseSummary(cruiseId);
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (!summary) return <MissingRecord name="cruise" />;
  if (isConfirmed) return <OfferCodeConfirmed summary={summary} />;
  return <OfferCodeEntry summary={summary} onConfirmed={() => setIsConfirmed(true)} />;
}
