import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useCatalog, type ChartSailings } from '@/lib/catalog/hooks';
import { formatNumber } from '@/lib/domain/format';
import type { FilterSet } from '@/lib/domain/sailings/filter-set';
import {
  createSharedLink,
  dropUnknownValues,
  extractSharedLink,
  MAX_LINK_LENGTH,
  parseSharedLink,
} from '@/lib/domain/sailings/shared-link';
import { useIsPlus } from '@/lib/records/entitlement';
import { useServices } from '@/lib/services/services';

import { useBrowserState, useSetBrowserState } from './browser-store';

const LINK_PROBLEMS = {
  not_a_link: 'Copy a message that holds a Tidemark link, then try again.',
  too_long: `A link can be ${formatNumber(MAX_LINK_LENGTH)} characters at most. Ask for a new one.`,
};

/** Returns a function that queues the shared link in `text`, or tells the user why it cannot. */
export function useReceiveLink(): (text: string) => void {
  const { dialogs } = useServices();
  const setBrowserState = useSetBrowserState();
  return (text) => {
    const result = parseSharedLink(text);
    if (result.status === 'valid') {
      setBrowserState({ pendingLink: { url: extractSharedLink(text), hasOfferedPlus: false } });
    } else {
      dialogs.alert('No link to open', LINK_PROBLEMS[result.status]);
    }
  };
}

export function usePasteLink(): () => Promise<void> {
  const { sharing, errorReporter } = useServices();
  const receiveLink = useReceiveLink();
  return async () => {
    const text = await sharing.readClipboard().catch(errorReporter.report);
    receiveLink(text ?? '');
  };
}

/** Applies a queued link for a Plus user, and offers Plus once to anyone else. */
export function useApplyPendingLink(chartSailings: ChartSailings): void {
  const pendingLink = useBrowserState((state) => state.pendingLink);
  const setBrowserState = useSetBrowserState();
  const { ships } = useCatalog();
  const isPlus = useIsPlus();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!pendingLink || !isPlus || chartSailings.status === 'loading') return;
    const link = parseSharedLink(pendingLink.url);
    if (link.status !== 'valid') return setBrowserState({ pendingLink: null });
    const { filters, ignoredValues } =
      chartSailings.status === 'ready'
        ? dropUnknownValues(link, ships, chartSailings.sailings)
        : link;
    setBrowserState({ filters, ignoredValues, pendingLink: null });
  }, [pendingLink, isPlus, chartSailings, ships, setBrowserState]);

  useEffect(() => {
    if (!pendingLink || pendingLink.hasOfferedPlus || isPlus || !isFocused) return;
    setBrowserState({ pendingLink: { ...pendingLink, hasOfferedPlus: true } });
    router.navigate('/paywall?reason=link');
  }, [pendingLink, isPlus, isFocused, setBrowserState]);
}

/** Returns a function that shares `filters` as a link, or opens the Paywall for a free user. */
export function useShareFilters(): (filters: FilterSet, description: string) => Promise<void> {
  const { sharing, dialogs, errorReporter } = useServices();
  const isPlus = useIsPlus();
  return async (filters, description) => {
    if (!isPlus) return router.navigate('/paywall?reason=share');
    const message = `${description}\n\nOpen or paste this link in Tidemark:\n${createSharedLink(filters)}`;
    await sharing.shareText(message).catch((error: unknown) => {
      errorReporter.report(error);
      dialogs.alert('Couldn’t share', 'The share sheet didn’t open. Try again.');
    });
  };
}
