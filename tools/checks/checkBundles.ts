import { readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { isDeepStrictEqual, parseArgs } from "node:util";

import { PROJECT_DIRECTORY } from "@/tools/shared/projectDirectory";
import { runCommand } from "@/tools/shared/runCommand";
import { runExpo } from "@/tools/shared/runExpo";

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist");
const PACKAGE_LIST_PATH = path.join(PROJECT_DIRECTORY, "tools/credits/bundledPackages.json");
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;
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

/** Returns the paths of the bundle's modules. */
function checkBundle(platform: string, { bundle, assets }: PlatformFiles): string[] {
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
  return sources;
}

/** The Credits screen is generated from the package list, so it must match the bundles. */
function checkPackageList(sources: string[], shouldUpdate: boolean): void {
  const directories = sources.flatMap(
    (source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );
  const packageList = [...new Set(directories)].sort();
  if (shouldUpdate) writeFileSync(PACKAGE_LIST_PATH, `${JSON.stringify(packageList, null, 2)}\n`);
  if (!isDeepStrictEqual(packageList, JSON.parse(readFileSync(PACKAGE_LIST_PATH, "utf8")))) {
    throw new Error(`${PACKAGE_LIST_PATH} is outdated; run \`npm run check:bundles -- --update\``);
  }
}

/** Exports the production entry for both platforms, and checks that it holds no stand-in. */
runCommand(async () => {
  const { values: flags } = parseArgs({ options: { update: { type: "boolean", default: false } } });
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
  const sources = PLATFORMS.flatMap((platform) => checkBundle(platform, fileMetadata[platform]));
  checkPackageList(sources, flags.update);
});
