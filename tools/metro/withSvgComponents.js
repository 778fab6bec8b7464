/** Makes Metro compile imported `.svg` files to react-native-svg components. */
function withSvgComponents(config) {
  config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== "svg");
  config.resolver.sourceExts.push("svg");
  return config;
}

module.exports = { withSvgComponents };
