import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Paywall } from '@/components/plus/Paywall';

const REASONS = ['save', 'share', 'link'] as const;

export default function PaywallRoute(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <Paywall reason={REASONS.find((name) => name === reason) ?? 'general'} />;
}
