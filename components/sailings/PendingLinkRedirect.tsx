import { router, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { usePreferences } from '@/lib/records/hooks';

import { useBrowserState } from './browser-store';

/** Onboarding ends on Cruises. A link that arrived before it continues to the browser. */
export function PendingLinkRedirect(): ReactNode {
  const hasNewLink = useBrowserState((state) => state.pendingLink?.hasOfferedPlus === false);
  const hasOnboarded = usePreferences((preferences) => preferences.hasOnboarded);
  const isOnCruises = usePathname() === '/';
  useEffect(() => {
    if (hasNewLink && hasOnboarded && isOnCruises) router.navigate('/sailings');
  }, [hasNewLink, hasOnboarded, isOnCruises]);
  return null;
}
