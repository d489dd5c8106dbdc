import { router, useSegments, type Href } from 'expo-router';

const TAB_ROUTE_PATTERN = /^\/(sailings)?(\?|$)/;

/** The returned function goes back to a tab, so that no second set of tabs stacks up. */
export function useOpenRoute(): (route: string) => void {
  // `router.canDismiss()` is false on a pushed screen that a link opened at launch.
  const isAboveTabs = useSegments()[0] !== '(tabs)';
  return (route) => {
    if (isAboveTabs && TAB_ROUTE_PATTERN.test(route)) router.dismissTo(route as Href);
    else router.navigate(route as Href);
  };
}
