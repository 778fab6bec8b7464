import type { IndexedLayer } from "@/src/api/formats/paths";
import type { Bounds } from "@/src/types/geo.types";

import { getDataRanges, getPackBounds, type RegionIndex } from "./regionIndex";
import { getRangesAtAllZooms, type TileRange, visitRowRuns } from "./tileSelection";

/** The tiles that a finished download stores. */
export interface RegionContent {
  index: RegionIndex;
  displayRanges: TileRange[];
  dataRanges: TileRange[];
}

export function getRegionContent(index: RegionIndex, bounds: Bounds): RegionContent {
  return {
    index,
    displayRanges: getPackBounds(index, bounds).flatMap(getRangesAtAllZooms),
    dataRanges: getDataRanges(bounds),
  };
}

/** A display tile has one URL in all builds, whereas each build has its own data tiles. */
function getStoredRanges(content: RegionContent, layer: IndexedLayer, buildId: string) {
  if (layer === "display") return content.displayRanges;
  return content.index.buildId === buildId ? content.dataRanges : [];
}

/** Returns the size in bytes of the files of `content` that any of `others` also stores. */
export function measureOverlap(content: RegionContent, others: readonly RegionContent[]): number {
  const { buildId, shards } = content.index;
  const otherShardPaths = others.flatMap(({ index }) => index.shards.map(({ file }) => file.path));
  let overlapSize = 0;

  for (const { layer, file, shard } of shards) {
    if (otherShardPaths.includes(file.path)) overlapSize += file.size;

    const isRowShared = new Uint8Array(shard.sizes.length);
    for (const range of others.flatMap((other) => getStoredRanges(other, layer, buildId))) {
      visitRowRuns(shard, range, (start, end) => isRowShared.fill(1, start, end));
    }
    for (const range of getStoredRanges(content, layer, buildId)) {
      visitRowRuns(shard, range, (start, end) => {
        for (let row = start; row < end; row++) {
          if (isRowShared[row]) overlapSize += shard.sizes[row];
        }
      });
    }
  }
  return overlapSize;
}
