import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** Shown when a widget, a reminder or an open screen refers to a deleted cruise. */
export function MissingCruiseScreen(): ReactNode {
  return (
    <Screen title="Cruise">
      <EmptyState
        icon="boat-outline"
        title="This cruise was deleted"
        message="It was removed on this phone or on another one that you sync with."
        action={{ label: 'Go to Cruises', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
