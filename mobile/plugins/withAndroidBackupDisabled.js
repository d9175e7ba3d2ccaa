const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const resourceName = 'data_extraction_rules';

async function copyRulesResource(mod) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    mod.modRequest.projectRoot,
  );
  await cp(
    path.join(__dirname, 'dataExtractionRules.xml'),
    path.join(resourceDirectory, 'xml', `${resourceName}.xml`),
  );
  return mod;
}

function referenceRulesResource(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${resourceName}`;
  return mod;
}

/** From Android 12, `allowBackup: false` stops cloud backup but not a device-to-device transfer. */
module.exports = function withAndroidBackupDisabled(config) {
  const configWithResource = withDangerousMod(config, ['android', copyRulesResource]);
  return withAndroidManifest(configWithResource, referenceRulesResource);
};
