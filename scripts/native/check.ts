// Every check of the phone builds that needs neither Xcode nor the Android SDK.
// Usage: tsx scripts/native/check.ts [sources] [prebuild] [bundles]

import { checkBundles } from './check-bundles';
import { checkPrebuild } from './check-prebuild';
import { checkSources } from './check-sources';

const CHECKS = new Map([
  ['sources', checkSources],
  ['prebuild', checkPrebuild],
  ['bundles', checkBundles],
]);

async function runChecks(names: string[]): Promise<void> {
  for (const name of names) {
    try {
      const check = CHECKS.get(name);
      if (!check)
        throw new Error(`Unknown check. Expected one of: ${[...CHECKS.keys()].join(', ')}`);
      await check();
      console.log(`passed: ${name}`);
    } catch (error) {
      console.error(`FAILED: ${name}\n${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

const requestedNames = process.argv.slice(2);
void runChecks(requestedNames.length > 0 ? requestedNames : [...CHECKS.keys()]);
