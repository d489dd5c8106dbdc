import { z } from 'zod';

import { parseJson, readSchemaVersion } from '@/lib/domain/snapshots/json';
import type { FileStore } from '@/lib/services/file-store';

import { removeFiles } from './remove-files';

export class NewerVersionError extends Error {
  constructor(path: string, schemaVersion: number) {
    super(`${path} has schemaVersion=${schemaVersion}, which is newer than this release reads`);
    this.name = 'NewerVersionError';
  }
}

export interface DocumentOptions<T> {
  /** The path without an extension, such as `records/records`. */
  path: string;
  schemaVersion: number;
  schema: z.ZodType<T, z.ZodTypeDef, unknown>;
  /** Other directories that hold copies of the content, which `removeOldCopies` empties. */
  copyDirectories?: readonly string[];
}

export interface LoadedDocument<T> {
  /** Null when no readable file exists. */
  value: T | null;
  hasDamagedFile: boolean;
}

export interface DocumentFile<T> {
  /** Writes nothing. Rejects with `NewerVersionError` for a file of a later release. */
  load(): Promise<LoadedDocument<T>>;
  /** Call `load` first, and do not overlap calls. */
  save(value: T): Promise<void>;
  /** Removes the previous version, damaged files and other copies. Do not overlap it with `save`. */
  removeOldCopies(): Promise<void>;
}

interface Slot {
  slotPath: string;
  sequence: number;
  /** Not validated yet. */
  data: unknown;
}

/** The directory that keeps the unreadable files of the document at `path`. */
export function getArchiveDirectory(path: string): string {
  return `${path}-damaged`;
}

/**
 * A JSON document that survives a kill during a write. File writes are not atomic, so saves
 * alternate between two slot files and a load takes the valid slot with the higher sequence.
 */
export function createDocumentFile<T>(
  fileStore: FileStore,
  { path, schemaVersion, schema, copyDirectories = [] }: DocumentOptions<T>,
): DocumentFile<T> {
  const envelopeSchema = z.object({
    schemaVersion: z.literal(schemaVersion),
    sequence: z.number().int(),
    data: z.unknown(),
  });
  const slotPaths = [`${path}.a.json`, `${path}.b.json`] as const;
  const archiveDirectory = getArchiveDirectory(path);
  let nextPath: string = slotPaths[0];
  let sequence = 0;
  let damagedPaths: string[] = [];

  function getOtherPath(slotPath: string): string {
    return slotPath === slotPaths[0] ? slotPaths[1] : slotPaths[0];
  }

  /** Resolves to the slots with a valid envelope, newest first, and marks the others as damaged. */
  async function readSlots(): Promise<Slot[]> {
    const slots: Slot[] = [];
    for (const slotPath of slotPaths) {
      const text = await fileStore.readText(slotPath);
      if (text === null) continue;

      const json = parseJson(text);
      const fileVersion = readSchemaVersion(json) ?? schemaVersion;
      if (fileVersion > schemaVersion) throw new NewerVersionError(slotPath, fileVersion);

      const envelope = envelopeSchema.safeParse(json).data;
      if (envelope) slots.push({ slotPath, sequence: envelope.sequence, data: envelope.data });
      else damagedPaths.push(slotPath);
    }
    return slots.sort((a, b) => b.sequence - a.sequence);
  }

  async function archiveDamagedSlot(slotPath: string): Promise<void> {
    const text = await fileStore.readText(slotPath);
    if (text === null) return;
    const archiveCount = (await fileStore.listNames(archiveDirectory)).length;
    await fileStore.writeText(`${archiveDirectory}/${archiveCount + 1}.txt`, text);
    await fileStore.remove(slotPath);
  }

  return {
    async load() {
      damagedPaths = [];
      // Validation is the slow step of a launch, so the older slot gets it only as a fallback.
      for (const slot of await readSlots()) {
        const result = schema.safeParse(slot.data);
        if (result.success) {
          sequence = slot.sequence;
          nextPath = getOtherPath(slot.slotPath);
          return { value: result.data, hasDamagedFile: damagedPaths.length > 0 };
        }
        damagedPaths.push(slot.slotPath);
      }
      return { value: null, hasDamagedFile: damagedPaths.length > 0 };
    },

    async save(value) {
      for (const slotPath of damagedPaths) await archiveDamagedSlot(slotPath);
      damagedPaths = [];

      const text = JSON.stringify({ schemaVersion, sequence: sequence + 1, data: value });
      try {
        await fileStore.writeText(nextPath, text);
      } catch (error) {
        // The truncated slot holds only this failed save, so it must not load as damaged.
        await fileStore.remove(nextPath);
        throw error;
      }
      sequence += 1;
      nextPath = getOtherPath(nextPath);
    },

    async removeOldCopies() {
      await fileStore.remove(nextPath);
      for (const directory of [archiveDirectory, ...copyDirectories])
        await removeFiles(fileStore, directory);
    },
  };
}
