const { getDefaultConfig } = require("expo/metro-config");
const { require: requireTypeScript } = require("tsx/cjs/api");

const { withSvgComponents } = require("./tools/metro/withSvgComponents");

const { parseMapDataUrl } = requireTypeScript("./src/api/parseMapDataUrl.ts", __filename);

// Fails the bundling of the production entry, instead of its first launch.
parseMapDataUrl(process.env.EXPO_PUBLIC_MAP_DATA_URL);

module.exports = withSvgComponents(getDefaultConfig(__dirname));
