import { existsSync } from "node:fs";
import { cp } from "node:fs/promises";
import path from "node:path";

import { SKIN_CATALOG_PATH } from "@/src/features/skins/catalog/skinCatalogSchema";

import { CATALOG_OUTPUT_DIRECTORY } from "./paths";

/** The entry of a map data directory that holds the catalog and its skins. */
export const SKIN_CATALOG_DIRECTORY_NAME = path.dirname(SKIN_CATALOG_PATH);

/** Copies the catalog that `npm run skins:build` wrote into a map data directory. */
export async function copySkinCatalog(mapDataDirectory: string): Promise<void> {
  const sourceDirectory = path.join(CATALOG_OUTPUT_DIRECTORY, SKIN_CATALOG_DIRECTORY_NAME);
  if (!existsSync(sourceDirectory)) {
    throw new Error(`The skin catalog ${sourceDirectory} is missing; run "npm run skins:build"`);
  }
  await cp(sourceDirectory, path.join(mapDataDirectory, SKIN_CATALOG_DIRECTORY_NAME), {
    recursive: true,
  });
}
