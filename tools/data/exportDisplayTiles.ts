import type { MapDataWriter } from "./createMapDataWriter";
import { getCoverageBounds } from "./getCoverageBounds";
import { readMbtiles } from "./readMbtiles";

const TILES_PER_PROGRESS_REPORT = 10_000;

interface DisplayExportOptions {
  tilesPath: string;
  scratchDirectory: string;
  writer: MapDataWriter;
  reportProgress: (message: string) => void;
}

export function exportDisplayTiles(options: DisplayExportOptions): Promise<void> {
  const { tilesPath, scratchDirectory, writer, reportProgress } = options;
  const index = writer.indexes.display;
  reportProgress(`display: exporting ${tilesPath}`);

  return readMbtiles(tilesPath, scratchDirectory, async ({ bounds, tiles }) => {
    for (const { tile, bytes, compressedSize } of tiles) {
      writer.writeDisplayTile(tile, bytes, compressedSize);
      if (index.tileCount % TILES_PER_PROGRESS_REPORT === 0) {
        reportProgress(`display: exported ${index.tileCount} tiles`);
      }
    }
    writer.writeDisplayCoverage(bounds ?? getCoverageBounds(index.getTiles()));
  });
}
