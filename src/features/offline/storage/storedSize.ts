import type { Services } from "@/src/services/types/services.types";

import { selectRegionBuildId } from "./mapDataTables";
import type { Region } from "../types/region.types";
import { getRegionShardKeys, loadRegionIndex } from "../utils/regionIndex";
import { getRegionContent, measureOverlap, type RegionContent } from "../utils/regionOverlap";
import { getUsedSize, isRegionUsable } from "../utils/regionRules";

type StorageServices = Pick<Services, "database" | "mapDataHost">;

/** By region id, the bytes of that region that another region already accounts for. */
export type OverlapSizes = ReadonlyMap<string, number>;

/** Resolves with null before the region's first download has started. */
async function loadRegionContent(
  { database, mapDataHost }: StorageServices,
  { id, bounds }: Region,
): Promise<RegionContent | null> {
  const buildId = await selectRegionBuildId(database, id);
  if (!buildId) return null;
  const build = (await mapDataHost.getBuilds()).find((stored) => stored.buildId === buildId);
  if (!build) return null;
  return getRegionContent(await loadRegionIndex(build, getRegionShardKeys(bounds)), bounds);
}

/**
 * Attributes each shared file to the first usable region that stores it. Never rejects: a region
 * whose index is unreadable has no overlap.
 */
export async function measureOverlapSizes(
  services: StorageServices,
  regions: readonly Region[],
): Promise<OverlapSizes> {
  const unfinishedRegions = regions.filter((region) => !isRegionUsable(region));
  const usableContents: RegionContent[] = [];
  const overlapSizes = new Map<string, number>();

  for (const region of [...regions.filter(isRegionUsable), ...unfinishedRegions]) {
    const content = await loadRegionContent(services, region).catch(() => null);
    if (!content) continue;
    overlapSizes.set(region.id, measureOverlap(content, usableContents));
    if (isRegionUsable(region)) usableContents.push(content);
  }
  return overlapSizes;
}

/** Returns the bytes that `regions` take together. A download adds only what exceeds its overlap. */
export function getStoredSize(regions: readonly Region[], overlapSizes: OverlapSizes): number {
  return regions.reduce(
    (sum, region) => sum + Math.max(0, getUsedSize(region) - (overlapSizes.get(region.id) ?? 0)),
    0,
  );
}
