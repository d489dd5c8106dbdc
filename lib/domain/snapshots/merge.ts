import type { SyncedRecord } from '../records';
import { buildSnapshot, COLLECTION_NAMES, isLive, type Snapshot } from './snapshot';

/** A total order on the versions of one record: by time, then deletion, then content. */
function isLaterVersion(candidate: SyncedRecord, current: SyncedRecord): boolean {
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  if (isLive(candidate) !== isLive(current)) return isLive(current);
  return JSON.stringify(candidate) > JSON.stringify(current);
}

function mergeRecords(
  local: readonly SyncedRecord[],
  remote: readonly SyncedRecord[],
): readonly SyncedRecord[] {
  const recordById = new Map(local.map((record) => [record.id, record]));
  let hasChanged = false;
  for (const record of remote) {
    const current = recordById.get(record.id);
    if (current && (current === record || !isLaterVersion(record, current))) continue;
    recordById.set(record.id, record);
    hasChanged = true;
  }
  return hasChanged ? [...recordById.values()] : local;
}

/**
 * Keeps the latest version of each record. Apart from array order it is commutative, associative
 * and idempotent. Returns `local` itself when `remote` adds nothing.
 */
export function mergeSnapshots(local: Snapshot, remote: Snapshot): Snapshot {
  const resetAt = Math.max(local.resetAt, remote.resetAt);
  const merged = buildSnapshot(resetAt, (name) => mergeRecords(local[name], remote[name]));
  const isUnchanged =
    resetAt === local.resetAt && COLLECTION_NAMES.every((name) => merged[name] === local[name]);
  return isUnchanged ? local : merged;
}
