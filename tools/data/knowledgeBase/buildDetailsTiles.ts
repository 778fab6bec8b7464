import {
  DETAILS_TILE_ZOOMS,
  encodeDetailsTile,
} from "@/src/features/search/engine/format/detailsTile";
import type { LatLon } from "@/src/types/geo.types";

import { downloadKnowledgeBase, type KnowledgeBaseOptions } from "./downloadKnowledgeBase";
import type { LayerBuildContext } from "../layerBuild.types";
import { groupByTile } from "../places/groupByTile";

/** A larger tile is split, unless it is at the last zoom. */
const MAX_TILE_BYTES = 1_000_000;

/** Where a place with a knowledge base id lies. */
export interface KnowledgeBaseLink extends LatLon {
  kbId: string;
}

function getDistinctIds(links: readonly KnowledgeBaseLink[]): string[] {
  return [...new Set(links.map(({ kbId }) => kbId))];
}

/** Builds the "details" layer: each linked entry goes into the tile that holds its place. */
export async function buildDetailsTiles(
  { writeTile, reportProgress }: Omit<LayerBuildContext, "extractPath">,
  links: readonly KnowledgeBaseLink[],
  options: Omit<KnowledgeBaseOptions, "reportProgress">,
): Promise<void> {
  const kbIds = getDistinctIds(links);
  const readEntry = await downloadKnowledgeBase(kbIds, { ...options, reportProgress });
  const entrySizes = new Map<string, number>();
  for (const kbId of kbIds) {
    const entry = readEntry(kbId);
    if (entry) entrySizes.set(kbId, encodeDetailsTile([entry]).length);
  }

  async function writeTiles(areaLinks: readonly KnowledgeBaseLink[], zoomIndex: number) {
    const isLastZoom = zoomIndex === DETAILS_TILE_ZOOMS.length - 1;
    const groups = groupByTile(areaLinks, (link) => link, DETAILS_TILE_ZOOMS[zoomIndex]);
    for (const { tile, items } of groups) {
      const tileIds = getDistinctIds(items);
      const byteCount = tileIds.reduce((sum, kbId) => sum + (entrySizes.get(kbId) ?? 0), 0);
      if (byteCount > MAX_TILE_BYTES && !isLastZoom) await writeTiles(items, zoomIndex + 1);
      else await writeTile(tile, encodeDetailsTile(tileIds.flatMap((id) => readEntry(id) ?? [])));
    }
  }

  await writeTiles(
    links.filter(({ kbId }) => entrySizes.has(kbId)),
    0,
  );
  reportProgress(`found ${entrySizes.size} of ${kbIds.length} entities`);
}
