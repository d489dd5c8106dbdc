import type { PermissionStatus } from '@/lib/services/platform';
import { useServices } from '@/lib/services/services';

import { usePreferences, useSavePreferences } from './hooks';
import { useReconciler, useReconcileStatus } from './reconcile-context';

export interface NotificationPermission {
  /** Null until the OS has answered. It is read again on each foreground. */
  status: PermissionStatus | null;
  /** Shows the system prompt, then schedules what the answer allows. Never rejects. */
  request(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { errorReporter, notifier } = useServices();
  const reconciler = useReconciler();
  const osStatus = useReconcileStatus(({ permission }) => permission);
  const hasRequested = usePreferences((preferences) => preferences.hasRequestedNotifications);
  const savePreferences = useSavePreferences();

  async function requestPermission(): Promise<void> {
    await notifier.requestPermission();
    await reconciler.refresh();
    await savePreferences({ hasRequestedNotifications: true });
  }

  return {
    // Android reports `denied` also before the first request.
    status: osStatus === 'denied' && !hasRequested ? 'undetermined' : osStatus,
    request: () => requestPermission().catch(errorReporter.report),
  };
}
