import type { ExpoConfig } from "expo/config";

import permissionTexts from "./locales/en.json";

const APPLICATION_ID = "app.wanderglyph";
const BRAND_COLOR = "#1A3A6B";

const config: ExpoConfig = {
  name: "Wanderglyph",
  slug: "wanderglyph",
  scheme: "wanderglyph",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/icon.png",
  locales: { en: "./locales/en.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Voice prompts play while the screen is locked.
    infoPlist: { UIBackgroundModes: ["audio"] },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      backgroundImage: "./assets/icons/adaptive-background.png",
      monochromeImage: "./assets/icons/adaptive-monochrome.png",
    },
    // expo-task-manager schedules persisted jobs, which Android rejects without this permission.
    permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
  },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-sqlite",
    "@maplibre/maplibre-react-native",
    "./plugins/withSkinAssets",
    [
      "expo-splash-screen",
      { image: "./assets/icons/splash.png", imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          permissionTexts.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
