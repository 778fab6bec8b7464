import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { type AndroidConfig, XML } from "expo/config-plugins";

/** The manifests that Gradle merges into a release build. */
const MANIFEST_PATHS = [
  "src/main/AndroidManifest.xml",
  "src/main/AndroidManifestNew.xml",
  "src/release/AndroidManifest.xml",
];

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

function runAutolinking<Result>(command: string, projectDirectory: string): Result {
  const args = [require.resolve("expo/bin/autolinking"), command, "--platform=android", "--json"];
  return JSON.parse(
    execFileSync(process.execPath, args, { cwd: projectDirectory, encoding: "utf8" }),
  );
}

export function getLibraryDirectories(projectDirectory: string): string[] {
  const { modules } = runAutolinking<ExpoModules>("resolve", projectDirectory);
  const { dependencies } = runAutolinking<ReactNativeModules>(
    "react-native-config",
    projectDirectory,
  );
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}

/** Resolves with the permissions that the autolinked libraries declare in their own manifests. */
export async function readLibraryPermissions(projectDirectory: string): Promise<string[]> {
  const manifests = await Promise.all(
    getLibraryDirectories(projectDirectory)
      .flatMap((directory) => MANIFEST_PATHS.map((file) => path.join(directory, file)))
      .filter((file) => existsSync(file))
      .map((file) => XML.readXMLAsync({ path: file })),
  );
  return (manifests as AndroidConfig.Manifest.AndroidManifest[])
    .flatMap(({ manifest }) => [
      ...(manifest["uses-permission"] ?? []),
      ...(manifest["uses-permission-sdk-23"] ?? []),
    ])
    .map(({ $ }) => $["android:name"]);
}
