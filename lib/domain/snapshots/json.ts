import { z } from 'zod';

const versionSchema = z.object({ schemaVersion: z.number() });

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    // `trim` also removes the byte order mark that some editors add.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

/** Reads the version alone, since the rest of a newer file has an unknown shape. */
export function readSchemaVersion(json: unknown): number | undefined {
  return versionSchema.safeParse(json).data?.schemaVersion;
}
