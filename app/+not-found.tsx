import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen title="Tidemark">
      <EmptyState
        icon="link-outline"
        title="That link doesn’t lead anywhere"
        message="It may be incomplete, or made for a newer version of Tidemark."
        action={{ label: 'Go to Cruises', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
