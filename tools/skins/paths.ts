import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
export const DEFINITIONS_DIRECTORY = path.join(__dirname, "definitions");
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets/skins");
export const THUMBNAIL_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets/images/skins");
export const SAMPLE_TILES_PATH = path.join(PROJECT_DIRECTORY, "dev/sample/monaco.mbtiles");
