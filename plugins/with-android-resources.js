const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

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

/**
 * Adds the backup rules, and the status-bar icon that notifee looks up by name.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withBackupRules(withResourceFiles(config));
