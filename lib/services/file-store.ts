/** The copies that the share sheet hands to other apps. The system can purge them. */
export const EXPORT_DIRECTORY = 'exports';

/**
 * Text files in the app's private storage. Paths are relative, such as `records/records.a.json`.
 * The system backs up `records/`; `catalog/` and `device/` stay on the device.
 */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Creates missing directories. Not atomic: a failure can leave a truncated file. */
  writeText(path: string, text: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(path: string): Promise<void>;
  /** Resolves to the file names in `directory`, or to none when it does not exist. */
  listNames(directory: string): Promise<string[]>;
}
