import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findFiles, PROJECT_ROOT, runPackageCommand, runInTemporaryDirectory } from './support';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\//;

// Hermes' compiler is distributed for x86-64 only on Linux.
const HAS_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function formatMegabytes(files: string[]): string {
  const byteCount = files.reduce((sum, file) => sum + statSync(file).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sourceMaps = findFiles(path.join(outputDirectory, '_expo/static/js', platform), '.map');
  const sources = sourceMaps.flatMap<string>(
    (file) => JSON.parse(readFileSync(file, 'utf8')).sources,
  );
  // Proves that the paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
  assert.ok(
    sources.includes('/lib/native/services.ts'),
    `The ${platform} source map does not list /lib/native/services.ts`,
  );
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.equal(
    developmentSources.length,
    0,
    `The ${platform} bundle contains development modules:\n${developmentSources.join('\n')}`,
  );

  const size = formatMegabytes(sourceMaps.map((file) => file.replace(/\.map$/, '')));
  const format = HAS_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  console.log(`  ${platform}: ${sources.length} modules, ${size} of ${format}`);
}

export function checkBundles(): Promise<void> {
  return runInTemporaryDirectory((outputDirectory) => {
    const args = [
      ...['export', '--source-maps', '--output-dir', outputDirectory],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(HAS_BYTECODE ? [] : ['--no-bytecode']),
    ];
    runPackageCommand('expo', args, PROJECT_ROOT);
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);

    const assets = findFiles(path.join(outputDirectory, 'assets'), '');
    console.log(`  assets of both platforms: ${assets.length} files, ${formatMegabytes(assets)}`);
  });
}
