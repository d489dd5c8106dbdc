export const MAX_SNAPSHOT_BYTES = 20_000_000;

export type SyncUnavailableReason = 'signed_out' | 'no_directory' | 'access_lost' | 'timeout';

export class SyncUnavailableError extends Error {
  constructor(readonly reason: SyncUnavailableReason) {
    super(`Sync directory is unavailable: reason=${reason}`);
    this.name = 'SyncUnavailableError';
  }
}

export type SnapshotFile = { name: string; isOwn: boolean } & (
  { status: 'ready'; text: string } | { status: 'downloading' } | { status: 'oversized' }
);

/** The user's cloud directory, in which each installation writes one snapshot file. */
export interface SyncStore {
  /** `icloud` needs no setup; `directory` needs `chooseDirectory` once. */
  kind: 'icloud' | 'directory';
  /** Rejects with `SyncUnavailableError`; an unavailable directory is never reported as empty. */
  read(): Promise<SnapshotFile[]>;
  /** Replaces this installation's snapshot file. */
  write(snapshotText: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Present when `kind` is `directory`. Resolves to false when the user cancels the picker. */
  chooseDirectory?(): Promise<boolean>;
}
