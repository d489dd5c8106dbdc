import type { Timestamp } from '../dates';
import type { Draft, SyncedRecord } from '../records';
import {
  buildSnapshot,
  COLLECTION_NAMES,
  snapshotSchema,
  type CollectionName,
  type RecordOf,
  type Snapshot,
} from './snapshot';

export interface Change {
  collection: CollectionName;
  record: { id: string; isDeleted?: true };
}

/** Adds `record`, or replaces the one with its id. */
export function putRecord<Name extends CollectionName>(
  collection: Name,
  record: Draft<RecordOf<Name>> & { id: string },
): Change {
  return { collection, record };
}

export function deleteRecord(collection: CollectionName, id: string): Change {
  return { collection, record: { id, isDeleted: true } };
}

/** Returns a time above everything in `snapshot`, so that a slow clock never loses an edit. */
export function getNextTimestamp(snapshot: Snapshot, now: Timestamp): Timestamp {
  let latest = snapshot.resetAt;
  for (const name of COLLECTION_NAMES) {
    for (const { updatedAt } of snapshot[name]) latest = Math.max(latest, updatedAt);
  }
  return Math.max(now, latest + 1);
}

/** Throws for a record that breaks its schema, which would make the stored file unreadable. */
export function applyChanges(
  snapshot: Snapshot,
  changes: readonly Change[],
  now: Timestamp,
): Snapshot {
  const updatedAt = getNextTimestamp(snapshot, now);
  return buildSnapshot(snapshot.resetAt, (name) => {
    const existing: SyncedRecord[] = snapshot[name];
    const schema = snapshotSchema.shape[name].element;
    const changedById = new Map(
      changes
        .filter(({ collection }) => collection === name)
        .map(({ record }) => [record.id, schema.parse({ ...record, updatedAt })]),
    );
    if (changedById.size === 0) return existing;
    return [...existing.filter(({ id }) => !changedById.has(id)), ...changedById.values()];
  });
}
