import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

const APP_VERSION = '1.0.0';
const BLACK = '#000000';

const httpsUrlSchema = z.string().url().startsWith('https://');

/** The variables of a release build. docs/release.md describes each one. */
const releaseEnvironmentSchema = z.object({
  API_URL: httpsUrlSchema,
  PLUS_PRODUCT_ID: z.string(),
  TERMS_URL: httpsUrlSchema,
  PRIVACY_URL: httpsUrlSchema,
  IOS_BUNDLE_ID: z.string().regex(/^[\w-]+(\.[\w-]+)+$/, 'Expected a reverse-DNS name'),
  ANDROID_PACKAGE: z.string().regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'Expected a Java package name'),
  APPLE_TEAM_ID: z.string().regex(/^[A-Z0-9]{10}$/, 'Expected 10 capital letters or digits'),
  SENTRY_DSN: httpsUrlSchema.optional(),
  EAS_PROJECT_ID: z.string().uuid().optional(),
});

const { shape } = releaseEnvironmentSchema;

const developmentEnvironmentSchema = releaseEnvironmentSchema.extend({
  API_URL: z.string().url().default('http://localhost:5050'),
  PLUS_PRODUCT_ID: shape.PLUS_PRODUCT_ID.default('plus_yearly'),
  TERMS_URL: shape.TERMS_URL.default('https://example.com/terms'),
  PRIVACY_URL: shape.PRIVACY_URL.default('https://example.com/privacy'),
  IOS_BUNDLE_ID: shape.IOS_BUNDLE_ID.default('com.example.tidemark'),
  ANDROID_PACKAGE: shape.ANDROID_PACKAGE.default('com.example.tidemark'),
  APPLE_TEAM_ID: shape.APPLE_TEAM_ID.optional(),
});

type Environment = z.infer<typeof developmentEnvironmentSchema>;

/** The values that the app reads at run time through expo-constants. */
export interface BuildSettings {
  appVersion: string;
  androidPackage: string;
  apiUrl: string;
  plusProductId: string;
  termsUrl: string;
  privacyUrl: string;
  sentryDsn?: string;
}

function readEnvironment(): Environment {
  const isRelease = process.env.APP_VARIANT === 'release';
  const schema = isRelease ? releaseEnvironmentSchema : developmentEnvironmentSchema;
  const nonEmptyEntries = Object.entries(process.env).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${path[0]}: ${message}`);
  throw new Error(
    ['Missing or invalid environment variables (see docs/release.md):', ...lines].join('\n'),
  );
}

function createIosConfig(environment: Environment): ExpoConfig['ios'] {
  const appGroup = `group.${environment.IOS_BUNDLE_ID}`;
  const cloudContainer = `iCloud.${environment.IOS_BUNDLE_ID}`;
  return {
    bundleIdentifier: environment.IOS_BUNDLE_ID,
    appleTeamId: environment.APPLE_TEAM_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSSupportsLiveActivities: true },
    entitlements: {
      'com.apple.security.application-groups': [appGroup],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      // EAS copies this into the export options, without which an ad hoc export fails.
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-container-identifiers': [cloudContainer],
      'com.apple.developer.ubiquity-container-identifiers': [cloudContainer],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
      NSPrivacyCollectedDataTypes: environment.SENTRY_DSN
        ? [
            {
              NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
              NSPrivacyCollectedDataTypeLinked: false,
              NSPrivacyCollectedDataTypeTracking: false,
              NSPrivacyCollectedDataTypePurposes: [
                'NSPrivacyCollectedDataTypePurposeAppFunctionality',
              ],
            },
          ]
        : [],
    },
  };
}

function createAndroidConfig(environment: Environment): ExpoConfig['android'] {
  return {
    package: environment.ANDROID_PACKAGE,
    adaptiveIcon: {
      backgroundColor: BLACK,
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    },
    // Declared by the Expo template, expo-file-system and notifee, and not used by the app.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  };
}

function createPlugins(environment: Environment): ExpoConfig['plugins'] {
  return [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: BLACK },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Tidemark uses the camera to scan the offer code on your certificate.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    '@bacons/apple-targets',
    './plugins/with-android-resources',
    // Uploads source maps during a release build.
    ...(environment.SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ];
}

export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const environment = readEnvironment();
  const settings: BuildSettings = {
    appVersion: APP_VERSION,
    androidPackage: environment.ANDROID_PACKAGE,
    apiUrl: environment.API_URL,
    plusProductId: environment.PLUS_PRODUCT_ID,
    termsUrl: environment.TERMS_URL,
    privacyUrl: environment.PRIVACY_URL,
    sentryDsn: environment.SENTRY_DSN,
  };
  return {
    ...config,
    name: 'Tidemark',
    slug: 'tidemark',
    scheme: 'tidemark',
    version: APP_VERSION,
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BLACK,
    primaryColor: '#22D3EE',
    icon: './assets/images/icon.png',
    ios: createIosConfig(environment),
    android: createAndroidConfig(environment),
    plugins: createPlugins(environment),
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { settings, eas: { projectId: environment.EAS_PROJECT_ID } },
  };
}
