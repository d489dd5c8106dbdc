import type { Unsubscribe } from '@/lib/services/platform';

// On iOS, the event of the press that launched the app follows the initial notification by 1 s.
const DUPLICATE_WINDOW_MS = 3_000;

export interface PressDispatcher {
  dispatch(route: string): void;
  subscribe(listener: (route: string) => void): Unsubscribe;
}

/** Delivers a press once although several sources report it, and holds it until a subscription. */
export function createPressDispatcher(): PressDispatcher {
  const listeners = new Set<(route: string) => void>();
  let pendingRoute: string | null = null;
  let lastDelivery = { route: '', deliveredAt: 0 };

  function dispatch(route: string): void {
    if (listeners.size === 0) {
      pendingRoute = route;
      return;
    }
    pendingRoute = null;
    const elapsedMs = Math.abs(Date.now() - lastDelivery.deliveredAt);
    if (route === lastDelivery.route && elapsedMs < DUPLICATE_WINDOW_MS) return;

    lastDelivery = { route, deliveredAt: Date.now() };
    listeners.forEach((listener) => listener(route));
  }

  return {
    dispatch,
    subscribe(listener) {
      listeners.add(listener);
      if (pendingRoute !== null) dispatch(pendingRoute);
      return () => listeners.delete(listener);
    },
  };
}
