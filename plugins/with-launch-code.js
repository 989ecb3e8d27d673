const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()\n';

/** Runs `swiftCode` when the iOS app launches, before React Native starts. */
module.exports = function withLaunchCode(config, swiftCode) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(swiftCode)) return modConfig;
    if (!contents.includes(ANCHOR)) throw new Error(`AppDelegate.swift lacks "${ANCHOR.trim()}"`);
    modConfig.modResults.contents = contents.replace(ANCHOR, swiftCode + ANCHOR);
    return modConfig;
  });
};
