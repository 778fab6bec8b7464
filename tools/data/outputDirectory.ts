import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, readFile, rename, rm, rmdir, stat } from "node:fs/promises";
import path from "node:path";

import { MAP_DATA_FORMAT } from "@/src/api/formats/manifest";
import { BUILD_PARENT_DIRECTORIES, MANIFEST_PATH, PACK_STYLE_PATH } from "@/src/api/formats/paths";
import { SKIN_CATALOG_DIRECTORY_NAME } from "@/tools/skins/copySkinCatalog";

const STAGING_PREFIX = ".staging-";
/** A build replaces these entries of the output directory, and leaves every other entry alone. */
const GENERATED_ENTRIES = [
  ...BUILD_PARENT_DIRECTORIES,
  SKIN_CATALOG_DIRECTORY_NAME,
  "tiles",
  PACK_STYLE_PATH,
];

/**
 * Has `writeFiles` fill a staging directory, then moves the result into `outputDirectory`. When
 * `writeFiles` rejects, `outputDirectory` stays as it was.
 */
export async function writeOutputDirectory<Result>(
  outputDirectory: string,
  writeFiles: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  await checkOutputDirectory(outputDirectory);
  const isNewDirectory = !existsSync(outputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  try {
    // Staging inside the output directory keeps every rename on one file system.
    const stagingDirectory = await mkdtemp(path.join(outputDirectory, STAGING_PREFIX));
    const result = await writeFiles(stagingDirectory);
    await publishStagedFiles(stagingDirectory, outputDirectory);
    return result;
  } finally {
    await removeUnfinishedOutput(outputDirectory, isNewDirectory);
  }
}

/** Removes every staging directory, and `directory` itself if it is new and then empty. */
export async function removeUnfinishedOutput(directory: string, isNewDirectory: boolean) {
  const names = await readdir(directory).catch(() => null);
  if (!names) return;
  const stagingNames = names.filter((name) => name.startsWith(STAGING_PREFIX));
  for (const name of stagingNames) await rm(path.join(directory, name), { recursive: true });
  if (isNewDirectory && stagingNames.length === names.length) await rmdir(directory);
}

async function checkOutputDirectory(directory: string): Promise<void> {
  if (!existsSync(directory)) return;
  if (!(await stat(directory)).isDirectory()) {
    throw new Error(`The output path ${directory} is not a directory`);
  }
  const isEmpty = (await readdir(directory)).every((name) => name.startsWith("."));
  if (!isEmpty && !(await hasManifest(directory))) {
    throw new Error(
      `The output directory ${directory} is not empty and holds no map data; ` +
        "choose a new or empty directory",
    );
  }
}

/** Accepts every format version, so that a build can replace an older or newer one. */
async function hasManifest(directory: string): Promise<boolean> {
  try {
    const text = await readFile(path.join(directory, MANIFEST_PATH), "utf8");
    return JSON.parse(text).format === MAP_DATA_FORMAT;
  } catch {
    return false;
  }
}

/** Only renames, with the manifest last. The replaced entries end up in `stagingDirectory`. */
async function publishStagedFiles(stagingDirectory: string, outputDirectory: string) {
  for (const name of GENERATED_ENTRIES) {
    const stagedPath = path.join(stagingDirectory, name);
    const outputPath = path.join(outputDirectory, name);
    if (existsSync(outputPath)) await rename(outputPath, `${stagedPath}.replaced`);
    if (existsSync(stagedPath)) await rename(stagedPath, outputPath);
  }
  await rename(
    path.join(stagingDirectory, MANIFEST_PATH),
    path.join(outputDirectory, MANIFEST_PATH),
  );
}
