import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChecklistScreen } from '@/components/checklist/ChecklistScreen';

export default function ChecklistRoute(): ReactNode {
  const { cruiseId } = useLocalSearchParams<{ cruiseId?: string }>();
  return <ChecklistScreen cruiseId={cruiseId} />;
}
