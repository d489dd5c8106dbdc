import type { Certificate, Records, SavedSailing } from '../records';
import { isLive, type Snapshot } from './snapshot';

/** Saves that the stored order does not list yet follow it, oldest first. */
function getOrderedSaves(snapshot: Snapshot): SavedSailing[] {
  const departureIds = snapshot.savedOrders.find(isLive)?.departureIds ?? [];
  const indexById = new Map(departureIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: SavedSailing): number => indexById.get(id) ?? departureIds.length;
  return snapshot.savedSailings
    .filter(isLive)
    .sort((a, b) => getIndex(a) - getIndex(b) || a.savedAt - b.savedAt);
}

/** A certificate written after its cruise was deleted stays visible, because it has real value. */
function getVisibleCertificates(snapshot: Snapshot): Certificate[] {
  const deletedAtByCruiseId = new Map(
    snapshot.cruises
      .filter((cruise) => !isLive(cruise))
      .map(({ id, updatedAt }) => [id, updatedAt]),
  );
  return snapshot.certificates
    .filter(isLive)
    .filter(({ cruiseId, updatedAt }) => updatedAt > (deletedAtByCruiseId.get(cruiseId) ?? -1));
}

export function getVisibleRecords(snapshot: Snapshot): Records {
  const cruises = snapshot.cruises.filter(isLive);
  const cruiseIds = new Set(cruises.map(({ id }) => id));
  const hasCruise = ({ cruiseId }: { cruiseId: string }): boolean => cruiseIds.has(cruiseId);
  return {
    cruises,
    pointEntries: snapshot.pointEntries.filter(isLive).filter(hasCruise),
    certificates: getVisibleCertificates(snapshot),
    checklistItems: snapshot.checklistItems.filter(isLive).filter(hasCruise),
    savedSailings: getOrderedSaves(snapshot),
  };
}
