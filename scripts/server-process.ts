import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** Relative to the repository root, where npm runs every script. */
export const PYTHON = 'server/.venv/bin/python';
export const FLASK_ARGUMENTS = ['-m', 'flask', '--app', 'tidemark'];

export const DEVELOPMENT_ENVIRONMENT = {
  ...process.env,
  DATABASE_URL: process.env.DATABASE_URL || 'postgresql://postgres@127.0.0.1:5432/tidemark',
};

/** Runs the server's Python, and exits with its status if it fails. */
export function runPython(pythonArguments: readonly string[], cwd = '.'): void {
  if (!existsSync(PYTHON)) {
    console.error('The server’s packages are not installed. Run: poetry -C server install');
    process.exit(1);
  }
  const { status } = spawnSync(path.resolve(PYTHON), pythonArguments, {
    cwd,
    env: DEVELOPMENT_ENVIRONMENT,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
