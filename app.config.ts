import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.wanderglyph";

const config: ExpoConfig = {
  name: "Wanderglyph",
  slug: "wanderglyph",
  scheme: "wanderglyph",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  plugins: ["expo-router", "expo-font", "expo-sqlite", "@maplibre/maplibre-react-native"],
  experiments: { typedRoutes: true },
};

export default config;
