const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const exclusions = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${exclusions}</cloud-backup>
  <device-transfer>${exclusions}</device-transfer>
</data-extraction-rules>
`;

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

// From Android 12, allowBackup=false no longer stops phone-to-phone transfer.
function pointToExtractionRules(config) {
  AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$['android:dataExtractionRules'] = '@xml/nothing_leaves';
  return config;
}

async function writeExtractionRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'nothing_leaves.xml'), EXTRACTION_RULES);
  return config;
}

module.exports = (config) =>
  withPlugins(config, [
    [withEntitlementsPlist, removePushEntitlement],
    [withAndroidManifest, pointToExtractionRules],
    [withDangerousMod, ['android', writeExtractionRules]],
  ]);
