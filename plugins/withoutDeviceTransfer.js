const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const withAndroidResource = require("./withAndroidResource");

const RULES = "data_extraction_rules";

function nameRules(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RULES}`;
  return manifest;
}

/** From Android 12 on, `allowBackup: false` alone does not keep the records from being copied off. */
module.exports = function withoutDeviceTransfer(config) {
  const withRules = withAndroidResource(config, { type: "xml", name: RULES });
  return withAndroidManifest(withRules, nameRules);
};
