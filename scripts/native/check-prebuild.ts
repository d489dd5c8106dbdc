import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import {
  PROJECT_ROOT,
  RELEASE_ENVIRONMENT,
  runPackageCommand,
  runInTemporaryDirectory,
} from './support';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];

const { IOS_BUNDLE_ID } = RELEASE_ENVIRONMENT;

// expo-dev-client adds the second one, with a build phase that removes it from a release.
const EXPECTED_USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

// Those declared in source. Binary libraries add the others that docs/release.md lists.
const EXPECTED_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'];
const UNUSED_NOTIFEE_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'FOREGROUND_SERVICE',
  'SCHEDULE_EXACT_ALARM',
];

const EXPECTED_MODULES = {
  apple: ['BillingModule', 'CloudDriveModule', 'LockScreenModule'],
  android: ['tidemark.billing.BillingModule', 'tidemark.cloudsync.DocumentTreeModule'],
};

/** Ignores white space, so that a fragment can span the lines of a property list. */
function assertFileContains(file: string, fragments: string[]): void {
  const text = readFileSync(file, 'utf8').replace(/\s/g, '');
  for (const fragment of fragments) {
    assert.ok(text.includes(fragment.replace(/\s/g, '')), `${file} lacks ${fragment}`);
  }
}

function formatPlistArray(key: string, value: string): string {
  return `<key>${key}</key><array><string>${value}</string></array>`;
}

function checkIosProject(iosDirectory: string): void {
  const appGroup = formatPlistArray(
    'com.apple.security.application-groups',
    `group.${IOS_BUNDLE_ID}`,
  );
  const container = `iCloud.${IOS_BUNDLE_ID}`;
  const expectedFragments = {
    'Tidemark/Tidemark.entitlements': [
      appGroup,
      formatPlistArray('com.apple.developer.icloud-services', 'CloudDocuments'),
      '<key>com.apple.developer.icloud-container-environment</key><string>Production</string>',
      formatPlistArray('com.apple.developer.icloud-container-identifiers', container),
      formatPlistArray('com.apple.developer.ubiquity-container-identifiers', container),
    ],
    '.targets/TidemarkWidget/generated.entitlements': [appGroup],
    'Tidemark/Info.plist': ['<key>NSSupportsLiveActivities</key><true/>'],
    'Tidemark/PrivacyInfo.xcprivacy': ['1C8F.1', 'NSPrivacyCollectedDataTypeCrashData'],
    'Tidemark.xcodeproj/project.pbxproj': [
      'TidemarkWidget.appex in Embed Foundation Extensions',
      `PRODUCT_BUNDLE_IDENTIFIER = ${IOS_BUNDLE_ID}.widget;`,
    ],
  };
  for (const [file, fragments] of Object.entries(expectedFragments)) {
    assertFileContains(path.join(iosDirectory, file), fragments);
  }

  const infoPlist = readFileSync(path.join(iosDirectory, 'Tidemark/Info.plist'), 'utf8');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_USAGE_KEYS);
}

function checkAndroidResources(mainDirectory: string): void {
  assertFileContains(path.join(mainDirectory, 'AndroidManifest.xml'), [
    'android:allowBackup="true"',
    'android:fullBackupContent="@xml/backup_rules"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ]);
  for (const name of ['backup_rules', 'data_extraction_rules']) {
    const file = path.join(mainDirectory, `res/xml/${name}.xml`);
    assertFileContains(file, ['<include domain="file" path="records/" />']);
  }
  assertFileContains(path.join(mainDirectory, 'res/values/styles.xml'), ['name="colorAccent"']);
  const icon = path.join(mainDirectory, 'res/drawable-xxxhdpi/ic_notification.png');
  assert.ok(existsSync(icon), `${icon} does not exist`);
}

function runAutolinking(projectDirectory: string, command: string, platform: string): string {
  const args = [command, '--platform', platform, '--json'];
  return runPackageCommand('expo-modules-autolinking', args, projectDirectory);
}

/** Merges the permissions of the app's manifest and its libraries' manifests, as Gradle does. */
async function checkAndroidPermissions(projectDirectory: string): Promise<void> {
  const linkingOutput = ['resolve', 'react-native-config']
    .map((command) => runAutolinking(projectDirectory, command, 'android'))
    .join('');
  const libraryDirectories = [...linkingOutput.matchAll(/"sourceDir":"([^"]+)"/g)].flatMap(
    ([, directory]) => directory ?? [],
  );
  const manifests = await Promise.all(
    [path.join(projectDirectory, 'android/app'), ...libraryDirectories]
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );

  const declared = new Set<string>();
  const removed = new Set<string>();
  for (const { $ } of manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? [])) {
    const name = $['android:name'].replace('android.permission.', '');
    ($['tools:node'] === 'remove' ? removed : declared).add(name);
  }
  assert.deepEqual([...declared].filter((name) => !removed.has(name)).sort(), EXPECTED_PERMISSIONS);
  for (const name of UNUSED_NOTIFEE_PERMISSIONS) {
    assert.ok(removed.has(name), `android.blockedPermissions lacks ${name}`);
  }
}

function checkAutolinking(projectDirectory: string): void {
  for (const [platform, moduleNames] of Object.entries(EXPECTED_MODULES)) {
    const output = runAutolinking(projectDirectory, 'resolve', platform);
    for (const name of moduleNames) {
      assert.ok(output.includes(`"${name}"`), `${name} is not autolinked on ${platform}`);
    }
  }
}

/** Runs on a copy of the project, because prebuild writes to the directory that it runs in. */
export function checkPrebuild(): Promise<void> {
  return runInTemporaryDirectory(async (directory) => {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
    runPackageCommand('expo', ['prebuild', '--no-install'], directory);

    checkIosProject(path.join(directory, 'ios'));
    checkAndroidResources(path.join(directory, 'android/app/src/main'));
    await checkAndroidPermissions(directory);
    checkAutolinking(directory);
  });
}
