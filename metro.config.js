const { getDefaultConfig } = require("expo/metro-config");

const { withSvgComponents } = require("./tools/metro/withSvgComponents");

module.exports = withSvgComponents(getDefaultConfig(__dirname));
