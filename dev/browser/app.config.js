const path = require("node:path");
const { getConfig } = require("expo/config");

const { name, slug, version } = getConfig(path.join(__dirname, "../.."), { skipPlugins: true }).exp;

module.exports = {
  name,
  slug,
  version,
  platforms: ["web"],
  web: { bundler: "metro", output: "single", favicon: "../../assets/images/logo.png" },
};
