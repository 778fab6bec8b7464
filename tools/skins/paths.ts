import path from "node:path";

import { PROJECT_DIRECTORY } from "@/tools/shared/projectDirectory";

export const DEFINITIONS_DIRECTORY = path.join(__dirname, "definitions");
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets/skins");
export const CATALOG_OUTPUT_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  "assets/generated/skin-catalog",
);
/** Holds the bundled and the catalog skins in one layout, for `skins:render` and `skins:images`. */
export const RENDER_OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets/generated/skin-render");
export const THUMBNAIL_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets/images/skins");
export const SAMPLE_TILES_PATH = path.join(PROJECT_DIRECTORY, "dev/sample/monaco.mbtiles");

export function getThumbnailPath(lookId: string): string {
  return path.join(THUMBNAIL_DIRECTORY, `${lookId}.jpg`);
}
