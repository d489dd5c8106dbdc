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

/** Escapes non-ASCII characters: iOS refuses to read a file that ends inside a UTF-8 sequence. */
export function stringifyAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Reads the version alone, since the rest of a newer file has an unknown shape. */
export function readSchemaVersion(json: unknown): number | undefined {
  return versionSchema.safeParse(json).data?.schemaVersion;
}
