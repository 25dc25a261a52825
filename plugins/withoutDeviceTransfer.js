const fs = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RULES = "data_extraction_rules";

async function copyRules(mod) {
  const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await fs.mkdir(folder, { recursive: true });
  await fs.copyFile(path.join(__dirname, `${RULES}.xml`), path.join(folder, `${RULES}.xml`));
  return mod;
}

function nameRules(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RULES}`;
  return manifest;
}

/** From Android 12 on, `allowBackup: false` alone does not keep the records from being copied off. */
module.exports = function withoutDeviceTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ["android", copyRules]), nameRules);
};
