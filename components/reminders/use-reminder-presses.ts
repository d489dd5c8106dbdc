import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/lib/services/services';

/** Opens the screen of a pressed notification. Call it in the component that renders the navigator. */
export function useReminderPresses(): void {
  const { notifier } = useServices();
  useEffect(() => notifier.onPress((route) => router.navigate(route as Href)), [notifier]);
}
