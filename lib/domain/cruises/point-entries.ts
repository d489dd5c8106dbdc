import { z } from 'zod';

import type { Timestamp } from '../dates';
import type { PointEntry } from '../records';
import { noteFieldSchema, pointsFieldSchema } from './points-input';

export const pointEntryFormSchema = z.object({ balance: pointsFieldSchema, note: noteFieldSchema });

export type PointEntryFields = z.output<typeof pointEntryFormSchema>;

/** Orders entries oldest first. */
export function compareEntries(a: PointEntry, b: PointEntry): number {
  return a.loggedAt - b.loggedAt || a.updatedAt - b.updatedAt;
}

/** Returns the entries of one cruise, oldest first. */
export function getCruiseEntries(entries: readonly PointEntry[], cruiseId: string): PointEntry[] {
  return entries.filter((entry) => entry.cruiseId === cruiseId).sort(compareEntries);
}

/** A new entry must be the latest of `entries`, even if this phone's clock is behind. */
export function getNextLoggedAt(entries: readonly PointEntry[], now: Timestamp): Timestamp {
  return Math.max(now, (entries.at(-1)?.loggedAt ?? 0) + 1);
}

/** Returns the entry before `entry` in `entries`, or the last one when `entry` is new. */
export function findPreviousEntry(
  entries: readonly PointEntry[],
  entry: PointEntry | undefined,
): PointEntry | undefined {
  return entry ? entries[entries.findIndex(({ id }) => id === entry.id) - 1] : entries.at(-1);
}

/** True only for the first balance above `pointsLimit`, so that the limit is mentioned once. */
export function isFirstAboveLimit(
  entries: readonly PointEntry[],
  balance: number,
  pointsLimit: number,
): boolean {
  return balance > pointsLimit && entries.every((entry) => entry.balance <= pointsLimit);
}
