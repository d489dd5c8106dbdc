import { useEffect, useState, type ReactNode } from 'react';

import { useCatalog } from '@/lib/catalog/hooks';
import { useServices } from '@/lib/services/services';
import { useToday } from '@/lib/services/time';

import { usePreferences, useRecords } from './hooks';
import { createReconciler } from './reconcile';
import { ReconcilerContext } from './reconcile-context';

/** Keeps the reminders and the lock screen in step with the records, catalog, settings and date. */
export function ReconcileProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [reconciler] = useState(() => createReconciler(services));
  const records = useRecords((allRecords) => allRecords);
  const catalog = useCatalog();
  const disabledReminderKinds = usePreferences((preferences) => preferences.disabledReminderKinds);
  const isLockScreenEnabled = usePreferences((preferences) => preferences.isLockScreenEnabled);
  const today = useToday();

  // `today` is a dependency so that local midnight starts a run.
  useEffect(() => {
    void reconciler.update({ records, catalog, disabledReminderKinds, isLockScreenEnabled });
  }, [reconciler, records, catalog, disabledReminderKinds, isLockScreenEnabled, today]);

  useEffect(() => services.lifecycle.onForeground(reconciler.refresh), [services, reconciler]);

  return <ReconcilerContext value={reconciler}>{children}</ReconcilerContext>;
}
