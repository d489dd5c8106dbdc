import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/lib/services/services';

import { useOpenRoute } from './use-open-route';

/** Opens the screen of a pressed notification. Call it in the component that renders the navigator. */
export function useReminderPresses(): void {
  const { notifier } = useServices();
  const openRoute = useOpenRoute();
  const handlePress = useEffectEvent((route: string) => openRoute(route));
  useEffect(() => notifier.onPress((route) => handlePress(route)), [notifier]);
}
