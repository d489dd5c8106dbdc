import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { getDepartureId, type Departure } from '@/lib/domain/catalog';
import { canSaveSailing, saveSailing } from '@/lib/domain/sailings/saved';
import { deleteRecord } from '@/lib/domain/snapshots/changes';
import { useIsPlus } from '@/lib/records/entitlement';
import { useRecords, useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';

interface SaveToggle {
  isSaved: boolean;
  toggleSave(): Promise<unknown>;
}

/** Past the free limit a save opens the Paywall, and is stored only after a purchase there. */
export function useSaveToggle(departure: Departure): SaveToggle {
  const { clock } = useServices();
  const saveChanges = useSaveChanges();
  const isPlus = useIsPlus();
  const id = getDepartureId(departure);
  const isSaved = useRecords((records) => records.savedSailings.some((save) => save.id === id));
  const canSave = useRecords((records) => canSaveSailing(records.savedSailings, isPlus));
  const pendingDeparture = useRef<Departure | null>(null);

  useEffect(() => {
    if (!isPlus || !pendingDeparture.current) return;
    void saveChanges(saveSailing(pendingDeparture.current, clock.getNow()));
    pendingDeparture.current = null;
  }, [isPlus, saveChanges, clock]);

  // Focus returns when the Paywall closes, which drops a save that no purchase has completed.
  useFocusEffect(
    useCallback(() => {
      pendingDeparture.current = null;
    }, []),
  );

  async function toggleSave(): Promise<unknown> {
    if (isSaved) return saveChanges(deleteRecord('savedSailings', id));
    if (canSave) return saveChanges(saveSailing(departure, clock.getNow()));
    pendingDeparture.current = departure;
    return router.navigate('/paywall?reason=save');
  }

  return { isSaved, toggleSave };
}
