import path from "node:path";

import { buildMapData } from "@/tools/data/buildMapData";

const DEV_DIRECTORY = path.join(__dirname, "..");

export const SAMPLE_MAP_DATA_DIRECTORY = path.join(DEV_DIRECTORY, ".cache/map-data");

/** Replaces any earlier build, which may have an outdated format. */
export async function buildSampleMapData(): Promise<void> {
  await buildMapData({
    extractPath: path.join(DEV_DIRECTORY, "sample/monaco.osm.pbf"),
    tilesPath: path.join(DEV_DIRECTORY, "sample/monaco.mbtiles"),
    outputDirectory: SAMPLE_MAP_DATA_DIRECTORY,
  });
}
