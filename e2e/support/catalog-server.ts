import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { expect } from '@playwright/test';

import { FLASK_ARGUMENTS, PYTHON } from '@/scripts/server-process';

const TEST_DATABASE_URL =
  process.env.TEST_DATABASE_URL || 'postgresql://postgres@127.0.0.1:5432/tidemark_test';

interface CatalogServerOptions {
  /** Appended to the test database's name, so that each server has its own. */
  databaseSuffix: string;
  prepareArguments: string[];
  importArguments?: string[];
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the real Flask server on a new PostgreSQL database. */
export async function startCatalogServer(options: CatalogServerOptions) {
  const databaseUrl = new URL(TEST_DATABASE_URL);
  databaseUrl.pathname += `_${options.databaseSuffix}`;
  const env = { ...process.env, DATABASE_URL: databaseUrl.href };

  const prepareCommand = ['dev/sample_flyers/prepare_database.py', '--reset'];
  execFileSync(PYTHON, [...prepareCommand, ...options.prepareArguments], { env, stdio: 'pipe' });
  if (options.importArguments) {
    execFileSync(PYTHON, [...FLASK_ARGUMENTS, 'catalog', 'import', ...options.importArguments], {
      env,
      stdio: 'pipe',
    });
  }

  const port = await findFreePort();
  const flask = spawn(PYTHON, [...FLASK_ARGUMENTS, 'run', '--port', String(port)], {
    env,
    stdio: 'ignore',
  });
  const apiUrl = `http://127.0.0.1:${port}`;
  await expect(async () => expect((await fetch(`${apiUrl}/health`)).ok).toBe(true)).toPass({
    timeout: 60_000,
  });
  return { apiUrl, stop: () => void flask.kill() };
}
