import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useCatalogStatus } from '@/lib/catalog/hooks';

import { getSailingsHref } from './hrefs';
import { SailingSkeletons } from './MissingChart';

/** Stands in for Sailing detail while its chart loads, or when the chart lacks the sailing. */
export function MissingSailing({ isLoading }: { isLoading: boolean }): ReactNode {
  const { isRefreshing } = useCatalogStatus();
  return (
    <Screen title="Sailing">
      {isLoading || isRefreshing ? (
        <SailingSkeletons heights={[200, 150, 320]} />
      ) : (
        <EmptyState
          icon="boat-outline"
          title="Sailing not found"
          message="It isn’t on any chart on this phone. The chart may have changed since you saw it."
          action={{ label: 'Browse sailings', onPress: () => router.dismissTo(getSailingsHref()) }}
        />
      )}
    </Screen>
  );
}
