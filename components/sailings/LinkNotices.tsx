import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { describeIgnoredValues } from '@/lib/domain/sailings/shared-link';
import { useIsPlus } from '@/lib/records/entitlement';

import { useBrowserState, useSetBrowserState } from './browser-store';

/** Says that a shared link waits for Plus, or what was left out of the last one. */
export function LinkNotices(): ReactNode {
  const hasPendingLink = useBrowserState((state) => state.pendingLink !== null);
  const ignoredValues = useBrowserState((state) => state.ignoredValues);
  const setBrowserState = useSetBrowserState();
  const isPlus = useIsPlus();

  if (hasPendingLink && !isPlus) {
    return (
      <Banner
        tone="warning"
        icon="link"
        title="A shared link is waiting"
        message="Plus opens it with the sender’s filters. Setting filters yourself is always free."
        action={{ label: 'Open with Plus', onPress: () => router.navigate('/paywall?reason=link') }}
        onDismiss={() => setBrowserState({ pendingLink: null })}
      />
    );
  }
  if (ignoredValues.length === 0) return null;
  return (
    <Banner
      title="Part of the link was left out"
      message={describeIgnoredValues(ignoredValues)}
      onDismiss={() => setBrowserState({ ignoredValues: [] })}
    />
  );
}
