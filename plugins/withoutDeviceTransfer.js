const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

function writeRules(config) {
  const resourceDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(resourceDirectory, { recursive: true });
  writeFileSync(path.join(resourceDirectory, 'data_extraction_rules.xml'), RULES);
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** From Android 12, `allowBackup: false` no longer stops a device-to-device transfer of app data. */
module.exports = function withoutDeviceTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRules]), referenceRules);
};
