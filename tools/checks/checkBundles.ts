import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runCommand } from "@/tools/shared/runCommand";
import { runExpo } from "@/tools/shared/runExpo";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist");
const PLATFORMS = ["ios", "android"] as const;
const APP_SOURCE = "/src/AppRoot.tsx";
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(bench|dev|test|tools)\/|\/node_modules\/(maplibre-gl|react-native-web)\/|\.test\.tsx?$/;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function formatTotalSize(relativePaths: string[]): string {
  const sizes = [...new Set(relativePaths)].map(
    (relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
  );
  return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(1)} MB`;
}

function checkBundle(platform: string, { bundle, assets }: PlatformFiles): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`The ${platform} source map lacks ${APP_SOURCE}; its path format has changed`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${forbiddenSources.join(", ")}`,
    );
  }

  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${sources.length} modules, bundle ${formatTotalSize([bundle])}, assets ${assetSize}`,
  );
}

/** Exports the production entry for both platforms, and checks that it holds no stand-in. */
runCommand(async () => {
  const platformFlags = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler in React Native's package has no build for Linux on Arm.
  const bytecodeFlags =
    process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  await runExpo(["export", ...platformFlags, ...bytecodeFlags, "--source-maps"], {
    cwd: PROJECT_DIRECTORY,
    env: { EXPO_PUBLIC_MAP_DATA_URL: "https://map-data.example" },
  });

  const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformFiles> }>(
    "metadata.json",
  );
  for (const platform of PLATFORMS) checkBundle(platform, fileMetadata[platform]);
});
