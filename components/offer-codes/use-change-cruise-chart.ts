import type { Cruise } from '@/lib/domain/records';
import { putRecord } from '@/lib/domain/snapshots/changes';
import { useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';

/** The returned function asks first if `next` loses the confirmed code, and resolves to true once saved. */
export function useChangeCruiseChart(cruise: Cruise): (next: Cruise) => Promise<boolean> {
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  return async (next) => {
    const losesCode = cruise.offerCode !== null && next.offerCode === null;
    const canSave =
      !losesCode ||
      (await dialogs.confirm({
        title: 'Clear your confirmed tier?',
        message: `Your offer code ${cruise.offerCode} belongs to another chart, so changing charts clears it from this cruise.`,
        confirmLabel: 'Change chart',
      }));
    return canSave && saveChanges(putRecord('cruises', next));
  };
}
