const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const { withBrowserAssets } = require("./server/withBrowserAssets");
const { withSvgComponents } = require("../tools/metro/withSvgComponents");

const config = withSvgComponents(getDefaultConfig(__dirname));

config.watchFolders = [path.join(__dirname, "..")];
config.resolver.blockList = [config.resolver.blockList, /[\\/]dev[\\/]\.cache[\\/]/].flat();
// expo-sqlite loads a WebAssembly build of SQLite in the browser.
config.resolver.assetExts.push("wasm");
config.server.enhanceMiddleware = withBrowserAssets;

module.exports = config;
