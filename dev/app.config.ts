import type { ExpoConfig } from "expo/config";

// The slug and scheme match the root project, whose development build opens this one.
const config: ExpoConfig = {
  name: "Wanderglyph",
  slug: "wanderglyph",
  scheme: "wanderglyph",
  version: "1.0.0",
  platforms: ["ios", "android", "web"],
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
};

export default config;
