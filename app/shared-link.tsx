import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { useReceiveLink } from '@/components/sailings/use-shared-links';
import { decodeRouteParam } from '@/lib/domain/route-param';
import { usePreferences } from '@/lib/records/hooks';

/** Hands a shared link to the browser, which checks for Plus before it applies the filters. */
export default function SharedLinkRoute(): ReactNode {
  const { link } = useLocalSearchParams();
  const hasOnboarded = usePreferences((preferences) => preferences.hasOnboarded);
  const receiveLink = useReceiveLink();

  useFocusEffect(
    useCallback(() => {
      receiveLink(decodeRouteParam(String(link)));
      router.dismissTo(hasOnboarded ? '/sailings' : '/onboarding');
    }, [link, hasOnboarded, receiveLink]),
  );
  return null;
}
