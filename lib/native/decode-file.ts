import type { File } from 'expo-file-system';

/** Replaces invalid UTF-8 with U+FFFD. On iOS, `File.text` rejects such a file instead. */
export async function decodeFile(file: File): Promise<string> {
  return new TextDecoder().decode(await file.bytes());
}
