const withLaunchCode = require('./with-launch-code');

// src/platform/device-downloads.ts uses the same directory.
const EXCLUSION_CODE = `    var downloadsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("downloads", isDirectory: true)
    var downloadsValues = URLResourceValues()
    downloadsValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: downloadsUrl, withIntermediateDirectories: true)
    try? downloadsUrl.setResourceValues(downloadsValues)

`;

/** Keeps downloads out of the iCloud backup. expo-file-system has no API for that. */
module.exports = function withDownloadsExcludedFromBackup(config) {
  return withLaunchCode(config, EXCLUSION_CODE);
};
