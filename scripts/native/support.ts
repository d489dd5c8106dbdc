import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** A complete release environment, so that the checks cover the configuration that ships. */
export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  API_URL: 'https://api.example.com',
  PLUS_PRODUCT_ID: 'plus_yearly',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  IOS_BUNDLE_ID: 'com.example.release',
  ANDROID_PACKAGE: 'com.example.release',
  APPLE_TEAM_ID: 'ABCDE12345',
  SENTRY_DSN: 'https://key@sentry.example.com/1',
};

/** Runs an installed package's command and returns its standard output. */
export function runPackageCommand(command: string, args: string[], cwd: string): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', command), args, {
    cwd,
    env: { ...process.env, ...RELEASE_ENVIRONMENT, CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 64 * 1024 * 1024,
  });
}

export async function runInTemporaryDirectory(
  run: (directory: string) => Promise<void> | void,
): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'tidemark-'));
  try {
    await run(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns the absolute paths of the files under `directory` whose names end with `extension`. */
export function findFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => path.join(directory, file));
}
