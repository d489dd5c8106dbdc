import { z } from 'zod';

import type { Timestamp } from '../dates';
import { timestampSchema } from '../records';
import { parseJson, readSchemaVersion } from './json';
import { SCHEMA_VERSION, snapshotSchema, type Snapshot } from './snapshot';

const APP_NAME = 'tidemark';

const headerSchema = z.object({ app: z.literal(APP_NAME) });

const fileSchema = headerSchema.extend({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema.optional(),
  data: snapshotSchema,
});

export type ParsedSnapshotFile =
  | { status: 'valid'; snapshot: Snapshot; exportedAt: Timestamp | null }
  | { status: 'not_json' | 'other_app' | 'newer' }
  /** `path` leads to the first value that breaks the schema. */
  | { status: 'invalid'; path: readonly (string | number)[] };

/** The text of a sync file or, with `exportedAt`, of a backup. */
export function serializeSnapshot(snapshot: Snapshot, exportedAt?: Timestamp): string {
  const file = { app: APP_NAME, schemaVersion: SCHEMA_VERSION, exportedAt, data: snapshot };
  return JSON.stringify(file);
}

/** Accepts the whole file or none of it. */
export function parseSnapshotFile(text: string): ParsedSnapshotFile {
  const json = parseJson(text);
  if (json === undefined) return { status: 'not_json' };
  if (!headerSchema.safeParse(json).success) return { status: 'other_app' };
  if ((readSchemaVersion(json) ?? 0) > SCHEMA_VERSION) return { status: 'newer' };

  const { data: file, error } = fileSchema.safeParse(json);
  if (!file) return { status: 'invalid', path: error.issues[0]?.path ?? [] };
  return { status: 'valid', snapshot: file.data, exportedAt: file.exportedAt ?? null };
}
