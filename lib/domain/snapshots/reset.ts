import type { Timestamp } from '../dates';
import { applyChanges, getNextTimestamp, putRecord } from './changes';
import { buildSnapshot, isLive, type Snapshot } from './snapshot';

/**
 * "Delete all data". Each tombstone keeps the `updatedAt` of the version that it replaces and wins
 * the tie, so it deletes exactly what this phone has seen. A cutoff time would also delete what
 * the user enters later on an offline phone whose clock is behind this one.
 */
export function resetSnapshot(snapshot: Snapshot, now: Timestamp): Snapshot {
  return buildSnapshot(getNextTimestamp(snapshot, now), (name) =>
    snapshot[name].map(({ id, updatedAt }) => ({ id, updatedAt, isDeleted: true })),
  );
}

/**
 * When `merged` brings a reset from another phone, keeps each cruise of `local` that has a record
 * which the reset did not see. Without its cruise, that record would be hidden.
 */
export function keepCruisesInUse(local: Snapshot, merged: Snapshot, now: Timestamp): Snapshot {
  if (merged.resetAt === local.resetAt) return merged;

  const childRecords = [
    ...merged.pointEntries.filter(isLive),
    ...merged.certificates.filter(isLive),
    ...merged.checklistItems.filter(isLive),
  ];
  const usedIds = new Set(childRecords.map(({ cruiseId }) => cruiseId));
  const liveIds = new Set(merged.cruises.filter(isLive).map(({ id }) => id));
  const changes = local.cruises
    .filter(isLive)
    .filter(({ id }) => usedIds.has(id) && !liveIds.has(id))
    .map((cruise) => putRecord('cruises', cruise));
  return applyChanges(merged, changes, now);
}
