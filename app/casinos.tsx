import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CasinoFinder } from '@/components/casino-finder/CasinoFinder';

export default function CasinosRoute(): ReactNode {
  const { shipId } = useLocalSearchParams<{ shipId?: string }>();
  return <CasinoFinder shipId={shipId} />;
}
