import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { FileStore } from '@/lib/services/file-store';
import {
  MAX_SNAPSHOT_BYTES,
  SyncUnavailableError,
  type SnapshotFile,
  type SyncUnavailableReason,
} from '@/lib/services/sync-store';

import { getErrorCode } from './error-code';

const INSTALLATION_ID_PATH = 'device/installation-id';

const REASONS_BY_ERROR_CODE = new Map<unknown, SyncUnavailableReason>([
  ['ERR_SIGNED_OUT', 'signed_out'],
  ['ERR_ACCESS_LOST', 'access_lost'],
  ['ERR_TIMEOUT', 'timeout'],
]);

/** A rejection handler that turns the native modules' error codes into `SyncUnavailableError`. */
export function rethrowSyncError(error: unknown): never {
  const reason = REASONS_BY_ERROR_CODE.get(getErrorCode(error));
  throw reason ? new SyncUnavailableError(reason) : error;
}

/** Creates the id on first use. `device/` is not backed up, so a restored phone gets a new one. */
export async function loadInstallationId(fileStore: FileStore): Promise<string> {
  const storedId = z
    .string()
    .uuid()
    .safeParse(await fileStore.readText(INSTALLATION_ID_PATH));
  if (storedId.success) return storedId.data;

  const installationId = randomUUID();
  await fileStore.writeText(INSTALLATION_ID_PATH, installationId);
  return installationId;
}

export async function readSnapshotFile(
  { name, isOwn, byteCount }: { name: string; isOwn: boolean; byteCount: number },
  readText: () => Promise<string>,
): Promise<SnapshotFile> {
  if (byteCount > MAX_SNAPSHOT_BYTES) return { name, isOwn, status: 'oversized' };
  return { name, isOwn, status: 'ready', text: await readText() };
}
