const path = require("node:path");
const { getConfig } = require("expo/config");

// The native project is built from the repository root. Metro needs only the app's identity.
const { exp } = getConfig(path.join(__dirname, "../.."), { skipPlugins: true });
const { name, slug, version, scheme, platforms, userInterfaceStyle } = exp;

module.exports = { name, slug, version, scheme, platforms, userInterfaceStyle };
