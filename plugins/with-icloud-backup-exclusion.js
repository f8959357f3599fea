const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The database and the photos are in Documents. iOS has no Info.plist key that excludes it. */
const EXCLUSION_SWIFT = `    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`;

/** Makes the app delegate exclude Documents from iCloud backup at each launch. */
module.exports = function withICloudBackupExclusion(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    // mergeContents throws when the anchor is missing, so a changed template fails the prebuild.
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegateConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT,
      tag: 'icloud-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
};
