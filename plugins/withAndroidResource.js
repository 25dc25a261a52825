const fs = require("node:fs/promises");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

/** Copies `name`.xml from this folder into the Android project, as the resource `@type/name`. */
module.exports = function withAndroidResource(config, { type, name }) {
  async function copy(mod) {
    const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res", type);
    await fs.mkdir(folder, { recursive: true });
    await fs.copyFile(path.join(__dirname, `${name}.xml`), path.join(folder, `${name}.xml`));
    return mod;
  }

  return withDangerousMod(config, ["android", copy]);
};
