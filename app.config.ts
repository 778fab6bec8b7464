import type { ExpoConfig } from "expo/config";

import permissionTexts from "./locales/en.json";
import widgetConfig from "./src/constant/widget.json";

const APPLICATION_ID = "app.wanderglyph";
const BRAND_COLOR = "#1A3A6B";

const WIDGET_DESCRIPTION = "A mini-map of where you are, in your current skin.";

/** Each code is the reason that Apple defines for that use of the API. */
const ACCESSED_API_REASONS = {
  // The app's own defaults, and the widget's timeline in the app group.
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1", "1C8F.1"],
  // Files in the app's containers, and a file that the user has picked.
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1", "3B52.1"],
  // Checking the free space before a download, and showing it.
  NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1", "85F4.1"],
  // React Native's timers.
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
};

function createAndroidWidget(size: "small" | "medium") {
  const isSmall = size === "small";
  return {
    name: widgetConfig.androidNames[size],
    label: isSmall ? "Mini-map" : "Wide mini-map",
    description: WIDGET_DESCRIPTION,
    previewImage: `./assets/images/widget-${size}.png`,
    minWidth: isSmall ? "110dp" : "250dp",
    minHeight: "110dp",
    targetCellWidth: isSmall ? 2 : 4,
    targetCellHeight: 2,
    resizeMode: "horizontal|vertical",
    // The shortest period that Android allows. The app pushes the updates in between.
    updatePeriodMillis: 30 * 60_000,
  };
}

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
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      backgroundImage: "./assets/icons/adaptive-background.png",
      monochromeImage: "./assets/icons/adaptive-monochrome.png",
    },
    permissions: [
      // Shows the location service's notification on Android 13 and later.
      "android.permission.POST_NOTIFICATIONS",
      // expo-task-manager schedules persisted jobs, which Android rejects without this permission.
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ],
    // The template and libraries declare these, or a store SDK would. The app needs none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.gms.permission.AD_ID",
    ],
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
        // Never shown. App Store Connect requires it, because expo-location links Core Motion.
        motionUsagePermission: permissionTexts.ios.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/icons/notification.png",
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    "./plugins/withBackupExclusion",
    "./plugins/withWidgetPrivacy",
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APPLICATION_ID}.widget`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: widgetConfig.iosName,
            displayName: "Mini-map",
            description: WIDGET_DESCRIPTION,
            ios: {
              supportedFamilies: ["systemSmall", "systemMedium"],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      "react-native-android-widget",
      { widgets: [createAndroidWidget("small"), createAndroidWidget("medium")] },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
