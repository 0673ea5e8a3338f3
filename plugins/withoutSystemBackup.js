const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_STATEMENT =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUSION_CODE = `    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }

`;

/**
 * Keeps the document directory out of iCloud and computer backups, as `allowBackup: false` does on Android.
 * They would otherwise hold the unencrypted photos of locked libraries.
 */
module.exports = function withoutSystemBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents, path } = modConfig.modResults;
    if (!contents.includes(LAUNCH_STATEMENT)) throw new Error(`LAUNCH_STATEMENT not found: path=${path}`);
    if (!contents.includes(EXCLUSION_CODE)) {
      modConfig.modResults.contents = contents.replace(
        LAUNCH_STATEMENT,
        `${EXCLUSION_CODE}${LAUNCH_STATEMENT}`,
      );
    }
    return modConfig;
  });
};
