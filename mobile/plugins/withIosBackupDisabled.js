const { withAppDelegate } = require('expo/config-plugins');

const launchReturnStatement =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const exclusionStatements = `var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentsURL.setResourceValues(backupValues)`;

/**
 * Excludes the Documents directory, which holds unsent attachments, from backups at each launch.
 * AsyncStorage excludes its own directory, and iOS never backs up caches.
 */
module.exports = function withIosBackupDisabled(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(exclusionStatements)) return mod;
    if (!contents.includes(launchReturnStatement)) {
      throw new Error(`AppDelegate.swift does not contain "${launchReturnStatement}"`);
    }
    mod.modResults.contents = contents.replace(
      launchReturnStatement,
      `${exclusionStatements}\n\n    ${launchReturnStatement}`,
    );
    return mod;
  });
};
