import { getSharedLinkPath } from '@/components/sailings/hrefs';
import { parseSharedLink } from '@/lib/domain/sailings/shared-link';

/** Receives each incoming URL before the router parses it. It must not throw. */
export function redirectSystemPath({ path }: { path: string }): string {
  return parseSharedLink(path).status === 'not_a_link' ? path : getSharedLinkPath(path);
}
