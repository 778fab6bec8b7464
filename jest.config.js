const iosPreset = require("jest-expo/ios/jest-preset");

const ES_MODULE_PACKAGES = [
  "@mapbox",
  "@rapideditor",
  "d3-.*",
  "flatqueue",
  "internmap",
  "osm-pbf-parser-node",
  "p-limit",
  "pbf",
  "potpack",
  "yocto-queue",
].join("|");

const NATIVE_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@gorhom",
  "@maplibre",
  "standard-navigation",
].join("|");

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/(ios|android|dist|dev/\\.cache)/"],
};

/** `*.test.ts`: logic that needs neither React Native nor a native module. */
const nodeProject = {
  ...sharedConfig,
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["**/*.test.ts"],
  // React Native's Babel preset lowers async functions and classes, which is slow and needless here.
  transform: { "\\.[cm]?[jt]sx?$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
};

/** `*.test.tsx`: components and native adapters, once per platform. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": "babel-jest" },
    setupFilesAfterEnv: ["<rootDir>/test/support/setupNativeMocks.ts"],
    moduleNameMapper: {
      "\\.svg$": "<rootDir>/test/support/SvgMock.tsx",
      ...iosPreset.moduleNameMapper,
      ...sharedConfig.moduleNameMapper,
    },
    transformIgnorePatterns: [`node_modules/(?!(${NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})/)`],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject("ios"), createPlatformProject("android")],
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: "100%",
  testTimeout: 60_000,
};
