import { toCalendarDate, type Timestamp } from '../dates';
import type { SyncedRecord } from '../records';
import { applyChanges, type Change } from './changes';
import { mergeSnapshots } from './merge';
import {
  COLLECTION_NAMES,
  EMPTY_SNAPSHOT,
  isLive,
  buildSnapshot,
  type CollectionName,
  type Snapshot,
} from './snapshot';
import { serializeSnapshot } from './snapshot-file';
import { getVisibleRecords } from './visible-records';

export interface ImportCounts {
  /** Records that this phone lacks or has deleted. */
  addedCount: number;
  /** Records of which the backup has a later, different version. */
  updatedCount: number;
  unchangedCount: number;
}

export interface ImportPlan {
  counts: Record<CollectionName, ImportCounts>;
  changes: Change[];
}

/** Drops tombstones and hidden records. */
function getVisibleSnapshot(snapshot: Snapshot): Snapshot {
  const records = {
    ...getVisibleRecords(snapshot),
    savedOrders: snapshot.savedOrders.filter(isLive),
  };
  return buildSnapshot(0, (name) => records[name]);
}

/** A backup holds what the user sees and no deletions, so importing it never removes a record. */
export function createBackup(snapshot: Snapshot, now: Timestamp): { name: string; text: string } {
  return {
    name: `tidemark-backup-${toCalendarDate(now)}.json`,
    text: serializeSnapshot(getVisibleSnapshot(snapshot), now),
  };
}

function hasSameContent(a: SyncedRecord, b: SyncedRecord): boolean {
  return JSON.stringify({ ...a, updatedAt: 0 }) === JSON.stringify({ ...b, updatedAt: 0 });
}

function planCollection(
  stored: readonly SyncedRecord[],
  visible: readonly SyncedRecord[],
  imported: readonly SyncedRecord[],
): { added: SyncedRecord[]; updated: SyncedRecord[] } {
  const liveById = new Map(stored.filter(isLive).map((record) => [record.id, record]));
  const visibleIds = new Set(visible.map(({ id }) => id));
  const added: SyncedRecord[] = [];
  const updated: SyncedRecord[] = [];
  for (const record of imported) {
    // A record that its deleted cruise hides can still be later than the backup's version.
    const current = liveById.get(record.id);
    const latest = current && current.updatedAt >= record.updatedAt ? current : record;
    if (!current || !visibleIds.has(record.id)) added.push(latest);
    else if (!hasSameContent(latest, current)) updated.push(latest);
  }
  return { added, updated };
}

export function planImport(local: Snapshot, backup: Snapshot): ImportPlan {
  const visible = getVisibleSnapshot(local);
  // Merging into an empty snapshot reduces a repeated id to its latest version.
  const imported = getVisibleSnapshot(mergeSnapshots(EMPTY_SNAPSHOT, backup));
  const counts = {} as ImportPlan['counts'];
  const changes = COLLECTION_NAMES.flatMap((name) => {
    const { added, updated } = planCollection(local[name], visible[name], imported[name]);
    counts[name] = {
      addedCount: added.length,
      updatedCount: updated.length,
      unchangedCount: imported[name].length - added.length - updated.length,
    };
    return [...added, ...updated].map((record) => ({ collection: name, record }));
  });
  return { counts, changes };
}

/** The imported records get a new `updatedAt`, so that they also win on the user's other phones. */
export function importBackup(local: Snapshot, backup: Snapshot, now: Timestamp): Snapshot {
  return applyChanges(local, planImport(local, backup).changes, now);
}
