const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// AsyncStorage's default of 6 MB is less than a full outbox and the kiosk's cache need.
const STORAGE_LIMIT_MB = '64';

// From Android 12, `allowBackup: false` stops cloud backups but not device-to-device transfer,
// which would clone a kiosk's pairing and outbox.
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

function withStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      STORAGE_LIMIT_MB,
    );
    return modConfig;
  });
}

function withExtractionRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      writeFileSync(join(directory, 'data_extraction_rules.xml'), EXTRACTION_RULES);
      return modConfig;
    },
  ]);
}

function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

module.exports = function withAndroidStorage(config) {
  return withPlugins(config, [
    withStorageLimit,
    withExtractionRulesFile,
    withExtractionRulesAttribute,
  ]);
};
