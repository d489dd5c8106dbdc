import type { ConfigContext } from 'expo/config';

import createConfig from '@/app.config';
import { RELEASE_ENVIRONMENT } from '@/scripts/native/support';

function loadConfig(environment: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', environment as NodeJS.ProcessEnv);
  return createConfig({ config: {} } as ConfigContext);
}

afterEach(() => jest.restoreAllMocks());

test('a development build needs no environment variable', () => {
  expect(loadConfig({})).toMatchObject({
    ios: { bundleIdentifier: 'com.example.tidemark' },
    extra: { settings: { apiUrl: 'http://localhost:5050', sentryDsn: undefined } },
  });
});

test('a release build takes its identifiers and URLs from the environment', () => {
  expect(loadConfig(RELEASE_ENVIRONMENT)).toMatchObject({
    ios: { bundleIdentifier: 'com.example.release', appleTeamId: 'ABCDE12345' },
    android: { package: 'com.example.release' },
    extra: { settings: { apiUrl: 'https://api.example.com', plusProductId: 'plus_yearly' } },
  });
});

test('a release build names every missing variable at once', () => {
  expect(() => loadConfig({ APP_VARIANT: 'release' })).toThrow(
    [
      'Missing or invalid environment variables (see docs/release.md):',
      '  API_URL: Required',
      '  PLUS_PRODUCT_ID: Required',
      '  TERMS_URL: Required',
      '  PRIVACY_URL: Required',
      '  IOS_BUNDLE_ID: Required',
      '  ANDROID_PACKAGE: Required',
      '  APPLE_TEAM_ID: Required',
    ].join('\n'),
  );
});

test.each([
  ['PLUS_PRODUCT_ID', ''],
  ['API_URL', 'http://api.example.com'],
  ['TERMS_URL', 'terms'],
  ['IOS_BUNDLE_ID', 'tidemark'],
  ['ANDROID_PACKAGE', 'com.example.tide-mark'],
  ['APPLE_TEAM_ID', 'Tidemark LLC'],
])('a release build rejects %s=%p', (name, value) => {
  expect(() => loadConfig({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(`  ${name}: `);
});

test('a release build without a Sentry DSN declares no collected data', () => {
  const config = loadConfig({ ...RELEASE_ENVIRONMENT, SENTRY_DSN: undefined });

  expect(config.ios?.privacyManifests?.NSPrivacyCollectedDataTypes).toEqual([]);
});
