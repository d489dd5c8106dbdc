import { z } from 'zod';

import type { Timestamp } from '../dates';
import {
  certificateSchema,
  checklistItemSchema,
  cruiseSchema,
  pointEntrySchema,
  savedOrderSchema,
  savedSailingSchema,
  syncedRecordSchema,
  timestampSchema,
  type SyncedRecord,
} from '../records';

export const SCHEMA_VERSION = 1;

const tombstoneSchema = syncedRecordSchema.extend({ isDeleted: z.literal(true) });

/** Every synced record, with a tombstone in place of each deleted one. */
export const snapshotSchema = z.object({
  /** The time of the last "Delete all data", or 0. It marks the reset; tombstones carry it out. */
  resetAt: timestampSchema,
  cruises: z.array(cruiseSchema.or(tombstoneSchema)),
  pointEntries: z.array(pointEntrySchema.or(tombstoneSchema)),
  certificates: z.array(certificateSchema.or(tombstoneSchema)),
  checklistItems: z.array(checklistItemSchema.or(tombstoneSchema)),
  savedSailings: z.array(savedSailingSchema.or(tombstoneSchema)),
  savedOrders: z.array(savedOrderSchema.or(tombstoneSchema)),
});

export type Tombstone = z.infer<typeof tombstoneSchema>;
export type Snapshot = z.infer<typeof snapshotSchema>;
export type CollectionName = Exclude<keyof Snapshot, 'resetAt'>;
export type RecordOf<Name extends CollectionName> = Exclude<Snapshot[Name][number], Tombstone>;

export const EMPTY_SNAPSHOT: Snapshot = {
  resetAt: 0,
  cruises: [],
  pointEntries: [],
  certificates: [],
  checklistItems: [],
  savedSailings: [],
  savedOrders: [],
};

export const COLLECTION_NAMES = Object.keys(EMPTY_SNAPSHOT).filter(
  (key) => key !== 'resetAt',
) as CollectionName[];

export function isLive<T extends object>(record: T | Tombstone): record is T {
  return !('isDeleted' in record);
}

/** Builds a snapshot from one call of `getRecords` per collection, which must keep its type. */
export function buildSnapshot(
  resetAt: Timestamp,
  getRecords: (name: CollectionName) => readonly SyncedRecord[],
): Snapshot {
  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getRecords(name)]));
  return { resetAt, ...collections } as Snapshot;
}
