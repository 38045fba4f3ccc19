const { name, slug, version, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  ios: { supportsTablet: true },
  web: { favicon: "../assets/app/favicon.png" },
};
