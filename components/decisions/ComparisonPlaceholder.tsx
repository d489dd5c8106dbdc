import type { ReactNode } from 'react';

import { SailingSkeletons } from '@/components/sailings/MissingChart';
import { EmptyState } from '@/components/ui/EmptyState';
import { closeScreen } from '@/components/ui/ScreenHeader';

import type { ReadyComparison, TierComparison } from './use-tier-comparison';

const EMPTY_STATES = {
  top_tier: {
    icon: 'trophy-outline',
    title: 'You’re at the top tier',
    message: 'There is no higher tier to compare.',
  },
  missing_list: {
    icon: 'hourglass-outline',
    title: 'List not available yet',
    message: 'The comparison appears once both tiers’ lists are available.',
  },
  no_chart: {
    icon: 'cloud-offline-outline',
    title: 'This chart isn’t on your phone',
    message: 'New charts download when you’re online. Logging points works without one.',
  },
} as const;

interface ComparisonPlaceholderProps {
  status: Exclude<TierComparison, ReadyComparison>['status'];
}

export function ComparisonPlaceholder({ status }: ComparisonPlaceholderProps): ReactNode {
  if (status === 'loading') return <SailingSkeletons heights={[120, 340]} />;
  return (
    <EmptyState {...EMPTY_STATES[status]} action={{ label: 'Go back', onPress: closeScreen }} />
  );
}
