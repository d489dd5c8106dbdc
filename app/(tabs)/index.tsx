import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';

export default function CruisesRoute(): ReactNode {
  return (
    <TabScreen title={<Wordmark />}>
      <EmptyState
        icon="boat-outline"
        title="Add your first cruise."
        message="Log points on board."
      />
    </TabScreen>
  );
}
