import type { Href } from 'expo-router';

import type { OptionFilterKey } from '@/lib/domain/sailings/filter-set';
import type { PointsParams } from '@/lib/domain/sailings/points-source';
import { encodeRouteParam } from '@/lib/domain/route-param';
import { MAX_LINK_LENGTH } from '@/lib/domain/sailings/shared-link';

/** Open it with `router.dismissTo` from a pushed screen, so that no second set of tabs stacks up. */
export function getSailingsHref(params: PointsParams = {}): Href {
  return { pathname: '/sailings', params };
}

export function getSailingHref(sailingId: string, params: PointsParams = {}): Href {
  return { pathname: '/sailings/[sailingId]', params: { ...params, sailingId } };
}

export function getSavedHref(params: PointsParams = {}): Href {
  return { pathname: '/saved', params };
}

export function getFilterHref(filter: OptionFilterKey, params: PointsParams): Href {
  return { pathname: '/sailing-filter', params: { ...params, filter } };
}

export function getPointsSourceHref(params: PointsParams): Href {
  return { pathname: '/whose-points', params };
}

/** A `url` that is too long is cut one character past the limit, where it is still refused. */
export function getSharedLinkPath(url: string): string {
  return `/shared-link?link=${encodeRouteParam(url.slice(0, MAX_LINK_LENGTH + 1))}`;
}
