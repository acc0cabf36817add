const path = require('node:path');
const { getConfig } = require('expo/config');

// Icons and plugins apply when the development build is made, from the repository root.
const { name, slug, scheme, version, platforms, userInterfaceStyle } = getConfig(
  path.resolve(__dirname, '../..'),
  { skipPlugins: true },
).exp;

module.exports = { name, slug, scheme, version, platforms, userInterfaceStyle };
