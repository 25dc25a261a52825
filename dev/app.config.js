const { name, slug, scheme, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  expo: { name, slug, scheme, userInterfaceStyle, platforms: ["ios", "android", "web"] },
};
