import type { Manifest } from "@/src/api/formats/manifest";
import type { DataLayer } from "@/src/services/types/mapData.types";
import { copySkinCatalog } from "@/tools/skins/copySkinCatalog";

import { createMapDataWriter } from "./createMapDataWriter";
import { exportDisplayTiles } from "./exportDisplayTiles";
import { buildDetailsTiles } from "./knowledgeBase/buildDetailsTiles";
import type { KnowledgeBaseOptions } from "./knowledgeBase/downloadKnowledgeBase";
import type { LayerBuildContext } from "./layerBuild.types";
import { writeOutputDirectory } from "./outputDirectory";
import { buildPlaceTiles } from "./places/buildPlaceTiles";
import { buildRoutingTiles } from "./routing/buildRoutingTiles";

export interface BuildOptions {
  extractPath: string;
  outputDirectory: string;
  /** An OpenMapTiles-schema MBTiles file. Without it, the build has no display tiles. */
  tilesPath?: string;
  /** Without it, the build has no descriptions or images. */
  knowledgeBase?: Pick<KnowledgeBaseOptions, "apiUrl" | "cacheDirectory" | "contact">;
  reportProgress?: (message: string) => void;
}

/** Builds a map data directory. On failure, `outputDirectory` stays as it was. */
export function buildMapData(options: BuildOptions): Promise<Manifest> {
  const { extractPath, tilesPath, knowledgeBase, reportProgress = () => undefined } = options;

  return writeOutputDirectory(options.outputDirectory, async (stagingDirectory) => {
    const writer = createMapDataWriter(stagingDirectory);
    const createContext = (layer: DataLayer): LayerBuildContext => ({
      extractPath,
      writeTile: async (tile, bytes) => writer.writeDataTile({ ...tile, layer }, bytes),
      reportProgress: (message) => reportProgress(`${layer}: ${message}`),
    });

    await copySkinCatalog(stagingDirectory);
    if (tilesPath !== undefined) {
      await exportDisplayTiles({
        tilesPath,
        scratchDirectory: stagingDirectory,
        writer,
        reportProgress,
      });
    }
    await buildRoutingTiles(createContext("routing"));
    const links = await buildPlaceTiles(createContext("places"));
    if (knowledgeBase) await buildDetailsTiles(createContext("details"), links, knowledgeBase);

    if (writer.indexes.routing.tileCount + writer.indexes.places.tileCount === 0) {
      throw new Error(`The extract ${extractPath} holds no roads and no places`);
    }
    for (const [layer, { tileCount, totalSize }] of Object.entries(writer.indexes)) {
      reportProgress(`${layer}: ${tileCount} tiles, ${(totalSize / 1e6).toFixed(2)} MB`);
    }
    return writer.finishBuild();
  });
}
