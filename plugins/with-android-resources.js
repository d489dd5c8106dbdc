const { cp } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withDangerousMod,
} = require('expo/config-plugins');

/** Destinations under res/, by source path. */
const RESOURCES = {
  'plugins/backup-rules': 'xml',
  'assets/images/notification-icon.png': 'drawable-xxxhdpi/ic_notification.png',
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withResourceFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      for (const [source, destination] of Object.entries(RESOURCES)) {
        await cp(path.join(projectRoot, source), path.join(resourceDirectory, destination), {
          recursive: true,
        });
      }
      return modConfig;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withBackupRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withAccentColor(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
}

/**
 * Adds the backup rules, the status-bar icon that notifee looks up by name, and the accent color of
 * the system's dialogs and text cursors.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withAccentColor(withBackupRules(withResourceFiles(config)));
